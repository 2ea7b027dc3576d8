import { mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { migrations } from '../../migrations';
import { backupHealth } from '../../platform/archive/nightly-record';
import { exposedFiles } from '../../platform/data-folder';
import { placeOf } from '../../platform/database/engine';
import { readMeta, requireMode } from '../../platform/database/migrate';
import { formatMegabytes, freeBytes, nearestExisting } from '../../platform/disk';
import { PhotoStore } from '../../platform/photo-store';
import type { Settings } from '../../platform/settings';
import { requireRoomForBackup } from '../backup';
import { NoData, withDataOf } from '../stored-data';
import { fail, note, ok, reasonOf, type Finding } from './finding';

/** Why nothing can be written in this folder, or where it would be made. Undefined if something can. */
function whyUnwritable(folder: string): Promise<string | undefined> {
  return mkdtemp(path.join(nearestExisting(folder), 'estate-check-')).then(
    async (made) => void (await rm(made, { recursive: true })),
    reasonOf,
  );
}

export async function checkDataFolder({ dataDir }: Settings): Promise<Finding> {
  for (const folder of [dataDir, new PhotoStore(dataDir).folder]) {
    const reason = await whyUnwritable(folder);
    if (reason) return fail(`Cannot write in ${folder} (${reason}); give it to this user, or set DATA_DIR.`);
  }
  const [exposed] = await exposedFiles(dataDir);
  if (exposed) return fail(`Other users can open ${exposed.file}; run "chmod go= ${exposed.file}".`);
  return ok(`${dataDir} can be written, and its files are private.`);
}

export async function checkDisk({ dataDir, diskReserveBytes }: Settings): Promise<Finding> {
  const free = await freeBytes(dataDir);
  if (free >= diskReserveBytes) return ok(`${formatMegabytes(free)} are free.`);
  return fail(
    `Only ${formatMegabytes(free)} are free, so photos are refused; make room until ${formatMegabytes(diskReserveBytes)} are.`,
  );
}

const whileEmpty =
  (finding: Finding) =>
  (error: unknown): Finding => {
    if (error instanceof NoData) return finding;
    throw error;
  };

export function checkDatabase(settings: Settings): Promise<Finding> {
  return withDataOf(settings, async ({ db, name }) => {
    await requireMode(db, settings.mode);
    if (Number(await readMeta(db, 'version')) < migrations.length)
      return note('It is from an older version. Back it up; the next start upgrades it.');
    if (!(await db.selectFrom('estates').select('id').limit(1).executeTakeFirst()))
      return note('It has no estate yet. Create one in the app, with a code from "estate setup-code".');
    return ok(`${name === 'sqlite' ? 'SQLite' : 'PostgreSQL'} answers, and is up to date.`);
  }).catch(
    whileEmpty(
      note(
        `There is no data at ${placeOf(settings)} yet. Start the server, or give this command its settings.`,
      ),
    ),
  );
}

export async function checkBackups(settings: Settings): Promise<Finding> {
  const { backupDir, backupsKept } = settings;
  if (backupsKept === 0)
    return note('BACKUPS_KEPT is 0, so the server makes none. Run "estate backup" yourself.');
  const reason = await whyUnwritable(backupDir);
  if (reason)
    return fail(`Cannot write in ${backupDir} (${reason}); give it to this user, or set BACKUP_DIR.`);

  const noneYet = ok(`The server makes the first in ${backupDir} soon after there is an estate.`);
  return withDataOf(settings, async (engine) => {
    const { state, lastAt, failure } = await backupHealth(engine.db, settings, Date.now());
    if (failure)
      return fail(
        `The nightly one failed: ${failure.detail.replace(/\.$/, '')}. Mend that, then restart the server to try again at once.`,
      );
    await requireRoomForBackup(engine, settings);
    if (state === 'waiting') return noneYet;
    const last =
      lastAt === null
        ? `There is no nightly one in ${backupDir}`
        : `The last nightly one is from ${new Date(lastAt).toUTCString()}`;
    if (state === 'overdue')
      return fail(`${last}; start the server with these settings, and keep it running.`);
    return ok(`${last}. Copy ${backupDir} to another machine too.`);
  }).catch(whileEmpty(noneYet));
}
