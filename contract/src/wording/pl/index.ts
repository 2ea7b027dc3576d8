export const pl = {};
