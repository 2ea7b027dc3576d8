import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { create, extract } from 'tar';
import { describe, expect, test } from 'vitest';
import { migrations } from '../src/migrations';
import { writeArchive } from '../src/platform/archive/writing';
import { openEngine } from '../src/platform/database/engine';
import { migrate, readMeta, writeMeta } from '../src/platform/database/migrate';
import { openSqlite } from '../src/platform/database/sqlite';
import { readSettings } from '../src/platform/settings';
import { addSampleEstate } from '../src/samples';
import { run, scratchFolder } from './support/processes';
import { client, everything } from './support/residents';
import { fetchPhoto, onPostgres, scratchStorage, startServer, uploadPhoto } from './support/server';

const estate = (args, storage) => run(args, storage).exited;
const newArchive = async () => path.join(await scratchFolder(), 'estate.tar.gz');
const failure = (words) => ({ code: 1, output: expect.stringMatching(new RegExp(`^.*${words}.*\n$`)) });

async function backUp(storage) {
  const archive = await newArchive();
  expect(await estate(['backup', archive], storage)).toMatchObject({ code: 0 });
  return archive;
}

async function restore(archive, storage) {
  expect(await estate(['restore', archive], storage)).toMatchObject({ code: 0 });
  return storage;
}

async function unpack(archive) {
  const cwd = await scratchFolder();
  await extract({ file: archive, cwd });
  return cwd;
}

async function contents(server) {
  await server.settle();
  const { folder } = server.services.photos;
  const tables = Object.entries(await server.dump()).map(([name, rows]) => [
    name,
    rows.map((row) => JSON.stringify(row)).sort(),
  ]);
  const photos = (await readdir(folder)).map(async (file) => [
    file,
    await readFile(path.join(folder, file), 'base64'),
  ]);
  return Object.fromEntries([...tables, ...(await Promise.all(photos))]);
}

async function withDatabase(storage, work) {
  const engine = await openEngine(readSettings('real', storage), () => {});
  return work(engine).finally(engine.close);
}

/** A real estate's database, as an earlier release left it. */
async function olderStorage(version) {
  const storage = await scratchStorage();
  await withDatabase(storage, async (engine) => {
    await migrate(engine, migrations.slice(0, version), 'real');
    await writeMeta(engine.db, 'kept', 'yes');
  });
  return storage;
}

describe('an archive of the sample estate', async () => {
  const storage = await scratchStorage();
  const server = await startServer({ storage });
  await addSampleEstate(server.services);
  const { admin } = await server.foundEstate({ lat: 0.1 + 0.2, lng: -1e-7 });
  await admin.post('/posts', {
    text: 'Quotes " \' \\ and\nlines\u2028of 🐈 Żółć',
    photoUrls: [await uploadPhoto(admin)],
  });
  const original = await contents(server);
  const archive = await backUp(storage);

  test('comes back equal in SQLite, and from there in the engine under test', async () => {
    const inSqlite = await restore(archive, { DATA_DIR: await scratchFolder() });
    expect(await contents(await startServer({ storage: inSqlite }))).toEqual(original);

    // A move to PostgreSQL keeps its data folder, where the photos already are.
    const target = { ...(await scratchStorage()), ...(onPostgres && inSqlite) };
    const again = await startServer({
      storage: await restore(await backUp(inSqlite), target),
    });
    expect(await contents(again)).toEqual(original);
    expect(await client(again.url, admin.token).get('/posts')).toEqual(await admin.get('/posts'));
  });

  test('is for its owner only, leaves nothing beside it, and is never overwritten', async () => {
    expect((await stat(archive)).mode & 0o777).toBe(0o600);
    expect(await readdir(path.dirname(archive))).toEqual(['estate.tar.gz']);
    expect(await estate(['backup', archive], storage)).toEqual(failure('exists already'));
  });

  test('is not restored over data', async () => {
    expect(await estate(['restore', archive], storage)).toEqual(failure('is not empty'));
    expect(await contents(server)).toEqual(original);
  });

  test('is restored after a restore that was killed, whose leftovers go', async () => {
    const target = await scratchStorage();
    const leftovers = path.join(target.DATA_DIR, 'photos', 'restoring-AbC123');
    await mkdir(path.join(leftovers, 'tables'), { recursive: true });
    await restore(archive, target);
    expect(existsSync(leftovers)).toBe(false);
  });

  test('keeps its mode', async () => {
    const restored = await restore(archive, await scratchStorage());
    expect(await estate(['setup-code'], restored)).toEqual(failure('made in demo mode'));
  });

  test('is refused when cut short, altered, incomplete or newer, and the same place then takes a good one', async () => {
    const target = await scratchStorage();
    const bytes = await readFile(archive);
    const bad = await newArchive();
    for (const spoilt of [
      bytes.subarray(0, -100),
      Buffer.from(bytes).fill(0, 50_000, 50_008),
      'plain text',
    ]) {
      await writeFile(bad, spoilt);
      expect(await estate(['restore', bad], target)).toEqual(failure('damaged'));
    }

    const cwd = await unpack(archive);
    async function restoreWith(file, text) {
      await writeFile(path.join(cwd, file), text);
      await create({ file: bad, cwd, gzip: true }, await readdir(cwd));
      return estate(['restore', bad], target);
    }
    expect(await restoreWith('tables/reactions.jsonl', '')).toEqual(failure('damaged'));
    const manifest = JSON.parse(await readFile(path.join(cwd, 'manifest.json'), 'utf8'));
    expect(await restoreWith('manifest.json', JSON.stringify({ ...manifest, version: 999 }))).toEqual(
      failure('newer version'),
    );
    await restore(archive, target);
  });
});

