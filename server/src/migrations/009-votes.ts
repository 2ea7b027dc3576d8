export const votes = ``;
