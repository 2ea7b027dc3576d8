import type { ServerEvents } from '@estate/contract';
import type { Socket } from 'socket.io-client';

export const SOCKET_OPTIONS = {
  // With no polling, several server processes need no sticky sessions.
  transports: ['websocket'],
  reconnectionDelay: 500,
  reconnectionDelayMax: 10_000,
};

/** After a restart every app comes back at once, so those of a large estate take up to 4.5 seconds over it. */
export function spreadReconnections(socket: Socket): void {
  socket.on('welcome', ({ spread }: ServerEvents['welcome']) =>
    socket.io.reconnectionDelay(SOCKET_OPTIONS.reconnectionDelay + spread / 4),
  );
}
