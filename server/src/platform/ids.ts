import { randomInt } from 'node:crypto';
import { CODE_ALPHABET } from '@estate/contract';
import { NIL, v7 } from 'uuid';
import type { Context } from './context';
import { readMeta, writeMeta } from './database/migrate';

/** The tables whose lists take their order from ids. */
const LISTED_BY_ID = ['posts', 'comments', 'listings', 'votes', 'notifications'] as const;

let sequence = 0;

/**
 * A clock that was once set ahead leaves ids from the future, and new ids must still sort after them. So
 * ids then carry on from there at half speed, until the clock catches up with them at this time.
 */
let aheadUntil = 0;

const idTime = (now: number): number => Math.max(now, Math.floor((now + aheadUntil) / 2));

export const timeIn = (id: string): number => parseInt(id.replace('-', '').slice(0, 12), 16);

/** Ids sort by the time given, then by order of making, so they double as cursors. */
export function newId(now: number): string {
  sequence = (sequence + 1) % 2 ** 31;
  return v7({ msecs: idTime(now), seq: sequence });
}

/** Sorts after the ids that were made before this time, and before all others. */
export function idBoundary(time: number): string {
  return v7({ msecs: idTime(time), seq: 0, random: new Uint8Array(16) });
}

/** Makes new ids sort after the stored ones. The database keeps the result, so that every process agrees. */
export async function keepIdsAscending({ db, services }: Context): Promise<void> {
  let latest = 0;
  for (const table of LISTED_BY_ID) {
    const row = await db.selectFrom(table).select('id').orderBy('id', 'desc').limit(1).executeTakeFirst();
    latest = Math.max(latest, timeIn(row?.id ?? NIL));
  }
  aheadUntil = Math.max(aheadUntil, Number((await readMeta(db, 'idsAheadUntil')) ?? 0));

  const now = services.clock.now();
  if (idTime(now) >= latest) return;
  aheadUntil = 2 * (latest + 1) - now;
  await writeMeta(db, 'idsAheadUntil', String(aheadUntil));
}

/** A code for people to read and type. */
export function newCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}
