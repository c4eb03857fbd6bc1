export const dashboard = {};

export const dashboardSyncSubjects = {
  goal: 'a goal',
  arrowLog: 'unscored arrows',
};
