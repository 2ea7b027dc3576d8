const page = globalThis as { firstReplies?: { token: string; byPath: Map<string, Promise<unknown>> } };

/** What public/first-requests.js asked for while the script was downloading. */
export const firstReplies = {
  wereAsked: (): boolean => Boolean(page.firstReplies),
  /** Each reply is given once, and only to the session that asked. One that failed resolves to undefined. */
  take(path: string, token: string | undefined): Promise<unknown> | undefined {
    const asked = page.firstReplies;
    if (!asked || asked.token !== token) return undefined;
    const reply = asked.byPath.get(path);
    asked.byPath.delete(path);
    return reply;
  },
  forget: (): void => void delete page.firstReplies,
};
