export const income = {};
