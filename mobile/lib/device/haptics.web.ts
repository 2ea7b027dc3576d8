const nothing = (): void => {};

export const haptics = { choice: nothing, success: nothing, failure: nothing };
