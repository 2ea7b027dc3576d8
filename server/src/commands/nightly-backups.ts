import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { HOUR, MINUTE } from '@estate/contract';
import {
  claimNightlyBackup,
  isUnderWay,
  lastNightlyAt,
  readNightlyRecord,
  writeNightlyRecord,
  type BackupFailure,
  type NightlyRecord,
} from '../platform/archive/nightly-record';
import { removeOldUpgradeCopies } from '../platform/archive/upgrade-copies';
import { newContext, type Context, type Services } from '../platform/context';
import { lastNight } from './last-night';

const LOOK_EVERY = 10 * MINUTE;
const RETRY_AFTER = 2 * HOUR;

/** Null is a whole backup. One that the server's own shutdown stopped is no failure. */
type Outcome = BackupFailure | null | 'stopped';

async function isDue({ now, services }: Context, record: NightlyRecord, atStart: boolean): Promise<boolean> {
  const { failure } = record;
  if (isUnderWay(record, now)) return false;
  if (!failure)
    return ((await lastNightlyAt(record, services.settings.backupDir, now)) ?? 0) < lastNight(now);
  if (atStart || failure.at > now) return true;
  // All but the lost photos was saved, and more such archives would only push out earlier nights'.
  return failure.fault === 'photos_lost' ? failure.at < lastNight(now) : now - failure.at >= RETRY_AFTER;
}

/** A night that the server was off for is made up at once. A start also tries a failed one again. */
export async function backUpIfDue(
  ctx: Context,
  backUp: () => Promise<Outcome>,
  { atStart = false } = {},
): Promise<void> {
  const { db, now, services } = ctx;
  // A server that has lost its data must not push the good archives out with empty ones.
  if (!(await db.selectFrom('estates').select('id').limit(1).executeTakeFirst())) return;
  const record = await readNightlyRecord(db);
  if (!(await isDue(ctx, record, atStart)) || !(await claimNightlyBackup(db, record, now))) return;

  const outcome = await backUp();
  if (outcome === 'stopped') {
    await writeNightlyRecord(db, record);
  } else if (outcome) {
    await writeNightlyRecord(db, { madeAt: record.madeAt, failure: { ...outcome, at: now } });
    services.log.error({ reason: outcome.detail }, 'backup failed');
  } else {
    await writeNightlyRecord(db, { madeAt: now });
    services.log.info('backup made');
  }
}

/** In a process of its own, because its long read would otherwise hold the server's one SQLite connection. */
async function backUpInChild(args: string[], signal: AbortSignal): Promise<Outcome> {
  try {
    return JSON.parse((await promisify(execFile)(process.execPath, args, { signal })).stdout);
  } catch (error) {
    if (signal.aborted) return 'stopped';
    const { message, stderr, signal: endedBy } = error as Error & { stderr?: string; signal?: string };
    const detail = endedBy ? `Its process was ended by ${endedBy}.` : stderr?.trim() || message;
    return { fault: 'other', detail };
  }
}

/** Returns how to stop them. `estateCommand` is the built script, since the one that started us may be a wrapper. */
export function startNightlyBackups(services: Services, estateCommand: string): () => void {
  const { settings, background, clock } = services;
  const stopping = new AbortController();
  const args = [estateCommand, 'nightly-backup', ...(settings.mode === 'demo' ? ['--demo'] : [])];
  const backUp = (): Promise<Outcome> => backUpInChild(args, stopping.signal);

  function look(atStart: boolean): void {
    if (settings.backupsKept > 0)
      background.run(() => backUpIfDue(newContext(services), backUp, { atStart }));
    background.run(() => removeOldUpgradeCopies(settings, clock.now()));
  }
  const timer = setInterval(look, LOOK_EVERY, false).unref();
  look(true);

  return () => {
    clearInterval(timer);
    stopping.abort();
  };
}
