/**
 * How much mail may go. An ordinary mailbox is blocked for a day once it has sent too many, so each mail that may
 * have left is counted for 24 hours. Lesser mail stops early, which keeps the rest for what cannot wait.
 */
import { DAY, HOUR, MINUTE } from '@estate/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Context, Tx } from '../context';
import { writeMeta } from '../database/migrate';
import type { Db, Tables } from '../database/tables';
import { newId } from '../ids';
import type { MailSettings } from '../settings';

/** Whose share of the day a mail counts against, and which of their shares. */
export interface Charge {
  share: string;
  recipientId: string;
  senderId: string | null;
}

declare module '../database/tables' {
  interface Tables {
    spentMails: { id: string; spentAt: number } & { [Column in keyof Charge]: Charge[Column] | null };
  }
}

/** Most urgent first. Each goes only while less than these parts of the day's and the minute's mail are used. */
const CEILINGS = {
  code: { ofDay: 1, ofMinute: Infinity },
  newcomerCode: { ofDay: 0.9, ofMinute: Infinity },
  urgent: { ofDay: 0.95, ofMinute: 1 },
  prompt: { ofDay: 0.85, ofMinute: 1 },
  announcement: { ofDay: 0.8, ofMinute: 2 / 3 },
  usual: { ofDay: 0.8, ofMinute: 1 },
  announcementToRegular: { ofDay: 0.8, ofMinute: 2 / 3 },
  daily: { ofDay: 0.8, ofMinute: 2 / 3 },
  weekly: { ofDay: 0.5, ofMinute: 2 / 3 },
} as const;

export type Priority = keyof typeof CEILINGS;

/** A delivery stores its priority's place in this list, so a change of order needs a migration. */
export const PRIORITIES = Object.keys(CEILINGS) as Priority[];

export function selectSpent(db: Db, now: number): SelectQueryBuilder<Tables, 'spentMails', object> {
  // The upper bound keeps a clock that was once set far ahead from blocking all mail.
  return db
    .selectFrom('spentMails')
    .where('spentAt', '>', now - DAY)
    .where('spentAt', '<', now + HOUR);
}

/** How many mails have gone in the last 24 hours. */
export async function countSpent(db: Db, now: number): Promise<number> {
  const spent = selectSpent(db, now).select(({ fn }) => fn.countAll<number>().as('count'));
  return (await spent.executeTakeFirstOrThrow()).count;
}

/** How many more of this priority may go now. The demo's own mailbox has no limit. */
export function roomFor(priority: Priority, spent: number, mail: MailSettings | undefined): number {
  return mail ? Math.max(0, Math.floor(mail.perDay * CEILINGS[priority].ofDay) - spent) : Infinity;
}

/** How many of this priority may go in a minute. */
export function paceFor(priority: Priority, mail: MailSettings | undefined): number {
  return (mail?.perMinute ?? Infinity) * CEILINGS[priority].ofMinute;
}

/** The priorities for which both the day and the minute have room. */
export async function allowedPriorities({ db, now, services }: Context): Promise<Priority[]> {
  const { mail } = services.settings;
  const spent = await countSpent(db, now);
  const { tries } = await db
    .selectFrom('deliveries')
    .select(({ fn }) => fn.countAll<number>().as('tries'))
    .where('triedAt', '>', now - MINUTE)
    .where('triedAt', '<', now + MINUTE)
    .executeTakeFirstOrThrow();
  return PRIORITIES.filter(
    (priority) => roomFor(priority, spent, mail) > 0 && tries < paceFor(priority, mail),
  );
}

/** Processes take turns behind this row, so that two cannot both take the last mail, or write to one person. */
export const lockOutbox = ({ db }: Pick<Tx, 'db'>): Promise<void> => writeMeta(db, 'mailLock', '');

/** Counts a mail before it is sent, and returns the id for a refund. Undefined where the day has no room. */
export function spend(tx: Tx, priority: Priority, charge?: Charge): Promise<string | undefined> {
  return spendIn(tx.db, tx.now, tx.services.settings.mail, priority, charge);
}

/** The same for a command, which has no context. `db` must be a transaction. */
export async function spendIn(
  db: Db,
  now: number,
  mail: MailSettings | undefined,
  priority: Priority,
  charge?: Charge,
): Promise<string | undefined> {
  await lockOutbox({ db });
  if (roomFor(priority, await countSpent(db, now), mail) === 0) return undefined;
  const id = newId(now);
  await db
    .insertInto('spentMails')
    .values({ id, spentAt: now, ...charge })
    .execute();
  return id;
}

export async function refund({ db }: { db: Db }, id: string): Promise<void> {
  await db.deleteFrom('spentMails').where('id', '=', id).execute();
}

export async function sweepSpentMails({ db, now }: Context): Promise<void> {
  await db.deleteFrom('spentMails').where('id', 'not in', selectSpent(db, now).select('id')).execute();
}

/** The mails stay counted, so that deleting an account frees nothing. */
export async function eraseCharges({ db }: Tx, userId: string): Promise<void> {
  for (const column of ['recipientId', 'senderId'] as const)
    await db.updateTable('spentMails').set(column, null).where(column, '=', userId).execute();
}
