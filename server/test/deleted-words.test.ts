// These search the bytes of SQLite's files, so they use it whichever engine is under test.
import { existsSync } from 'node:fs';
import { readdir, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY } from '@estate/contract';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { extract } from 'tar';
import { expect, test } from 'vitest';
import { backupFile } from '../src/platform/archive/backup-folder';
import { removeOldUpgradeCopies } from '../src/platform/archive/upgrade-copies';
import { readSettings } from '../src/platform/settings';
import { eventually, run, scratchFolder, serveDemo } from './support/processes';
import { foundEstate, postTexts } from './support/residents';
import { startServer } from './support/server';

/** The index stores a word without the letters that it shares with the one before, so each has its own first letter. */
const WORDS = { post: 'αqzxjwk', comment: 'βqzxjwv', edit: 'γqzxjwy', name: 'Δqzxjwb' };

/** Which of the words are in the database or its log. */
async function wordsIn(DATA_DIR, words = WORDS) {
  const file = path.join(DATA_DIR, 'estate.sqlite');
  // The log is read first, since its pages may move to the database meanwhile.
  const log = existsSync(`${file}-wal`) ? [await readFile(`${file}-wal`)] : [];
  const bytes = Buffer.concat([...log, await readFile(file)]);
  // The index may have dropped the first letter's first byte.
  return Object.keys(words).filter((name) => bytes.includes(Buffer.from(words[name]).subarray(1)));
}

async function writeAndDelete() {
  const DATA_DIR = await scratchFolder();
  const server = await serveDemo({ DATA_DIR });
  const { admin, add } = await foundEstate(server.url);
  const leaver = await add(`Zenobia ${WORDS.name}`);
  const long = await admin.post('/posts', {
    text: `${'Long enough to overflow. '.repeat(190)}${WORDS.post}`,
  });
  const kept = await admin.post('/posts', { text: `Kept ${WORDS.edit}` });
  const comment = await admin.post(`/posts/${kept.id}/comments`, { text: WORDS.comment });
  expect(await wordsIn(DATA_DIR)).toEqual(Object.keys(WORDS));

  await admin.delete(`/posts/${long.id}`);
  await admin.delete(`/comments/${comment.id}`);
  await admin.patch(`/posts/${kept.id}`, { text: 'Kept', version: kept.version });
  await leaver.delete('/me');
  return { DATA_DIR, server, admin };
}

test('a running server soon has no trace of a deleted post, comment or account, or of what an edit replaced', async () => {
  const { DATA_DIR, admin } = await writeAndDelete();
  await eventually(() => wordsIn(DATA_DIR)).toEqual([]);
  expect(await postTexts(admin, { q: 'kept' })).toEqual(['Kept']);
});

test('nor has one that is stopped at once', async () => {
  const { DATA_DIR, server } = await writeAndDelete();
  await server.stop();
  expect(await wordsIn(DATA_DIR)).toEqual([]);
});

test('an index that is purged in steps, between new posts, loses the removed words and no others', async () => {
  const DATA_DIR = await scratchFolder();
  const server = await startServer({ storage: { DATA_DIR } });
  const { db, scrubber } = server.services.engine;
  const { admin } = await server.foundEstate();
  const postWith = (word, at) => {
    const filler = Array.from({ length: 500 }, (_, each) => (at * 7919 + each * 104_729).toString(36));
    return admin.post('/posts', { text: [word, ...filler].join(' ') });
  };
  const removals = async () => (await sql`select * from index_removals`.execute(db)).rows;
  for (let at = 0; at < 40; at++) await postWith('lasting', at);
  await admin.delete(`/posts/${(await postWith(WORDS.post, 40)).id}`);

  await scrubber.purgeIndex(AbortSignal.abort());
  expect(await removals()).not.toEqual([]);
  const [, post] = await Promise.all([
    scrubber.purgeIndex(new AbortController().signal),
    postWith('lasting', 41),
  ]);
  await admin.post(`/posts/${post.id}/comments`, { text: 'This only adds words' });
  expect(await removals()).toEqual([]);

  const { rows } = await sql`select block from index_words_data`.execute(db);
  expect(Buffer.concat(rows.map(({ block }) => block)).includes(WORDS.post.slice(1))).toBe(false);
  await sql`insert into index_words (index_words) values ('integrity-check')`.execute(db);
  expect(await postTexts(admin, { q: 'lasting' })).toHaveLength(41);
});

