import type {
  Acknowledgement,
  clientEventInputs,
  ClientEventName,
  ClientEventReplies,
  ErrorBody,
} from '@estate/contract';
import { Manager } from 'socket.io-client';
import type { z } from 'zod';
import type { SocketEvents } from '@/lib/live/live-app';
import { SOCKET_OPTIONS, spreadReconnections } from '@/lib/live/reconnection';
import { noteServerAnswer } from '@/lib/stores/connection.store';
import { useSession } from '@/lib/stores/session.store';
import { ApiFailure, failureOf } from './http';
import { serverUrl } from './server-address';

const ACK_TIMEOUT = 5000;
const RETRY_AFTER_REFUSAL = 3000;

const currentToken = (): string | undefined => useSession.getState().session?.token;

const manager = new Manager({ ...SOCKET_OPTIONS, autoConnect: false });
const socket = manager.socket('/', { auth: (send) => send({ token: currentToken() }) });
spreadReconnections(socket);

let wanted = false;

/** Skips whatever is left of the backoff. */
export function reconnectNow(): void {
  if (wanted && !socket.connected) socket.disconnect().connect();
}

socket.on('connect', () => noteServerAnswer(true));
socket.on('connect_error', ({ data }: Error & { data?: ErrorBody }) => {
  if (!data) return noteServerAnswer(false);
  // Socket.IO does not retry a handshake that the server refused.
  if (failureOf(data, currentToken()).isPassing) setTimeout(reconnectNow, RETRY_AFTER_REFUSAL);
});
// The server closes a session's socket when it revokes the session. Trying again finds that out.
socket.on('disconnect', (reason) => reason === 'io server disconnect' && reconnectNow());

/** Keeps the socket open until the function returned is called. */
export function keepSocketOpen(): () => void {
  wanted = true;
  // With no address, the socket goes to the page's own.
  if (serverUrl()) {
    const { hostname, port, protocol } = new URL(serverUrl());
    Object.assign(manager.opts, { hostname, port, secure: protocol === 'https:' });
  }
  socket.connect();
  return () => {
    wanted = false;
    socket.disconnect();
  };
}

export const isSocketOpen = (): boolean => socket.connected;

/** Returns the function that stops listening. */
export function onServerEvent<Name extends keyof SocketEvents>(
  name: Name,
  handler: (payload: SocketEvents[Name]) => void,
): () => void {
  socket.on<string>(name, handler);
  return () => void socket.off<string>(name, handler);
}

/** Engine.IO takes 45 seconds to notice a dead socket, so a missed acknowledgement opens a new one. */
export async function askServer<Name extends ClientEventName>(
  name: Name,
  input: z.input<(typeof clientEventInputs)[Name]>,
): Promise<ClientEventReplies[Name]> {
  if (!socket.connected) throw new ApiFailure('offline');
  const askedOn = socket.id;
  const answer = (await socket
    .timeout(ACK_TIMEOUT)
    .emitWithAck<string>(name, input)
    .catch(() => {
      if (socket.id === askedOn) socket.disconnect().connect();
      throw new ApiFailure('offline');
    })) as Acknowledgement<Name>;
  if (!answer.ok) throw failureOf(answer.error, currentToken());
  return answer;
}
