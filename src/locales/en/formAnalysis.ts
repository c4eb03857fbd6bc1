export const formAnalysis = {};

export const formAnalysisErrors = {};
