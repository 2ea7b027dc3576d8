import type { MailTopic, NotificationKind, PreferenceName } from '@estate/contract';
import type { Flag } from '../../platform/database/tables';

export interface NoticeRow {
  id: string;
  estateId: string;
  userId: string;
  sourceId: string;
  itemId: string;
  kind: NotificationKind;
  actorId: string | null;
  blockable: Flag;
  read: Flag;
  /** The inbox shows the rows of one thread as one. It is a post's id. */
  threadId: string | null;
  /** Set on the one row that stands for a thread's comments: the first that is unread, and the latest. */
  firstId: string | null;
  lastId: string | null;
  awaitsAnswer: Flag;
  urgent: Flag;
  /** It is no longer true and is not shown. It stays so that the person is not alerted a second time. */
  withdrawn: Flag;
  /** The kind as which it last alerted, once an edit has changed its kind or withdrawn it. */
  toldAs: NotificationKind | null;
  createdAt: number;
  link: string;
  preview: string;
  from: number | null;
  to: number | null;
  /** How many later times it is about, besides that one. */
  moreTimes: number;
  /** Null where no mail was due, or the person has read it. */
  mailState: 'owed' | 'sent' | null;
}

declare module '../../platform/database/tables' {
  interface Tables {
    notifications: NoticeRow;
    /** A row for each switch that a person has turned off. */
    mutes: { userId: string; channel: 'app' | 'mail'; name: PreferenceName | MailTopic };
    devices: {
      sessionId: string;
      userId: string;
      estateId: string;
      pushToken: string;
      platform: string;
    };
  }
}
