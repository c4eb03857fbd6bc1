export const mentalEntities = {};
