import { setImmediate } from 'node:timers/promises';
import { fingerprintOf } from '@estate/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SendQueue } from '../src/platform/realtime/send-queue';
import { Turns } from '../src/platform/realtime/turns';
import { startServer } from './support/server';

const server = await startServer();

const held = (path, reply, input = {}) => ({ path, input, fingerprint: fingerprintOf(reply) });
const changesFor = async (person, reads) => (await person.post('/reads/check', { reads })).changed;

test('one request says which earlier replies have changed', async () => {
  const { admin, add } = await server.foundEstate();
  const ola = await add('Ola');
  const { id } = await admin.post('/posts', { text: 'Zażółć 🐈', category: 'help' });
  const reads = [
    held('/posts', await ola.get('/posts')),
    held('/posts', await ola.get('/posts', { category: 'event' }), { category: 'event' }),
    held('/posts/:id', await ola.get(`/posts/${id}`), { id }),
    held('/me', await ola.get('/me')),
  ];
  expect(await changesFor(ola, reads)).toEqual([false, false, false, false]);
  await admin.delete(`/posts/${id}`);
  expect(await changesFor(ola, reads)).toEqual([true, false, true, false]);
});

test('it brings the new replies, and follows a list from each page to the next', async () => {
  const { admin } = await server.foundEstate();
  const posts = [];
  for (const text of ['One', 'Two', 'Three']) posts.push(await admin.post('/posts', { text }));
  const pages = async () => {
    const first = await admin.get('/posts', { limit: 2 });
    return [first, first.nextCursor && (await admin.get('/posts', { limit: 2, cursor: first.nextCursor }))];
  };
  const reads = (await pages()).map((page, at) => ({
    ...held('/posts', page, { limit: '2' }),
    continues: at > 0,
  }));
  const check = () => admin.post('/reads/check', { reads, withReplies: true });
  expect(await check()).toEqual({ changed: [false, false], replies: [null, null] });

  const { id } = await admin.post('/posts', { text: 'Four' });
  expect(await check()).toEqual({ changed: [true, true], replies: await pages() });
  for (const gone of [id, posts[0].id]) await admin.delete(`/posts/${gone}`);
  expect(await check()).toEqual({ changed: [true, true], replies: [(await pages())[0], null] });
});

test('the check confirms nothing that its caller may not read, and runs no write', async () => {
  const { admin, add, apply } = await server.foundEstate();
  const [ola, waiting] = [await add('Ola'), await apply('Jan')];
  const code = held('/admin/join-code', await admin.get('/admin/join-code'));
  const feed = held('/posts', await admin.get('/posts'));
  expect(await changesFor(admin, [code, feed])).toEqual([false, false]);
  expect(await changesFor(ola, [code, feed])).toEqual([true, false]);
  expect(await changesFor(waiting, [code, feed])).toEqual([true, true]);

  expect(await changesFor(ola, [held('/me/membership', null), held('/nowhere', null)])).toEqual([true, true]);
  expect((await ola.get('/me')).membership.status).toBe('active');
});

test('a rename and a deleted account reach neighbours whole, and scripts still hear that members changed', async () => {
  const { admin, add } = await server.foundEstate();
  const ola = await add('Ola');
  await server.settle();
  const socket = await server.connect(admin);

  await ola.patch('/me', { displayName: 'Ola Nowak' });
  expect(await socket.heard('people')).toMatchObject([
    { changed: [{ id: ola.id, displayName: 'Ola Nowak' }] },
  ]);
  expect(await socket.heard('changed')).toContainEqual({ topic: 'members', paths: ['/members'] });

  await ola.delete('/me/membership');
  await ola.delete('/me');
  expect((await socket.heard('people')).at(-1).changed).toMatchObject([
    { id: ola.id, displayName: 'Former resident', deleted: true },
  ]);
});

test('an applicant is announced only once approved, and one who comes back is not put in lists unasked', async () => {
  const { admin, apply, joinCode: code, buildings } = await server.foundEstate();
  const socket = await server.connect(admin);
  const jan = await apply('Jan');
  await jan.patch('/me', { displayName: 'Jan Lis' });
  expect(await socket.heard('people')).toEqual([]);

  const approve = () => admin.post('/admin/memberships/approve', { ids: [jan.membershipId] });
  await approve();
  const listed = (await admin.get('/members/all')).items.find(({ id }) => id === jan.id);
  expect(await socket.heard('people')).toEqual([{ changed: [], joined: [listed] }]);

  await admin.put(`/blocks/${jan.id}`);
  await jan.delete('/me/membership');
  await jan.post('/join', { code, displayName: 'Jan Lis', buildingId: buildings[0].id, unit: '2' });
  await approve();
  expect((await socket.heard('people')).at(-1)).toMatchObject({ changed: [{ active: true }], joined: [] });
  expect((await socket.heard('changed')).at(-1)).toEqual({ topic: 'members' });
});

test('apps that connect together take turns, and one that keeps reconnecting delays no one', () => {
  const turns = new Turns();
  expect(['a', 'b', 'b', 'b', 'c'].map((userId) => turns.waitFor(userId, 1000))).toEqual([0, 20, 20, 20, 40]);
  expect(turns.waitFor('c', 5000)).toBe(0);
});

test('each socket gets each of its events once and in order, however many others are told', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(fc.nat(400), fc.boolean()), { maxLength: 12 }), async (events) => {
      const queue = new SendQueue();
      const [owed, sent] = [[], []];
      for (const [at, [sockets, pauses]] of events.entries()) {
        const ids = Array.from({ length: sockets }, (_, id) => `${id} ${at}`);
        owed.push(...ids);
        // To Socket.IO, an empty batch would mean everyone.
        queue.add(ids, (batch) => sent.push(...(batch.length > 0 ? batch : ['everyone'])));
        if (pauses) await setImmediate();
      }
      for (let round = 0; round < 100; round++) await setImmediate();
      expect(sent).toEqual(owed);
    }),
    { seed: 1, numRuns: 30 },
  ));