test('the log is left for later while a backup reads it, and writes go on', async () => {
  const DATA_DIR = await scratchFolder();
  const server = await startServer({ storage: { DATA_DIR } });
  const { admin } = await server.foundEstate();
  const log = () => readFile(path.join(DATA_DIR, 'estate.sqlite-wal'));
  const backup = new Database(path.join(DATA_DIR, 'estate.sqlite'));
  backup.exec('begin; select * from posts');
  await admin.post('/posts', { text: 'Meanwhile' });

  await server.services.engine.scrubber.emptyLog();
  expect(await log()).not.toHaveLength(0);
  backup.close();
  await server.services.engine.scrubber.emptyLog();
  expect(await log()).toHaveLength(0);
});

test('what a released version deleted goes at the first start, and its copy after a week', async () => {
  const DATA_DIR = await scratchFolder();
  await extract({ file: path.join(import.meta.dirname, 'releases/0.1.0/data.tar.gz'), cwd: DATA_DIR });
  const released = new Database(path.join(DATA_DIR, 'estate.sqlite'));
  released.prepare("insert into meta values ('deleted', ?)").run(WORDS.post.repeat(100_000));
  released.exec("delete from meta where name = 'deleted'").close();
  expect(await wordsIn(DATA_DIR)).toEqual(['post']);

  const env = { DATA_DIR, BACKUPS_KEPT: '3', LOG_LEVEL: 'info' };
  const server = await serveDemo(env);
  await eventually(server.output).toContain('backup made');
  await server.stop();
  expect(await wordsIn(DATA_DIR)).toEqual([]);

  const [name] = (await readdir(DATA_DIR)).filter((each) => each.includes('version'));
  const [copy, lastWeek] = [path.join(DATA_DIR, name), new Date(Date.now() - 8 * DAY)];
  await utimes(copy, lastWeek, lastWeek);
  await serveDemo(env);
  await eventually(() => existsSync(copy)).toBe(false);

  await writeFile(copy, '');
  await utimes(copy, lastWeek, lastWeek);
  await run(['backup'], env).exited;
  expect(existsSync(copy)).toBe(false);
});

test('a copy stays until it is a week old and a later backup is whole', async () => {
  const DATA_DIR = await scratchFolder();
  const settings = readSettings('real', { DATA_DIR, BACKUP_DIR: await scratchFolder() });
  const copiedAt = new Date('2027-06-07');
  const day = (count) => copiedAt.getTime() + count * DAY;
  const files = ['estate.sqlite', 'estate.version-2.sqlite', 'estate.version-2.sqlite-wal', 'mine.sqlite'];
  for (const file of files.map((name) => path.join(DATA_DIR, name))) {
    await writeFile(file, '');
    await utimes(file, copiedAt, copiedAt);
  }
  async function leftOn(today, madeOn, kind) {
    const archive = backupFile(settings.backupDir, day(madeOn), kind);
    await writeFile(archive, '');
    await removeOldUpgradeCopies(settings, day(today));
    await rm(archive);
    return readdir(DATA_DIR);
  }

  expect(await leftOn(6, 1, 'whole')).toEqual(files);
  expect(await leftOn(8, -1, 'whole')).toEqual(files);
  expect(await leftOn(8, 365, 'whole')).toEqual(files);
  expect(await leftOn(8, 1, 'incomplete')).toEqual(files);
  expect(await leftOn(7, 1, 'whole')).toEqual(['estate.sqlite', 'mine.sqlite']);
});
