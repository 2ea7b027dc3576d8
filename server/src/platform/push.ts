import type { Push } from '@estate/contract';
import { rooms, type Realtime } from './realtime/realtime';

export interface PushTarget {
  pushToken: string;
  platform: string;
  sessionId: string;
}

/** Where a push vendor plugs in. Preferences and blocks have been applied by the time it is called. */
export interface PushSender {
  send(targets: PushTarget[], push: Push): Promise<void>;
}

/** Delivers over the device's own socket, so it reaches an open app only. */
export function localPushSender(realtime: Realtime): PushSender {
  return {
    async send(targets, push) {
      realtime.emit(
        targets.map(({ sessionId }) => rooms.session(sessionId)),
        'push',
        push,
      );
    },
  };
}
