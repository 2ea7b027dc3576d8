import { execFileSync } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startScratchCluster } from '../../scripts/lib/postgres.js';
import { eventually, listenAs, scratchFolder, serveDemo } from './support/processes';
import { client, foundEstate, postTexts } from './support/residents';
import {
  afterThisFile,
  fetchPhoto,
  onPostgres,
  picture,
  refusal,
  scratchStorage,
  startServer,
  tryUpload,
} from './support/server';

test.runIf(process.platform === 'linux')(
  'a full disk, by prlimit: saves are refused, reads go on, and space ends it',
  async () => {
    const storage = await scratchStorage();
    const server = await serveDemo(storage);
    const limitFilesTo = (bytes) =>
      execFileSync('prlimit', [`--pid=${server.child.pid}`, `--fsize=${bytes}:`]);
    const { admin } = await foundEstate(server.url);
    await admin.post('/posts', { text: 'Before' });
    const photo = await picture().jpeg().toBuffer();
    const photoFiles = () => readdir(path.join(storage.DATA_DIR, 'photos'));
    const filesBefore = await photoFiles();

    limitFilesTo(100);
    expect(await tryUpload(admin, photo)).toEqual(refusal(507, 'storage_full'));
    expect(await photoFiles()).toEqual(filesBefore);
    if (!onPostgres)
      expect(await admin.try.post('/posts', { text: 'Refused' })).toEqual(refusal(507, 'storage_full'));
    expect(await postTexts(admin)).toEqual(['Before']);

    limitFilesTo('unlimited');
    const { body } = await tryUpload(admin, photo);
    await admin.post('/posts', { text: 'After', photoUrls: [body.url] });
    expect(await postTexts(admin)).toEqual(['After', 'Before']);
    expect((await fetchPhoto(admin, body.url)).status).toBe(200);
  },
);

/** SQLite runs out of pages. PostgreSQL has no such limit, so a trigger raises its disk_full error. */
const database = onPostgres
  ? {
      fill: `create function refuse() returns trigger language plpgsql as 'begin raise disk_full; end';
        create trigger no_room before insert on posts execute function refuse()`,
      free: 'drop trigger no_room on posts',
    }
  : { fill: 'pragma max_page_count = 1', free: 'pragma max_page_count = 1000000' };

test('a full database refuses a post whole, and takes the same one once there is room', async () => {
  const server = await startServer({ env: { LOG_LEVEL: 'silent' } });
  const { admin } = await server.foundEstate();
  const post = { text: '🐈'.repeat(5000), clientId: 'once' };

  await sql.raw(database.fill).execute(server.services.engine.db);
  expect(await admin.try.post('/posts', post)).toEqual(refusal(507, 'storage_full'));
  expect(await postTexts(admin)).toEqual([]);
  await sql.raw(database.free).execute(server.services.engine.db);
  await admin.post('/posts', post);
  expect(await postTexts(admin)).toEqual([post.text]);
});

test.runIf(onPostgres)(
  'PostgreSQL goes away under writes and comes back, and neither process needs a restart',
  { timeout: 120_000 },
  async () => {
    const cluster = await startScratchCluster();
    afterThisFile(cluster.remove);
    const storage = { DATA_DIR: await scratchFolder(), DATABASE_URL: cluster.url };
    const [one, other] = await Promise.all([serveDemo(storage), serveDemo(storage)]);
    const { admin, add } = await foundEstate(one.url);
    const ola = await add('Ola');
    const chat = await admin.post('/conversations', { memberIds: [ola.id] });
    const socket = await listenAs(client(other.url, ola.token));
    const firstConnection = socket.id;

    const writes = Array.from({ length: 60 }, (_, at) => admin.try.post('/posts', { text: `Post ${at}` }));
    await Promise.race(writes);
    cluster.stop();
    const replies = await Promise.all(writes);
    expect(replies.filter(({ status }) => status !== 200 && status !== 503)).toEqual([]);

    for (const route of ['/health', '/posts'])
      expect(await admin.try.get(route)).toEqual(refusal(503, 'storage_unavailable'));
    const message = { conversationId: chat.id, body: 'Anyone there?', clientId: 'retried' };
    expect((await socket.emitWithAck('message:send', message)).error.code).toBe('storage_unavailable');

    cluster.start();
    expect(await admin.get('/health')).toEqual({ status: 'ok' });
    const saved = replies.filter(({ status }) => status === 200).map(({ body }) => body.text);
    expect(await postTexts(admin)).toEqual(expect.arrayContaining(saved));

    // A process that was deaf for a while has its clients reconnect, so that they fetch what they missed.
    await eventually(() => socket.connected && socket.id !== firstConnection).toBe(true);
    expect(await socket.emitWithAck('message:send', message)).toMatchObject({ ok: true });
    await admin.post(`/conversations/${chat.id}/messages`, { body: 'Back again' });
    await eventually(() => socket.heard('message:new').map(({ body }) => body)).toContain('Back again');
    expect((await Promise.all([one.stop(), other.stop()])).map(({ code }) => code)).toEqual([0, 0]);
  },
);
