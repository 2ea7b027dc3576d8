import type { MailTopic, NotificationKind, PreferenceName } from '@estate/contract';
import type { Flag } from '../../platform/database/tables';
import type { Lane } from '../mail/rules';

declare module '../../platform/database/tables' {
  interface Tables {
    notifications: {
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
      awaitsAnswer: Flag;
      urgent: Flag;
      /** It is no longer true and is not shown. It stays so that the person is not alerted a second time. */
      withdrawn: Flag;
      createdAt: number;
      link: string;
      preview: string;
      from: number | null;
      to: number | null;
      /** The mail that is owed for it. `scheduleMail` sets it, and sending clears it. */
      mailLane?: Lane | null;
    };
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
