export interface GreetingRow {
  /** The pair's one plain chat. As the key, it allows one greeting whichever of the two sends it. */
  conversationId: string;
  estateId: string;
  fromId: string;
  toId: string;
  createdAt: number;
}

declare module '../../platform/database/tables' {
  interface Tables {
    greetings: GreetingRow;
  }
}
