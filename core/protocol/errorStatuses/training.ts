export const trainingErrorStatuses = {} as const;
