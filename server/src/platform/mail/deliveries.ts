import { DAY } from '@estate/contract';
import { sql } from 'kysely';
import { batches } from '../collections';
import { afterCommit, type Context, type Tx } from '../context';
import type { Flag } from '../database/tables';
import { newId } from '../ids';
import { PRIORITIES, type Charge, type Priority } from './allowance';
import type { Mail } from './mail';

export interface DeliveryRow {
  id: string;
  userId: string | null;
  kind: string;
  /** Emptied once the delivery has ended. */
  payload: string;
  mergeKey: string | null;
  priority: number;
  /** Within a priority, the lowest goes first. */
  turn: number;
  state: 'waiting' | 'sent' | 'failed';
  /** While it is being sent, the end of the lease. */
  dueAt: number;
  isLeased: Flag;
  expiresAt: number;
  tries: number;
  /** When it was last offered to the mail server, or else given up. */
  triedAt: number | null;
  /** The codes of the latest failure, or one of the two below. */
  error: string | null;
}

declare module '../database/tables' {
  interface Tables {
    deliveries: DeliveryRow;
  }
}

export const EXPIRED = 'EXPIRED';
export const NO_ROOM = 'NO_ROOM';

/** A mailbox that has sent too much is blocked for up to a day, and an outage may last a weekend. */
export const LONGEST_WAIT = 3 * DAY;
export const ENDED_KEPT = 7 * DAY;

export interface ComposedMail extends Mail {
  /** The mail is not sent before this time, and is written afresh then. */
  notBefore?: number;
  /** Where what it says is less pressing than its kind. */
  priority?: Priority;
  charge?: Charge;
  /** Once it has been sent or refused for good, in the transaction that records that. */
  onSettled?(tx: Tx): Promise<unknown>;
}

/** One kind of mail. A feature lists its kinds in `mails`. */
export interface MailKind<Payload> {
  kind: string;
  priority: Priority;
  /**
   * Runs just before each try, outside any transaction, so the mail says what is true then and a secret in it
   * is never stored. It also runs hourly for a mail that the allowance holds back. Null sends nothing.
   */
  compose(ctx: Context, payload: Payload): Promise<ComposedMail | null>;
}

export interface NewDelivery<Payload> {
  payload: Payload;
  /** Whose it is, so that it goes with their account. */
  userId?: string;
  dueAt?: number;
  turn?: number;
  /** Where it is less pressing than its kind. */
  priority?: Priority;
  /** Deliveries of one kind and key that are waiting become one, which is due when the first is. */
  mergeKey?: string;
}

export async function insertDeliveries({ db }: Tx, rows: DeliveryRow[]): Promise<void> {
  const either = (column: keyof DeliveryRow, prefer: '<' | '>') => {
    const [given, stored] = [sql.ref(`excluded.${column}`), sql.ref(`deliveries.${column}`)];
    return sql<number>`case when ${given} ${sql.raw(prefer)} ${stored} then ${given} else ${stored} end`;
  };
  for (const batch of batches(rows))
    await db
      .insertInto('deliveries')
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .column('mergeKey')
          .doUpdateSet({ dueAt: either('dueAt', '<'), expiresAt: either('expiresAt', '>') })
          .whereRef('excluded.dueAt', '<>', 'deliveries.dueAt'),
      )
      .execute();
}

/** Writes deliveries with their cause, so neither exists without the other. With no mail set, it does nothing. */
export async function queueMail<Payload>(
  tx: Tx,
  { kind, priority: usual }: MailKind<Payload>,
  deliveries: NewDelivery<Payload>[],
): Promise<void> {
  if (!tx.services.outbox.transport) return;
  const rows = deliveries.map(
    ({ payload, userId = null, dueAt = tx.now, turn = 0, priority = usual, mergeKey }): DeliveryRow => ({
      id: newId(tx.now),
      userId,
      kind,
      payload: JSON.stringify(payload),
      mergeKey: mergeKey === undefined ? null : `${kind} ${mergeKey}`,
      priority: PRIORITIES.indexOf(priority),
      turn,
      state: 'waiting',
      dueAt,
      expiresAt: dueAt + LONGEST_WAIT,
      isLeased: 0,
      tries: 0,
      triedAt: null,
      error: null,
    }),
  );
  await insertDeliveries(tx, rows);
  if (rows.some(({ dueAt }) => dueAt <= tx.now)) afterCommit(tx, ({ services }) => services.outbox.sendDue());
}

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
