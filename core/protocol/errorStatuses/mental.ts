export const mentalErrorStatuses = {} as const;
