import type { Clock, Language, MailTopic, Role } from '@estate/contract';
import type { TFunction } from 'i18next';
import type { EstateContext, Tx } from '../context';

/** The member for whom a mail is being written. */
export interface ReaderContext extends EstateContext {
  userId: string;
  role: Role;
  language: Language;
  clock: Clock;
  t: TFunction;
}

/** Something that a member has not read, and has had no mail about. */
export interface News {
  topic: MailTopic;
  at: number;
  /** The member who caused it, if any did. */
  senderId: string | null;
  /** Says it all, in one sentence. */
  subject: string;
  /** The same for the body, where a resident's words can stand on a line of their own. */
  paragraph: string;
  /** The path in the app that opens it. */
  link: string;
  /** When the loan or request that it is about starts. */
  startsAt?: number;
  /** It awaits an answer or starts soon, and so may use the share of mail that is kept for that. */
  isPressing?: boolean;
  markMailed(tx: Tx): Promise<unknown>;
}
