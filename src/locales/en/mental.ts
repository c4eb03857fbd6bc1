export const mental = {};

export const mentalErrors = {};

export const mentalSyncSubjects = {};
