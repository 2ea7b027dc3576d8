export interface MailedCodeRow {
  id: string;
  /** A hash, so that the address of someone who never signs in is not kept. */
  addressHash: string;
  /** A hash of what the code is for and who may try it. */
  holderHash: string;
  /** A hash of the network or the account that asked for it. */
  askerHash: string;
  kind: 'member' | 'stranger' | 'long';
  codeHash: string;
  tries: number;
  createdAt: number;
}

declare module '../../platform/database/tables' {
  interface Tables {
    spentIdTokens: { hash: string; expiresAt: number };
    mailedCodes: MailedCodeRow;
  }
}
