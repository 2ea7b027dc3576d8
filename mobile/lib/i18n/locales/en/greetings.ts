export const greetings = {} as const;
