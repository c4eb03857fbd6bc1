export const dashboard = {};

export const dashboardSyncSubjects = {};
