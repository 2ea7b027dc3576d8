/** One request for a code. */
export interface MailedCodeRow {
  id: string;
  /** A hash, so that the address of someone who never signs in is not kept. */
  addressHash: string;
  /** A hash of what the code is for and who may try it. */
  holderHash: string;
  /** A hash of the network or the account that asked. It is empty if they were told to wait. */
  askerHash: string;
  /** The share of the day's mail in which the request took a place. A member's confirmations need none. */
  share: 'anyone' | 'invited' | 'member' | 'none';
  /** How many mails the request can lead to. */
  mails: number;
  kind: 'usual' | 'spare' | 'unsent';
  codeHash: string;
  tries: number;
  isUsed: 0 | 1;
  createdAt: number;
  expiresAt: number;
}

declare module '../../platform/database/tables' {
  interface Tables {
    spentIdTokens: { hash: string; expiresAt: number };
    mailedCodes: MailedCodeRow;
  }
}
