import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY, HOUR } from '@estate/contract';
import { describe, expect, test, vi } from 'vitest';
import { backUpIfDue } from '../src/commands/nightly-backups';
import { backupFile } from '../src/platform/archive/backup-folder';
import { newContext } from '../src/platform/context';
import { addSampleEstate } from '../src/samples';
import { eventually, run, scratchFolder, serveDemo } from './support/processes';
import { client, postTexts, signIn } from './support/residents';
import { scratchStorage, START, startServer, uploadPhoto } from './support/server';

const OLD = ['20200101', '20200102', '20200103'].map((day) => `estate-${day}T030000.000Z.tar.gz`);
const NEW = expect.stringMatching(/^estate-20(?!20)[\dT.]+Z\.tar\.gz$/);

/** The settings of a process whose clock is wrong by this much. */
const clockOffBy = (milliseconds) => ({
  NODE_OPTIONS: `--import="data:text/javascript,const { now } = Date; Date.now = () => now() + ${milliseconds}"`,
});

/** An estate with a photo, and a backup folder that holds three old archives. */
async function estateWithBackups(now = START) {
  const storage = { ...(await scratchStorage()), BACKUP_DIR: await scratchFolder() };
  const server = await startServer({ storage, now });
  const { admin } = await server.foundEstate();
  const photo = await uploadPhoto(admin);
  await admin.post('/posts', { text: 'Kept', photoUrls: [photo] });
  for (const name of OLD) await writeFile(path.join(storage.BACKUP_DIR, name), '');
  return {
    server,
    admin,
    storage,
    photoFile: server.services.photos.pathOf(path.basename(photo), 'full'),
    folder: storage.BACKUP_DIR,
    backUp: (env = {}) => run(['backup'], { ...storage, ...env }).exited,
  };
}

test('a backup keeps the newest three, clears a killed one, touches no other file, and restores', async () => {
  const { admin, folder, backUp } = await estateWithBackups();
  await writeFile(path.join(folder, 'own.tar.gz'), '');
  await mkdir(path.join(folder, `${OLD[0]}.partial-AbC123`));
  expect((await backUp()).code).toBe(0);
  const names = await readdir(folder);
  expect(names).toEqual([OLD[1], OLD[2], NEW, 'own.tar.gz']);

  const storage = await scratchStorage();
  await run(['restore', path.join(folder, names[2])], storage).exited;
  expect(await postTexts(client((await startServer({ storage })).url, admin.token))).toEqual(['Kept']);
});

test('a backup that fails, or would fill the disk, exits with 1 and prunes nothing', async () => {
  const { folder, backUp } = await estateWithBackups();
  expect(await backUp({ DISK_RESERVE_MB: '1000000000' })).toEqual({
    code: 1,
    output: expect.stringMatching(/^A backup needs .* make room, or set BACKUP_DIR to a larger disk.\n$/),
  });
  expect((await backUp({ DATA_DIR: await scratchFolder(), DATABASE_URL: '' })).code).toBe(1);
  expect(await readdir(folder)).toEqual(OLD);
});

test('archives that lack a lost photo displace only each other', async () => {
  const { folder, photoFile, backUp } = await estateWithBackups();
  await rm(photoFile);
  for (let nights = 0; nights < 2; nights++) expect((await backUp({ BACKUPS_KEPT: '1' })).code).toBe(1);
  expect(await readdir(folder)).toEqual([...OLD, expect.stringMatching(/-incomplete\.tar\.gz$/)]);
});

test('an incomplete archive does not push out a whole one at the next whole backup', async () => {
  const { folder, backUp } = await estateWithBackups();
  const incomplete = ['20200104', '20200105'].map((day) => `estate-${day}T030000.000Z-incomplete.tar.gz`);
  for (const name of incomplete) await writeFile(path.join(folder, name), '');
  await backUp();
  expect(await readdir(folder)).toEqual([OLD[1], OLD[2], ...incomplete, NEW]);
});

test('the archives that were made last are kept, whatever the clock said', async () => {
  const { folder, backUp } = await estateWithBackups();
  const made = [];
  for (const years of [0, -1, -1, 0, 1, 0, 0, 0]) {
    const { output } = await backUp({ BACKUPS_KEPT: '2', ...clockOffBy(years * 365 * DAY) });
    made.push(path.basename(output.trim()));
    expect(await readdir(folder)).toEqual([OLD[2], ...made].slice(-2).sort());
  }
  expect(new Set(made.map((name) => name.slice(0, 11))).size).toBe(3);
});

test("with the clock years back, an older version's archives still go oldest first", async () => {
  const { folder, backUp } = await estateWithBackups();
  await backUp(clockOffBy(Date.parse('2019-01-02') - Date.now()));
  expect(await readdir(folder)).toEqual([expect.stringMatching(/^estate-2019/), OLD[1], OLD[2]]);
});

