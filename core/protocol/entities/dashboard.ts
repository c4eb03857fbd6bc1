export const dashboardEntities = {};
