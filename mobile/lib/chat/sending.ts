import { chatApi, type Message } from '@estate/contract';
import { hasCode, request } from '@/lib/api/http';
import { cache, checkSoon } from '@/lib/api/query-client';
import { askServer, isSocketOpen } from '@/lib/api/socket';
import { randomId } from '@/lib/device/random-id';
import { addToTranscript } from '@/lib/live/chat-events';
import { useConnection } from '@/lib/stores/connection.store';
import { nextPlace, outbox, useSending, type UnsentMessage } from '@/lib/stores/outbox.store';
import { showFailure } from '@/lib/utils/toast';

/** HTTP may work while the socket is dead or waits out its backoff. The client id keeps a repeat from being stored twice. */
async function transmit({ conversationId, body, clientId }: UnsentMessage): Promise<Message> {
  if (isSocketOpen() && useConnection.getState().hasNetwork) {
    try {
      return (await askServer('message:send', { conversationId, body, clientId })).message;
    } catch (error) {
      if (!hasCode(error, 'offline')) throw error;
    }
  }
  return request(chatApi.send, { id: conversationId, body, clientId });
}

let latest: Promise<unknown> | undefined;

/** Messages go one at a time, so that they keep their order by either route. Those behind one that is offline fail with it. */
function transmitInTurn(message: UnsentMessage): Promise<Message | undefined> {
  const turn = Promise.resolve(latest)
    .catch((error: unknown) => hasCode(error, 'offline') && Promise.reject(error))
    // Another tab may have sent or deleted it meanwhile.
    .then(() => (message.clientId in outbox.useAll.getState() ? transmit(message) : undefined))
    .finally(() => {
      if (latest === turn) latest = undefined;
    });
  latest = turn;
  return turn;
}

/** A message that fails stays in the outbox until its writer retries or deletes it. */
export async function deliver(message: UnsentMessage): Promise<void> {
  const { clientId } = message;
  useSending.setState((ids) => [...ids, clientId], true);
  try {
    const sent = await transmitInTurn(message);
    if (sent) addToTranscript({ cache, checkSoon }, sent);
    outbox.drop(clientId);
  } catch (error) {
    // Offline, the banner and the message's own Retry say it all.
    if (!hasCode(error, 'offline')) showFailure(error);
  } finally {
    useSending.setState((ids) => ids.filter((each) => each !== clientId), true);
  }
}

export function sendMessage(conversationId: string, body: string): Promise<void> {
  const message = { conversationId, body, clientId: randomId(), place: nextPlace() };
  outbox.save(message.clientId, message);
  return deliver(message);
}
