import { chatApi, type Conversation, type Message, type Reply, type ServerEvents } from '@estate/contract';
import { editPages, itemsOf, keyOf, listsOf, type Pages } from '../api/cache';
import type { Transcript } from '../api/reply-shapes';
import type { LiveApp } from './live-app';

type Update = ServerEvents['conversation:update'];
type Unread = Reply<typeof chatApi.unread>;

const isNews = ({ seq }: Message, { lastMessage }: Conversation): boolean => seq > (lastMessage?.seq ?? 0);

/** The conversation shows the message, and moves to the top. */
function withLastMessage(data: Pages<Conversation>, message: Message): Pages<Conversation> {
  const listed = itemsOf(data).find(({ id }) => id === message.conversationId);
  if (!listed || !isNews(message, listed)) return data;
  const pages = data.pages.map((page, at) => ({
    ...page,
    items: [
      ...(at === 0 ? [{ ...listed, lastMessage: message }] : []),
      ...page.items.filter((other) => other !== listed),
    ],
  }));
  return { ...data, pages };
}

function withCount({ each = [] }: Unread, { conversationId, unreadCount }: Update): Unread {
  const counts = [
    ...each.filter((other) => other.conversationId !== conversationId),
    { conversationId, unreadCount },
  ]
    .filter((one) => one.unreadCount > 0)
    .sort((a, b) => (a.conversationId < b.conversationId ? -1 : 1));
  return { count: counts.reduce((sum, one) => sum + one.unreadCount, 0), each: counts };
}

/** Events from two server processes can cross. Between one message and the next, a count only falls. */
function isOlder(update: Update, latest: Update): boolean {
  return update.lastSeq === latest.lastSeq
    ? update.unreadCount > latest.unreadCount
    : update.lastSeq < latest.lastSeq;
}

/** Takes the next message as it is. Any other new one means that the copy is out of step. */
export function addToTranscript(
  { cache, checkSoon }: Pick<LiveApp, 'cache' | 'checkSoon'>,
  message: Message,
): void {
  const queryKey = keyOf(chatApi.messages, { id: message.conversationId });
  const { messages } = cache.client.getQueryData<Transcript>(queryKey) ?? {};
  if (messages && message.seq === (messages.at(-1)?.seq ?? 0) + 1)
    cache.editCached<Transcript>(queryKey, (held) => ({ ...held, messages: [...messages, message] }));
  else if (!messages?.some(({ id }) => id === message.id)) checkSoon({ queryKey });
}

/** Keeps the chats, their list and the unread badge current. Returns the functions that stop it. */
export function followChatEvents(app: LiveApp): (() => void)[] {
  const { cache, onEvent, checkSoon } = app;
  const latestUpdates = new Map<string, Update>();

  function followMessage(message: Message): void {
    addToTranscript(app, message);
    cache.applyEvent<Pages<Conversation>>(listsOf(chatApi.list), (data) => withLastMessage(data, message));
    const detail = keyOf(chatApi.get, { id: message.conversationId });
    cache.applyEvent<Conversation>(detail, (one) =>
      isNews(message, one) ? { ...one, lastMessage: message } : one,
    );
    // Someone has joined or left, and it may be the reader.
    if (message.system) checkSoon({ queryKey: ['conversations'] });
  }

  function followUpdate(update: Update): void {
    const { conversationId: id, unreadCount } = update;
    const latest = latestUpdates.get(id);
    if (latest && isOlder(update, latest)) return;
    latestUpdates.set(id, update);
    cache.applyEvent<Unread>(keyOf(chatApi.unread, { each: true }), (unread) => withCount(unread, update));
    cache.applyEvent<Pages<Conversation>>(listsOf(chatApi.list), (data) =>
      editPages(data, (items) => items.map((item) => (item.id === id ? { ...item, unreadCount } : item))),
    );
    cache.applyEvent<Conversation>(keyOf(chatApi.get, { id }), (one) => ({ ...one, unreadCount }));
    if (!cache.findListed(chatApi.list, id)) checkSoon({ queryKey: keyOf(chatApi.list) });
  }

  return [
    onEvent('message:new', followMessage),
    onEvent('conversation:update', followUpdate),
    // A server that was restored from a backup counts from an earlier message.
    onEvent('connect', () => latestUpdates.clear()),
  ];
}
