export const places = ``;
