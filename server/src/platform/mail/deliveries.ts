import { DAY } from '@estate/contract';
import { sql } from 'kysely';
import { batches } from '../collections';
import { afterCommit, type Context, type Tx } from '../context';
import type { Db } from '../database/tables';
import { newId } from '../ids';
import type { Mail } from './mail';

export interface DeliveryRow {
  id: string;
  userId: string | null;
  kind: string;
  /** Emptied once the delivery has ended. */
  payload: string;
  mergeKey: string | null;
  priority: number;
  state: 'waiting' | 'sent' | 'failed';
  /** While it is being sent, the end of the lease. */
  dueAt: number;
  tries: number;
  triedAt: number | null;
  error: string | null;
}

declare module '../database/tables' {
  interface Tables {
    deliveries: DeliveryRow;
  }
}

export const PRIORITIES = { code: 0, urgent: 1, usual: 2, bulk: 3 } as const;

export interface ComposedMail extends Mail {
  /** In the transaction that records the sending. */
  onSent?(tx: Tx): Promise<unknown>;
}

/** One kind of mail. A feature lists its kinds in `mails`. */
export interface MailKind<Payload> {
  kind: string;
  priority: keyof typeof PRIORITIES;
  /**
   * Runs just before each try, outside any transaction, so the mail says what is true then and a secret in it
   * is never stored. Null sends nothing.
   */
  compose(ctx: Context, payload: Payload): Promise<ComposedMail | null>;
}

export interface NewDelivery<Payload> {
  payload: Payload;
  /** Whose it is, so that it goes with their account. */
  userId?: string;
  dueAt?: number;
  /** Deliveries of one kind and key that are waiting become one, which is due when the first is. */
  mergeKey?: string;
}

/** Writes deliveries with their cause, so neither exists without the other. With no mail set, it does nothing. */
export async function queueMail<Payload>(
  tx: Tx,
  { kind, priority }: MailKind<Payload>,
  deliveries: NewDelivery<Payload>[],
): Promise<void> {
  if (!tx.services.outbox.transport) return;
  const rows = deliveries.map(({ payload, userId = null, dueAt = tx.now, mergeKey }): DeliveryRow => ({
    id: newId(tx.now),
    userId,
    kind,
    payload: JSON.stringify(payload),
    mergeKey: mergeKey === undefined ? null : `${kind} ${mergeKey}`,
    priority: PRIORITIES[priority],
    state: 'waiting',
    dueAt,
    tries: 0,
    triedAt: null,
    error: null,
  }));
  for (const batch of batches(rows))
    await tx.db
      .insertInto('deliveries')
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .column('mergeKey')
          .doUpdateSet({ dueAt: sql`excluded."dueAt"` })
          .whereRef('excluded.dueAt', '<', 'deliveries.dueAt'),
      )
      .execute();
  if (rows.some(({ dueAt }) => dueAt <= tx.now)) afterCommit(tx, ({ services }) => services.outbox.sendDue());
}

/** The latest try, for whoever must know whether mail works. It has an `error` if it failed. */
export function lastMailTry(db: Db): Promise<Pick<DeliveryRow, 'state' | 'triedAt' | 'error'> | undefined> {
  return db
    .selectFrom('deliveries')
    .select(['state', 'triedAt', 'error'])
    .where('triedAt', 'is not', null)
    .where((eb) => eb('state', '=', 'sent').or('error', 'is not', null))
    .orderBy('triedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function isMailFailing(db: Db): Promise<boolean> {
  return Boolean((await lastMailTry(db))?.error);
}

const ENDED_KEPT = 7 * DAY;

export async function sweepDeliveries({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('deliveries')
    .where('triedAt', '<', now - ENDED_KEPT)
    .where('state', '<>', 'waiting')
    .execute();
}

export async function eraseDeliveries({ db }: Tx, userId: string): Promise<void> {
  await db.deleteFrom('deliveries').where('userId', '=', userId).execute();
}