describe('the nightly one', () => {
  async function nightlyServer() {
    const folder = await scratchFolder();
    const server = await startServer({ env: { BACKUP_DIR: folder, BACKUPS_KEPT: '3', LOG_LEVEL: 'silent' } });
    const writeOne = () => writeFile(backupFile(folder, server.now(), 'whole'), '');
    const backUp = vi.fn(() => writeOne().then(() => null));
    const lookTwice = (options = {}) =>
      Promise.all([1, 2].map(() => backUpIfDue(newContext(server.services), backUp, options)));
    await lookTwice();
    expect(backUp).not.toHaveBeenCalled();

    const { admin } = await server.foundEstate();
    const status = async () => (await admin.get('/admin/server')).backups;
    return { server, folder, writeOne, backUp, lookTwice, status };
  }

  test('is made each night once there is an estate, a failure is tried again, and admins see how it stands', async () => {
    const { server, backUp, lookTwice, status } = await nightlyServer();
    expect(await status()).toEqual({ state: 'waiting', lastAt: null, reason: null });
    await lookTwice();
    expect(await status()).toEqual({ state: 'fine', lastAt: START, reason: null });
    expect(backUp).toHaveBeenCalledTimes(1);

    await server.moveClock(2 * DAY);
    expect((await status()).state).toBe('overdue');
    backUp.mockResolvedValueOnce({ fault: 'no_room', detail: 'No room in /backups' });
    await lookTwice();
    await server.moveClock(HOUR).then(lookTwice);
    expect(await status()).toEqual({ state: 'failing', lastAt: START, reason: 'no_room' });
    await server.moveClock(HOUR).then(lookTwice);
    expect((await status()).state).toBe('fine');

    backUp.mockClear();
    for (let hours = 0; hours < 48; hours++) await server.moveClock(HOUR).then(lookTwice);
    expect(backUp).toHaveBeenCalledTimes(2);
  });

  test('is overdue if it has never run, and is made although there is one by hand', async () => {
    const { server, writeOne, lookTwice, status } = await nightlyServer();
    await server.moveClock(2 * DAY).then(writeOne);
    expect(await status()).toEqual({ state: 'overdue', lastAt: null, reason: null });
    await lookTwice();
    expect((await status()).state).toBe('fine');
  });

  test('is made again after a shutdown stopped it, the clock went back, or its archive was lost', async () => {
    const { server, folder, backUp, lookTwice, status } = await nightlyServer();
    backUp.mockResolvedValueOnce('stopped');
    await backUpIfDue(newContext(server.services), backUp);
    expect((await status()).state).toBe('waiting');
    await lookTwice();
    await server.moveClock(-365 * DAY).then(lookTwice);
    for (const name of await readdir(folder)) await rm(path.join(folder, name));
    // As on a real clock, no two backups share an instant. A process tells by it that another has made one.
    await server.moveClock(HOUR).then(lookTwice);
    expect(backUp).toHaveBeenCalledTimes(4);
  });

  test('is made once a night while a photo is lost', async () => {
    const { server, backUp, lookTwice } = await nightlyServer();
    backUp.mockResolvedValue({ fault: 'photos_lost', detail: 'The archive lacks a photo' });
    for (let hours = 0; hours < 24; hours++) await server.moveClock(HOUR).then(lookTwice);
    expect(backUp).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['no_room', 'A backup needs', async () => ({ DISK_RESERVE_MB: '1000000000' })],
    ['no_access', 'EEXIST', async ({ folder }) => ({ BACKUP_DIR: path.join(folder, OLD[0]) })],
    ['photos_lost', 'lacks photo files', ({ photoFile }) => rename(photoFile, `${photoFile}.away`)],
  ])('says %s until it works itself, whatever is backed up by hand', async (reason, detail, spoil) => {
    const estate = await estateWithBackups(new Date().toISOString());
    await addSampleEstate(estate.server.services);
    const env = { ...estate.storage, BACKUPS_KEPT: '3', LOG_LEVEL: 'info' };
    const status = async ({ url }) =>
      (await (await signIn(url, '', estate.admin.idToken)).get('/admin/server')).backups;
    const checked = async () => /^.*Backups.*$/m.exec((await run(['check', '--demo'], env).exited).output)[0];

    const failing = await serveDemo({ ...env, ...(await spoil(estate)) });
    await eventually(failing.output).toContain('backup failed');
    if (reason === 'photos_lost') await rename(`${estate.photoFile}.away`, estate.photoFile);
    expect((await estate.backUp()).code).toBe(0);
    expect(await status(failing)).toEqual({ state: 'failing', lastAt: null, reason });
    expect(await checked()).toMatch(new RegExp(`^FAIL .*The nightly one failed: .*${detail}`));
    await failing.stop();

    const mended = await serveDemo(env);
    await eventually(mended.output).toContain('backup made');
    expect(await status(mended)).toMatchObject({ state: 'fine', reason: null });
  });
});