test('a backup under writes is of one moment, with every photo that it names', async () => {
  const storage = await scratchStorage();
  const { admin } = await (await startServer({ storage })).foundEstate();
  const lasting = await admin.post('/posts', { text: 'Stays', photoUrls: [await uploadPhoto(admin)] });
  let busy = true;
  const writing = (async () => {
    for (let previous; busy;) {
      const post = await admin.post('/posts', {
        text: 'Comes and goes',
        photoUrls: [await uploadPhoto(admin)],
      });
      await admin.post(`/posts/${lasting.id}/comments`, { text: 'One more' });
      if (previous) await admin.delete(`/posts/${previous.id}`);
      previous = post;
    }
  })();
  const archive = await backUp(storage).finally(() => (busy = false));
  await writing;

  const marta = client(
    (await startServer({ storage: await restore(archive, await scratchStorage()) })).url,
    admin.token,
  );
  const comments = await everything(marta, `/posts/${lasting.id}/comments`);
  expect((await marta.get(`/posts/${lasting.id}`)).commentCount).toBe(comments.length);
  for (const { photos } of await everything(marta, '/posts'))
    expect((await fetchPhoto(marta, photos[0].url)).status).toBe(200);
});

test('a photo that the disk has lost is named, and all else is still saved', async () => {
  const storage = await scratchStorage();
  const server = await startServer({ storage });
  const id = path.basename(await uploadPhoto((await server.foundEstate()).admin));
  await rm(server.services.photos.pathOf(id, 'full'));

  const archive = await newArchive();
  expect(await estate(['backup', archive], storage)).toEqual({
    code: 1,
    output: expect.stringContaining(`${id}.full.jpg`),
  });
  await restore(archive, await scratchStorage());
});

test('an archive keeps no trace of the order in which rows were written', async () => {
  const { services } = await startServer();
  await sql`create table choices (label bytetext not null)`.execute(services.engine.db);
  await sql`insert into choices values ('c'), ('a'), ('b')`.execute(services.engine.db);
  const archive = await newArchive();
  await writeArchive(services, archive);
  expect(await readFile(path.join(await unpack(archive), 'tables/choices.jsonl'), 'utf8')).toMatch(
    /"a".+"b".+"c"/s,
  );
});

test('a command that is given the wrong place says so, and creates no database', async () => {
  const storage = await scratchStorage();
  for (const command of [['backup', await newArchive()], ['setup-code'], ['list']])
    expect(await estate(command, storage)).toEqual(failure('There is no data'));
  expect(await readdir(storage.DATA_DIR)).toEqual([]);
});

describe('versions', () => {
  const provider = { OIDC_ISSUER: 'http://127.0.0.1:1', OIDC_CLIENT_ID: 'app' };
  const startOnce = async (storage) => (await startServer({ mode: 'real', env: provider, storage })).close();
  const versionIn = (storage) =>
    withDatabase(storage, async ({ db }) => Number(await readMeta(db, 'version')));

  test('backup and restore leave an older database as it is, and its next start migrates it', async () => {
    const older = await olderStorage(2);
    const restored = await restore(await backUp(older), await scratchStorage());
    expect([await versionIn(older), await versionIn(restored)]).toEqual([2, 2]);
    await startOnce(restored);
    expect(await versionIn(restored)).toBe(migrations.length);
  });

  test.runIf(!onPostgres)('SQLite is copied before a migration', async () => {
    const storage = await olderStorage(2);
    await startOnce(storage);
    expect(await readdir(storage.DATA_DIR)).toEqual(['estate.sqlite', 'estate.version-2.sqlite']);
    const copy = openSqlite(path.join(storage.DATA_DIR, 'estate.version-2.sqlite'));
    expect([await readMeta(copy.db, 'version'), await readMeta(copy.db, 'kept')]).toEqual(['2', 'yes']);
    await copy.close();
  });

  test('a database from a newer version is refused untouched', async () => {
    const storage = await olderStorage(migrations.length);
    await withDatabase(storage, ({ db }) => writeMeta(db, 'version', '999'));
    const file = path.join(storage.DATA_DIR, 'estate.sqlite');
    const bytes = () => existsSync(file) && readFile(file, 'base64');
    const before = await bytes();

    expect(await estate(['serve'], { ...storage, ...provider })).toEqual(failure('newer version'));
    expect(await bytes()).toBe(before);
    expect(await versionIn(storage)).toBe(999);
  });
});
