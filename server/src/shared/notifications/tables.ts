import type { NotificationKind, PreferenceName } from '@estate/contract';
import type { Flag } from '../../platform/database/tables';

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
      createdAt: number;
      link: string;
      preview: string;
      from: number | null;
      to: number | null;
    };
    devices: Record<PreferenceName, Flag> & {
      sessionId: string;
      userId: string;
      estateId: string;
      pushToken: string;
      platform: string;
    };
  }
}
