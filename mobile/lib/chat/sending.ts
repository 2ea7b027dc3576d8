import { chatApi, type Message } from '@estate/contract';
import { hasCode, request } from '@/lib/api/http';
import { askServer, isSocketOpen } from '@/lib/api/socket';
import { randomId } from '@/lib/device/random-id';
import { useConnection } from '@/lib/stores/connection.store';
import { useOutbox, type UnsentMessage } from '@/lib/stores/outbox.store';
import { showFailure } from '@/lib/utils/toast';
import { receiveMessage } from './transcript';

/** While the socket waits out its backoff, HTTP may already work. */
async function transmit({ conversationId, body, clientId }: UnsentMessage): Promise<Message> {
  if (isSocketOpen() && useConnection.getState().hasNetwork)
    return (await askServer('message:send', { conversationId, body, clientId })).message;
  return request(chatApi.send, { id: conversationId, body, clientId });
}

/** A message that fails stays in the outbox until its writer retries or deletes it. */
export async function deliver(message: UnsentMessage): Promise<void> {
  const { clientId } = message;
  useOutbox.setState(({ sending }) => ({ sending: [...sending, clientId] }));
  try {
    receiveMessage(await transmit(message));
  } catch (error) {
    // Offline, the banner and the message's own Retry say it all.
    if (!hasCode(error, 'offline')) showFailure(error);
  } finally {
    useOutbox.setState(({ sending }) => ({ sending: sending.filter((each) => each !== clientId) }));
  }
}

export function sendMessage(conversationId: string, body: string): Promise<void> {
  const message = { conversationId, body, clientId: randomId() };
  useOutbox.setState(({ unsent }) => ({ unsent: [...unsent, message] }));
  return deliver(message);
}
