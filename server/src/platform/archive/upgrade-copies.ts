import { rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { DAY } from '@estate/contract';
import { namesIn } from '../disk';
import type { Settings } from '../settings';
import { listBackups } from './backup-folder';

/** What `keepCopy` writes before a migration. */
const COPY = /^estate\.version-\d+\.sqlite$/;
/** SQLite leaves the other two beside a copy that someone has opened. */
const FILES_OF_A_COPY = ['-wal', '-shm', ''];
const KEPT_FOR = 7 * DAY;

/** A copy holds all that was deleted after it, so it goes once it is a week old and a later backup is whole. */
export async function removeOldUpgradeCopies({ dataDir, backupDir }: Settings, now: number): Promise<void> {
  const whole = (await listBackups(backupDir)).filter(
    ({ kind, madeAt }) => kind === 'whole' && madeAt <= now,
  );
  for (const name of (await namesIn(dataDir)).filter((each) => COPY.test(each))) {
    const copy = path.join(dataDir, name);
    // The server and a backup may both be here, and the other may have removed it.
    const copiedAt = (await stat(copy).catch(() => undefined))?.mtimeMs ?? now;
    if (now - copiedAt >= KEPT_FOR && whole.some(({ madeAt }) => madeAt > copiedAt))
      for (const ending of FILES_OF_A_COPY) await rm(copy + ending, { force: true });
  }
}
