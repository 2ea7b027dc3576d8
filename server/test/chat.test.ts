import { beforeEach, expect, test } from 'vitest';
import { everything } from './support/residents';
import { refusal, scratchStorage, startServer } from './support/server';

const server = await startServer();
let estate, anna, ola, chat, path;
beforeEach(async () => {
  estate = await server.foundEstate();
  [anna, ola] = [await estate.add('Anna'), await estate.add('Ola')];
  chat = await anna.post('/conversations', { memberIds: [ola.id] });
  path = `/conversations/${chat.id}`;
});

const send = (socket, body, clientId = body) =>
  socket.emitWithAck('message:send', { conversationId: chat.id, body, clientId });

test('a pair has one plain chat, which shows to the other once it has a message', async () => {
  expect((await ola.get('/conversations')).items).toEqual([]);
  expect((await ola.post('/conversations', { memberIds: [anna.id] })).id).toBe(chat.id);
  await anna.post(`${path}/messages`, { body: 'Hi' });
  expect((await ola.get('/conversations')).items).toMatchObject([
    { partner: { id: anna.id }, unreadCount: 1, lastMessage: { body: 'Hi' } },
  ]);
});

test('a message arrives live, numbered, and once however often it is sent', async () => {
  const [sender, receiver] = [await server.connect(anna), await server.connect(ola)];
  const acks = await Promise.all(['one', 'one', 'two', 'one'].map((body) => send(sender, body)));
  expect(acks.map(({ message }) => message.seq)).toEqual([1, 1, 2, 1]);
  expect((await receiver.heard('message:new')).map(({ seq, body, system }) => [seq, body, system])).toEqual([
    [1, 'one', false],
    [2, 'two', false],
  ]);
  expect((await receiver.heard('conversation:update')).at(-1)).toEqual({
    conversationId: chat.id,
    unreadCount: 2,
    lastSeq: 2,
  });
});

test('messages sent at once from both sides leave no gap, and page both ways', async () => {
  await Promise.all(
    Array.from({ length: 12 }, (_, at) => [anna, ola][at % 2].post(`${path}/messages`, { body: `m${at}` })),
  );
  const seqs = (items) => items.map(({ seq }) => seq);
  expect(seqs(await everything(ola, `${path}/messages`, { after: 7, limit: 2 }))).toEqual([8, 9, 10, 11, 12]);
  expect(seqs(await everything(ola, `${path}/messages`, { limit: 5 }))).toEqual([
    8, 9, 10, 11, 12, 3, 4, 5, 6, 7, 1, 2,
  ]);
});

test("reading clears the count on all of a person's devices", async () => {
  const tablet = await server.connect(await server.signIn('Ola', ola.idToken));
  for (const body of ['one', 'two']) await anna.post(`${path}/messages`, { body });
  await ola.post(`${path}/read`, { seq: 1 });
  expect(await ola.get('/conversations/unread')).toEqual({ count: 1 });
  await ola.post(`${path}/read`);
  expect((await tablet.heard('conversation:update')).at(-1).unreadCount).toBe(0);
});

test('a message pushes unless its chat is open', async () => {
  await ola.put('/devices', { pushToken: 'phone', platform: 'ios' });
  const socket = await server.connect(ola);
  await socket.emitWithAck('join', { conversationId: chat.id });
  await anna.post(`${path}/messages`, { body: 'seen' });
  await server.settle();
  await socket.emitWithAck('leave', { conversationId: chat.id });
  await anna.post(`${path}/messages`, { body: 'missed' });
  expect(await socket.heard('push')).toMatchObject([
    { kind: 'message', preview: 'missed', link: `/chat/${chat.id}` },
  ]);
});

test('an admin cannot read or join it', async () => {
  const socket = await server.connect(estate.admin);
  await anna.post(`${path}/messages`, { body: 'private' });
  expect((await estate.admin.try.get(`${path}/messages`)).status).toBe(404);
  expect(await socket.emitWithAck('join', { conversationId: chat.id })).toMatchObject({
    ok: false,
    error: { code: 'not_found' },
  });
  expect([(await send(socket, 'x')).ok, await socket.heard('message:new')]).toEqual([false, []]);
});

test('a block stops writing both ways', async () => {
  await ola.put(`/blocks/${anna.id}`);
  for (const person of [anna, ola])
    expect(await person.try.post(`${path}/messages`, { body: 'x' })).toEqual(refusal(403, 'blocked'));
});

test('a refused message takes no number and no count, and a repeat outlasts a block', async () => {
  const first = await anna.post(`${path}/messages`, { body: 'one', clientId: 'one' });
  await estate.admin.try.post(`${path}/messages`, { body: 'not theirs', clientId: 'one' });
  await ola.put(`/blocks/${anna.id}`);
  await anna.try.post(`${path}/messages`, { body: 'blocked' });
  expect(await anna.post(`${path}/messages`, { body: 'one', clientId: 'one' })).toEqual(first);
  await ola.delete(`/blocks/${anna.id}`);
  const repeats = [1, 2, 3, 4].map(() => anna.post(`${path}/messages`, { body: 'two', clientId: 'two' }));
  expect((await Promise.all(repeats)).map(({ seq }) => seq)).toEqual([2, 2, 2, 2]);
  expect([(await ola.get(path)).unreadCount, (await anna.get(path)).unreadCount]).toEqual([2, 0]);
});

test('after the sender deletes their account, the chat opens and the count clears', async () => {
  await anna.post(`${path}/messages`, { body: 'Bye' });
  await anna.delete('/me');
  expect((await ola.get(`${path}/messages`)).items).toMatchObject([
    { body: 'Bye', author: { displayName: 'Former resident' } },
  ]);
  await ola.post(`${path}/read`);
  expect((await ola.get(path)).unreadCount).toBe(0);
  expect(await ola.try.post(`${path}/messages`, { body: 'Wait' })).toEqual(refusal(409, 'neighbour_gone'));
});

test('after a restart, two messages arrive once and in order', async () => {
  const storage = await scratchStorage();
  const before = await startServer({ storage });
  const { admin, add } = await before.foundEstate();
  const jan = await add('Jan');
  chat = await admin.post('/conversations', { memberIds: [jan.id] });
  await send(await before.connect(admin), 'zero');
  await before.close();

  const after = await startServer({ storage });
  const [sender, receiver] = [await after.connect(admin), await after.connect(jan)];
  await Promise.all(['zero', 'one', 'two'].map((body) => send(sender, body)));
  expect((await receiver.heard('message:new')).map(({ seq, body }) => [seq, body])).toEqual([
    [2, 'one'],
    [3, 'two'],
  ]);
});
