import { beforeEach, expect, test } from 'vitest';
import { everything } from './support/residents';
import { refusal, startServer, statusCounts } from './support/server';

const server = await startServer();
let estate, anna, ola, jan, jana, group, path;
beforeEach(async () => {
  estate = await server.foundEstate();
  [anna, ola, jan, jana] = await Promise.all(['Anna', 'Ola', 'Jan', 'Jana'].map((name) => estate.add(name)));
  group = await anna.post('/conversations', { name: ' Garden  club ', memberIds: [ola.id, jan.id] });
  path = `/conversations/${group.id}`;
});

const say = (person, body) => person.post(`${path}/messages`, { body });
const add = (person, ...people) =>
  person.try.post(`${path}/members`, { userIds: people.map(({ id }) => id) });
const remove = (person, { id }) => person.try.delete(`${path}/members/${id}`);
const bodies = (messages) => messages.map(({ body }) => body);
const read = async (person) => bodies(await everything(person, `${path}/messages`, { after: 0 }));

test("a new group is in each member's list at once, and a repeat creates nothing", async () => {
  const socket = await server.connect(jana);
  const input = { name: 'Chess', memberIds: [jana.id], clientId: 'once' };
  const [first, second] = await Promise.all([1, 2].map(() => anna.post('/conversations', input)));
  expect(second.id).toBe(first.id);
  expect(await socket.heard('conversation:update')).toEqual([
    { conversationId: first.id, unreadCount: 0, lastSeq: 0 },
  ]);
  expect((await jana.get('/conversations')).items).toMatchObject([{ kind: 'group', name: 'Chess' }]);
  expect(await ola.get(path)).toMatchObject({ name: 'Garden club', partner: null, creatorId: anna.id });
});

test('a group needs a name, no subject, and neighbours who live here', async () => {
  const start = (input) =>
    anna.try.post('/conversations', { name: 'A', memberIds: [ola.id, jan.id], ...input });
  const stranger = (await server.foundEstate()).admin;
  await jana.delete('/me/membership');
  for (const name of [undefined, ' '])
    expect(await start({ name })).toEqual(refusal(400, 'invalid', { fields: { name: 'Fill this in' } }));
  expect(await start({ listingId: 'any' })).toEqual(refusal(400, 'invalid'));
  expect(await start({ memberIds: [anna.id] })).toEqual(refusal(400, 'not_yourself'));
  expect(await start({ memberIds: [ola.id, stranger.id] })).toEqual(refusal(404, 'not_found'));
  expect(await start({ memberIds: [ola.id, jana.id] })).toEqual(
    refusal(409, 'neighbour_gone', {
      message: 'memberIds: You cannot add someone who has left the estate: Jana',
    }),
  );
  expect((await ola.get('/conversations')).items).toHaveLength(1);
});

test('any member adds people, who see their own line and what follows', async () => {
  await say(anna, 'before');
  const sockets = [await server.connect(jan), await server.connect(jana)];
  await add(ola, jana, estate.admin);
  await say(anna, 'after');
  const seen = ['Jana joined', 'Marta Lis joined', 'after'];
  for (const socket of sockets) expect(bodies(await socket.heard('message:new'))).toEqual(seen);
  expect([await read(jana), await read(jan)]).toEqual([seen, ['before', ...seen]]);
  expect(bodies(await everything(jana, `${path}/messages`))).toEqual(seen);
});

test('system lines are neither unread nor pushed, and follow a rename', async () => {
  const pushes = await server.device(ola);
  await add(anna, jana);
  await remove(jana, jana);
  await jana.patch('/me', { displayName: 'Jana Novak' });
  expect((await ola.get(`${path}/messages`)).items).toMatchObject([
    { system: true, event: 'joined', body: 'Jana Novak joined' },
    { system: true, event: 'left', body: 'Jana Novak left' },
  ]);
  expect(await ola.get(path)).toMatchObject({
    unreadCount: 0,
    formerMembers: [{ displayName: 'Jana Novak' }],
  });
  expect(await pushes()).toEqual([]);
});

test('someone removed gets their own line, and nothing after it', async () => {
  const [socket, pushes] = [await server.connect(jan), await server.device(jan)];
  await socket.emitWithAck('join', { conversationId: group.id });
  await say(ola, 'before');
  await server.settle();
  await remove(anna, jan);
  await say(ola, 'after');
  expect(bodies(await socket.heard('message:new'))).toEqual(['before', 'Jan left']);
  expect(await pushes()).toEqual([]);
  expect(await jan.get('/conversations/unread')).toEqual({ count: 0 });
  expect(await jan.try.get(`${path}/messages`)).toEqual(refusal(404, 'not_found'));
  expect(await jan.try.post(`${path}/messages`, { body: 'x' })).toEqual(refusal(404, 'not_found'));
  expect(await add(jan, jan)).toEqual(refusal(404, 'not_found'));

  await add(ola, jan);
  expect(await read(jan)).toEqual(['Jan joined']);
});

