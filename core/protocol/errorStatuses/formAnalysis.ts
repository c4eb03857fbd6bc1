export const formAnalysisErrorStatuses = {} as const;
