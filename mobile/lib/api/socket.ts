import type {
  Acknowledgement,
  clientEventInputs,
  ClientEventName,
  ClientEventReplies,
  ErrorBody,
  ServerEvents,
} from '@estate/contract';
import { Manager } from 'socket.io-client';
import type { z } from 'zod';
import { noteServerAnswer } from '@/lib/stores/connection.store';
import { useSession } from '@/lib/stores/session.store';
import { ApiFailure, failureOf } from './http';
import { serverUrl } from './server-address';

const ACK_TIMEOUT = 10_000;
const RETRY_AFTER_REFUSAL = 3000;

const currentToken = (): string | undefined => useSession.getState().session?.token;

const manager = new Manager({
  autoConnect: false,
  // With no polling, several server processes need no sticky sessions.
  transports: ['websocket'],
  reconnectionDelay: 500,
  reconnectionDelayMax: 10_000,
});
const socket = manager.socket('/', { auth: (send) => send({ token: currentToken() }) });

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

type Heard = ServerEvents & { connect: undefined };

/** Returns the function that stops listening. */
export function onServerEvent<Name extends keyof Heard>(
  name: Name,
  handler: (payload: Heard[Name]) => void,
): () => void {
  socket.on<string>(name, handler);
  return () => void socket.off<string>(name, handler);
}

export async function askServer<Name extends ClientEventName>(
  name: Name,
  input: z.input<(typeof clientEventInputs)[Name]>,
): Promise<ClientEventReplies[Name]> {
  if (!socket.connected) throw new ApiFailure('offline');
  const answer = (await socket
    .timeout(ACK_TIMEOUT)
    .emitWithAck<string>(name, input)
    .catch(() => Promise.reject(new ApiFailure('offline')))) as Acknowledgement<Name>;
  if (!answer.ok) throw failureOf(answer.error, currentToken());
  return answer;
}