test('only the creator removes others, and only from a group', async () => {
  expect(await remove(ola, jan)).toEqual(refusal(403, 'creator_only'));
  expect(await remove(estate.admin, jan)).toEqual(refusal(404, 'not_found'));
  for (const outsider of [jana, { id: '%00' }])
    expect(await remove(anna, outsider)).toEqual(refusal(404, 'not_found'));
  path = `/conversations/${(await anna.post('/conversations', { memberIds: [ola.id] })).id}`;
  expect([await add(anna, jan), await remove(anna, ola)]).toEqual(Array(2).fill(refusal(409, 'not_a_group')));
});

test('once the creator has left, the longest-standing member removes others', async () => {
  // Marta's account is the oldest, and she is added before anything is written.
  await add(anna, estate.admin);
  await add(anna, jana);
  await remove(ola, ola);
  await add(anna, ola);
  expect((await jan.get(path)).managerId).toBe(anna.id);
  await anna.delete('/me/membership');
  expect((await ola.get(path)).managerId).toBe(jan.id);
  expect(await remove(ola, jana)).toEqual(refusal(403, 'creator_only'));
  expect((await remove(jan, jana)).status).toBe(204);
  await remove(jan, jan);
  expect((await ola.get(path)).managerId).toBe(estate.admin.id);
});

test('a direct chat says that it is blocked only to the one who blocked', async () => {
  path = `/conversations/${(await anna.post('/conversations', { memberIds: [ola.id] })).id}`;
  await anna.put(`/blocks/${ola.id}`);
  expect([await anna.get(path), await ola.get(path)]).toMatchObject([{ blocked: true }, { blocked: false }]);
});

test('a block stops adding, but not writing in a shared group', async () => {
  await jana.put(`/blocks/${ola.id}`);
  expect(await add(ola, estate.admin, jana)).toEqual(
    refusal(403, 'blocked', { message: 'userIds: You cannot add Jana' }),
  );
  expect(await ola.try.post('/conversations', { name: 'A', memberIds: [jana.id] })).toEqual(
    refusal(403, 'blocked'),
  );
  await add(anna, jana);
  await say(ola, 'Hello');
  expect(await read(anna)).toEqual(['Jana joined', 'Hello']);
});

test('racing changes write one line each', async () => {
  await Promise.all([anna, ola, jan].map((person) => add(person, jana)));
  const replies = await Promise.all([remove(anna, jan), remove(jan, jan), remove(anna, jan)]);
  expect(statusCounts(replies)[404]).toBe(2);
  expect(await read(ola)).toEqual(['Jana joined', 'Jan left']);
});

test('someone added while they leave the estate does not stay in the group', async () => {
  const leavers = await Promise.all([1, 2, 3, 4, 5].map((number) => estate.add(`Leaver ${number}`)));
  await Promise.all(leavers.flatMap((leaver) => [leaver.delete('/me/membership'), add(anna, leaver)]));
  expect((await anna.get(path)).memberIds).toEqual(group.memberIds);
});

test('a group is full at 500', async () => {
  const strangers = Array.from({ length: 498 }, (_, at) => ({ id: `id-${at}` }));
  expect(await add(anna, ...strangers)).toEqual(refusal(409, 'group_full'));
  expect(await add(anna, ...strangers.slice(1))).toEqual(refusal(404, 'not_found'));
});

test('leaving the estate leaves each group, and an open socket hears no more', async () => {
  const other = await ola.post('/conversations', { name: 'Chess', memberIds: [jan.id] });
  const [gone, staying] = [await server.connect(jan), await server.connect(ola)];
  await estate.admin.delete(`/admin/memberships/${jan.membershipId}`);
  await say(anna, 'after');
  expect(await staying.heard('message:new')).toMatchObject([
    { conversationId: group.id, body: 'Jan left' },
    { conversationId: other.id, body: 'Jan left' },
    { body: 'after' },
  ]);
  expect(await gone.heard('message:new')).toEqual([]);
});

test('a group and its messages go with its last member', async () => {
  await say(anna, 'A secret');
  await remove(anna, anna);
  await ola.delete('/me');
  expect(await read(jan)).toEqual(['A secret', 'Anna left', 'Former resident left']);
  await remove(jan, jan);
  const { conversations, messages } = await server.dump();
  expect(JSON.stringify([conversations, messages])).not.toContain(group.id);
});
