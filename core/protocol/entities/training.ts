export const trainingEntities = {};
