import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { HOUR, MINUTE } from '@estate/contract';
import { DateTime } from 'luxon';
import { hasBackupSince } from '../platform/archive/backup-folder';
import { newContext, type Context, type Services } from '../platform/context';
import { writeMeta } from '../platform/database/migrate';

const HOUR_OF_THE_NIGHT = 3;
const LOOK_EVERY = 10 * MINUTE;
const RETRY_AFTER = 2 * HOUR;

function lastNight(now: number): number {
  const today = DateTime.fromMillis(now).startOf('day').set({ hour: HOUR_OF_THE_NIGHT });
  return (today.toMillis() <= now ? today : today.minus({ days: 1 })).toMillis();
}

/** Of several processes, only one is told to go ahead. */
async function claimTry({ db, now }: Context): Promise<boolean> {
  const period = String(Math.floor(now / RETRY_AFTER));
  const claimed = await db
    .insertInto('meta')
    .values({ name: 'backupTriedIn', value: period })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet({ value: period }).where('meta.value', '<>', period),
    )
    .returning('name')
    .executeTakeFirst();
  return claimed !== undefined;
}

/** A night that the server was off for is made up at once. `backUp` rejects if it fails. */
export async function backUpIfDue(ctx: Context, backUp: () => Promise<unknown>): Promise<void> {
  const { db, now, services } = ctx;
  // A server that has lost its data must not push the good archives out with empty ones.
  if (!(await db.selectFrom('estates').select('id').limit(1).executeTakeFirst())) return;
  if (await hasBackupSince(services.settings.backupDir, lastNight(now), now)) return;
  if (!(await claimTry(ctx))) return;

  try {
    await backUp();
    services.log.info('backup made');
  } catch (error) {
    const { name, message, stderr } = error as Error & { stderr?: string };
    if (name === 'AbortError') return;
    services.log.error({ reason: stderr?.trim() || message }, 'backup failed');
    await writeMeta(db, 'backupFailedAt', String(services.clock.now()));
  }
}

/**
 * Returns how to stop them. Each runs `estate backup` in a process of its own, because its long read would
 * otherwise hold the server's one SQLite connection.
 */
export function startNightlyBackups(services: Services): (() => void) | undefined {
  const { settings, background } = services;
  if (settings.backupsKept === 0) return undefined;

  const stopping = new AbortController();
  const command = [process.argv[1] as string, 'backup', ...(settings.mode === 'demo' ? ['--demo'] : [])];
  const backUp = (): Promise<unknown> =>
    promisify(execFile)(process.execPath, command, { signal: stopping.signal });
  const look = (): void => background.run(() => backUpIfDue(newContext(services), backUp));
  const timer = setInterval(look, LOOK_EVERY).unref();
  look();

  return () => {
    clearInterval(timer);
    stopping.abort();
  };
}
