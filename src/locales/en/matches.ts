export const matches = {};

export const matchesErrors = {};
