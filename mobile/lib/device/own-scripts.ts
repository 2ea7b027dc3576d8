/** A phone has all of the app's script in one bundle, which no server can replace. */
export const areScriptsReplaced = async (): Promise<boolean> => false;
