export const greetings = ``;
