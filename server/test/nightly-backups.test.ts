import { mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY, HOUR } from '@estate/contract';
import { expect, test, vi } from 'vitest';
import { backUpIfDue } from '../src/commands/nightly-backups';
import { backupFile } from '../src/platform/archive/backup-folder';
import { newContext } from '../src/platform/context';
import { eventually, run, scratchFolder, serveDemo } from './support/processes';
import { client, postTexts } from './support/residents';
import { scratchStorage, startServer, uploadPhoto } from './support/server';

const OLD = ['20200101', '20200102', '20200103'].map((day) => `estate-${day}T030000.000Z.tar.gz`);
const NEW = expect.stringMatching(/^estate-20(?!20)[\dT.]+Z\.tar\.gz$/);

/** An estate with a photo, and a backup folder that holds three old archives. */
async function estateWithBackups() {
  const storage = { ...(await scratchStorage()), BACKUP_DIR: await scratchFolder() };
  const server = await startServer({ storage });
  const { admin } = await server.foundEstate();
  const photo = await uploadPhoto(admin);
  await admin.post('/posts', { text: 'Kept', photoUrls: [photo] });
  for (const name of OLD) await writeFile(path.join(storage.BACKUP_DIR, name), '');
  return {
    admin,
    photoFile: server.services.photos.pathOf(path.basename(photo), 'full'),
    folder: storage.BACKUP_DIR,
    backUp: (env = {}) => run(['backup'], { ...storage, ...env }).exited,
  };
}

test('a backup keeps the newest three, clears a killed one, touches no other file, and restores', async () => {
  const { admin, folder, backUp } = await estateWithBackups();
  await writeFile(path.join(folder, 'own.tar.gz'), '');
  await writeFile(path.join(folder, 'estate-29990101T030000.000Z.tar.gz'), '');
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

test('a server that has no backup of last night makes one, for its own user only', async () => {
  const storage = await scratchStorage();
  const server = await serveDemo({ ...storage, BACKUPS_KEPT: '3', LOG_LEVEL: 'info' });
  await eventually(() => server.logs().map(({ msg }) => msg)).toContain('backup made');
  const folder = path.join(storage.DATA_DIR, 'backups');
  expect(await readdir(folder)).toEqual([NEW]);
  expect((await stat(folder)).mode & 0o777).toBe(0o700);
});

test('one is made each night once there is an estate, a failure is tried again, and admins see how it stands', async () => {
  const folder = await scratchFolder();
  const server = await startServer({ env: { BACKUP_DIR: folder, BACKUPS_KEPT: '3', LOG_LEVEL: 'silent' } });
  const backUp = vi.fn(() => writeFile(backupFile(folder, server.now(), 'whole'), ''));
  const lookTwice = () => Promise.all([1, 2].map(() => backUpIfDue(newContext(server.services), backUp)));
  await lookTwice();
  expect(backUp).not.toHaveBeenCalled();

  const { admin } = await server.foundEstate();
  const status = async () => (await admin.get('/admin/server')).backups;
  expect(await status()).toEqual({ state: 'waiting', lastAt: null });
  await lookTwice();
  expect(await status()).toEqual({ state: 'fine', lastAt: '2027-06-07T09:00:00+02:00' });
  expect(backUp).toHaveBeenCalledTimes(1);

  await server.moveClock(2 * DAY);
  expect((await status()).state).toBe('overdue');
  backUp.mockRejectedValueOnce(new Error('No room'));
  await lookTwice();
  expect(await status()).toEqual({ state: 'failing', lastAt: '2027-06-07T09:00:00+02:00' });
  await server.moveClock(2 * HOUR);
  await lookTwice();
  expect((await status()).state).toBe('fine');

  backUp.mockClear();
  for (let hours = 0; hours < 48; hours++) await server.moveClock(HOUR).then(lookTwice);
  expect(backUp).toHaveBeenCalledTimes(2);
});
