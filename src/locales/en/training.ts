export const training = {};

export const trainingErrors = {};

export const trainingSyncSubjects = {};
