/** A phone has its script already, so it asks for nothing ahead of it. */
export const firstReplies: {
  wereAsked(): boolean;
  take(path: string, token: string | undefined): Promise<unknown> | undefined;
  forget(): void;
} = { wereAsked: () => false, take: () => undefined, forget: () => {} };
