export const matchesErrorStatuses = {} as const;
