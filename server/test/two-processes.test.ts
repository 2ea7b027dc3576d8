import { HOUR, limits } from '@estate/contract';
import pg from 'pg';
import { beforeAll, describe, expect, test } from 'vitest';
import { eventually, listenAs, serveDemo } from './support/processes';
import { client, dateIn, foundEstate } from './support/residents';
import {
  afterThisFile,
  fetchPhoto,
  inboxKinds,
  onPostgres,
  refusal,
  scratchStorage,
  statusCounts,
  uploadPhoto,
} from './support/server';

describe.runIf(onPostgres)('two processes on one PostgreSQL', () => {
  let servers, database, estate;
  const onOther = (person) => ({ ...person, ...client(servers[1].url, person.token) });
  const bodiesHeardBy = (socket) => () => socket.heard('message:new').map(({ body }) => body);

  beforeAll(async () => {
    const storage = await scratchStorage();
    servers = await Promise.all([serveDemo(storage), serveDemo(storage)]);
    database = new pg.Client(storage.DATABASE_URL);
    await database.connect();
    afterThisFile(() => database.end());
    estate = await foundEstate(servers[0].url);
  });

  test('both start and migrate an empty database at once, and make one sample estate', async () => {
    expect((await database.query('select id from estates where id <> $1', [estate.id])).rowCount).toBe(1);
    expect(servers.flatMap(({ logs }) => logs())).toEqual([]);
  });

  test('people on different processes chat live, and see the same photo', async () => {
    const [ola, jan] = [await estate.add('Ola'), onOther(await estate.add('Jan'))];
    const { id: conversationId } = await ola.post('/conversations', { memberIds: [jan.id] });
    const [olas, jans] = await Promise.all([listenAs(ola), listenAs(jan)]);
    const longerThanNotify = '🐈'.repeat(limits.messageText);

    await olas.emitWithAck('message:send', { conversationId, body: 'Hello', clientId: '1' });
    await eventually(bodiesHeardBy(jans)).toEqual(['Hello']);
    await jans.emitWithAck('message:send', { conversationId, body: longerThanNotify, clientId: '2' });
    await eventually(bodiesHeardBy(olas)).toEqual(['Hello', longerThanNotify]);

    const { photos } = await ola.post('/posts', { text: 'Look', photoUrls: [await uploadPhoto(ola)] });
    expect((await fetchPhoto(jan, photos[0].url)).status).toBe(200);
  });

  test("asking who reads a chat passes no one's token or address through the database", async () => {
    const passed = [];
    database.on('notification', ({ payload }) => passed.push(payload));
    await database.query('listen "socket.io#/"');
    const people = await Promise.all(Array.from({ length: 20 }, (_, at) => estate.add(`Reader ${at}`)));
    const memberIds = people.map(({ id }) => id);
    const { id: conversationId } = await estate.admin.post('/conversations', { name: 'Many', memberIds });
    for (const person of people) await person.put('/devices', { pushToken: person.id, platform: 'ios' });
    const [away, ...readers] = await Promise.all(people.map((person) => listenAs(onOther(person))));
    for (const reader of readers) await reader.emitWithAck('join', { conversationId });

    await estate.admin.post(`/conversations/${conversationId}/messages`, { body: 'Hello' });
    await eventually(() => away.heard('push')).toHaveLength(1);
    for (const reader of readers) await reader.emitWithAck('leave', { conversationId });
    expect(readers.flatMap((reader) => reader.heard('push'))).toEqual([]);

    const { rows } = await database.query('select payload from socket_io_attachments');
    const everything = [...passed, ...rows.map(({ payload }) => payload)].join();
    expect(everything).toContain(`watching:${conversationId}`);
    for (const secret of [...people.map(({ token }) => token), '127.0.0.1'])
      expect(everything).not.toContain(secret);
  });

  test('a race for one spot has one winner', async () => {
    const hours = { from: `${dateIn(3)}T08:00`, to: `${dateIn(3)}T18:00` };
    const owner = await estate.add('Owner');
    const offer = await owner.post('/parking/offers', { spotLabel: 'R-1', ...hours });
    const requests = await Promise.all(
      Array.from({ length: 12 }, async (_, at) =>
        (await estate.add(`Driver ${at}`)).post('/parking/requests', { offerId: offer.id, ...hours }),
      ),
    );
    const replies = await Promise.all(
      requests.map(({ id }, at) =>
        (at % 2 ? onOther(owner) : owner).try.post(`/parking/offers/${offer.id}/accept`, { requestId: id }),
      ),
    );
    expect(statusCounts(replies)).toEqual({ 200: 1, 409: 11 });
  });

  test('a reminder comes once, though both processes find it due', async () => {
    const [owner, guest] = [await estate.add('Lender'), onOther(await estate.add('Guest'))];
    await guest.put('/devices', { pushToken: 'guest', platform: 'ios', prefs: {} });
    const socket = await listenAs(guest);
    const inHours = (count) => new Date(Date.now() + count * HOUR).toISOString();
    const hours = { from: inHours(5), to: inHours(9) };
    const offer = await owner.post('/parking/offers', { spotLabel: 'R-2', ...hours });
    const request = await guest.post('/parking/requests', { offerId: offer.id, ...hours });
    const loan = await owner.post(`/parking/offers/${offer.id}/accept`, { requestId: request.id });

    // The processes' clocks cannot be set, so the reminders are brought forward. A post wakes a job runner.
    const reminders = [`%${loan.id}%`];
    await database.query('update jobs set "runAt" = 0 where payload like $1', reminders);
    await Promise.all([owner, guest].map((person) => person.post('/posts', { text: 'Now' })));

    const expected = ['parking_accepted', 'parking_ends_soon', 'parking_starts_soon'];
    const pushed = () =>
      socket
        .heard('push')
        .map(({ kind }) => kind)
        .filter((kind) => kind !== 'post');
    await eventually(() => pushed().sort()).toEqual(expected);
    expect((await database.query('select id from jobs where payload like $1', reminders)).rows).toEqual([]);
    expect((await inboxKinds(guest)).sort()).toEqual(expected);
  });

  test('someone removed on one process loses access on the other at once', async () => {
    const [leaver, stayer] = [onOther(await estate.add('Leaver')), onOther(await estate.add('Stayer'))];
    const { id: conversationId } = await leaver.post('/conversations', { memberIds: [stayer.id] });
    const [leavers, stayers] = await Promise.all([listenAs(leaver), listenAs(stayer)]);

    await estate.admin.delete(`/admin/memberships/${leaver.membershipId}`);
    expect(await leaver.try.get('/posts')).toEqual(refusal(403, 'not_member'));
    const send = () =>
      leavers.emitWithAck('message:send', { conversationId, body: 'Still here?', clientId: '1' });
    expect((await send()).error.code).toBe('not_member');

    await eventually(() => leavers.heard('changed')).toContainEqual({ topic: 'me' });
    const { id } = await estate.admin.post('/posts', { text: 'For members' });
    await eventually(() => stayers.heard('post')).toContainEqual({ change: 'created', id });
    // An answer arrives after every event that was sent before it.
    await send();
    expect(leavers.heard('post')).toEqual([]);
  });

  test('signing out on one process closes the socket on the other', async () => {
    const ola = await estate.add('Ola');
    const socket = await listenAs(onOther(ola));
    await ola.delete('/auth/session');
    await eventually(() => socket.connected).toBe(false);
  });

  test('when one is killed, the other still pushes messages', async () => {
    const [ola, jan] = [await estate.add('Ola'), await estate.add('Jan')];
    const chat = await ola.post('/conversations', { memberIds: [jan.id] });
    await jan.put('/devices', { pushToken: 'jan', platform: 'ios', prefs: {} });
    const socket = await listenAs(jan);

    await servers[1].stop('SIGKILL');
    await ola.post(`/conversations/${chat.id}/messages`, { body: 'Hello' });
    await eventually(() => socket.heard('push')).toMatchObject([{ kind: 'message', preview: 'Hello' }]);
  });
});
