export const deposits = {};
