/**
 * One try of one delivery.
 *
 * A process leases the row by moving its due time, sends outside any transaction, and records the result. So two
 * processes send it once, and one that is killed leaves it to be tried again when the lease ends.
 */
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { HOUR, MINUTE } from '@estate/contract';
import { sql } from 'kysely';
import { newContext, transact, type Context } from '../context';
import { allowedPriorities, PRIORITIES, refund, spend } from './allowance';
import { EXPIRED, insertDeliveries, type ComposedMail, type DeliveryRow, type MailKind } from './deliveries';
import { recordMailState } from './health';
import { MailFailure, type MailTransport } from './transport';

const LEASE = 3 * MINUTE;
const FIRST_PAUSE = 15_000;
const PAUSE_FOR_ROOM = 5 * MINUTE;

function kindOf({ services }: Context, { kind }: DeliveryRow): MailKind<never> {
  const mailKind = services.features.flatMap(({ mails }) => mails ?? []).find((each) => each.kind === kind);
  if (!mailKind) throw new Error(`No feature writes mails of kind ${kind}`);
  return mailKind;
}

const compose = (ctx: Context, row: DeliveryRow): Promise<ComposedMail | null> =>
  kindOf(ctx, row).compose(ctx, JSON.parse(row.payload) as never);

const updateRow = ({ db }: Context, { id }: DeliveryRow) => db.updateTable('deliveries').where('id', '=', id);
const deleteRow = ({ db }: Context, { id }: DeliveryRow) => db.deleteFrom('deliveries').where('id', '=', id);

const failed = (now: number, error: string) =>
  ({ state: 'failed', payload: '', mergeKey: null, triedAt: now, error }) as const;

/** False where the row has changed since it was read. Its key is freed, so that later news gets a delivery of its own. */
export async function lease(ctx: Context, row: DeliveryRow): Promise<boolean> {
  const { tries, dueAt, expiresAt } = row;
  const leased = await updateRow(ctx, row)
    .set({ dueAt: ctx.now + LEASE, tries: tries + 1, triedAt: ctx.now, mergeKey: null })
    .where((eb) => eb.and({ tries, dueAt, expiresAt, state: 'waiting' }))
    .executeTakeFirst();
  return leased.numUpdatedRows > 0;
}

/** Undoes the lease, so that the row can merge with later news again. */
function postpone(ctx: Context, row: DeliveryRow, dueAt: number): Promise<void> {
  return transact(ctx, async (tx) => {
    const { numDeletedRows } = await deleteRow(tx, row).executeTakeFirst();
    if (numDeletedRows > 0) await insertDeliveries(tx, [{ ...row, dueAt }]);
  });
}

async function send(ctx: Context, transport: MailTransport, row: DeliveryRow): Promise<unknown> {
  const mail = await compose(ctx, row);
  if (!mail) return deleteRow(ctx, row).execute();
  if (row.expiresAt <= ctx.now) return updateRow(ctx, row).set(failed(ctx.now, EXPIRED)).execute();
  if (mail.notBefore !== undefined && mail.notBefore > ctx.now) return postpone(ctx, row, mail.notBefore);

  const priority = mail.priority ?? kindOf(ctx, row).priority;
  const spentId = await transact(ctx, (tx) => spend(tx, priority, mail.charge));
  if (!spentId) return postpone(ctx, row, ctx.now + PAUSE_FOR_ROOM);
  await transport.send(mail, row.id).catch(async (error: unknown) => {
    if (error instanceof MailFailure && !error.mayHaveArrived) await refund(ctx, spentId);
    throw error;
  });
  return transact(ctx, async (tx) => {
    await updateRow(tx, row).set({ state: 'sent', payload: '', error: null }).execute();
    await mail.onSent?.(tx);
    await recordMailState(tx.db, 'fine');
  });
}

async function recordFailure(ctx: Context, row: DeliveryRow, err: unknown): Promise<void> {
  const { log, clock } = ctx.services;
  const failure = err instanceof MailFailure ? err : undefined;
  log[failure ? 'warn' : 'error']({ kind: row.kind, err }, 'mail not sent');
  const [now, error] = [clock.now(), failure?.message ?? 'EINTERNAL'];
  const again = { dueAt: now + Math.min(HOUR, FIRST_PAUSE * 3 ** row.tries), error };
  const givenUp = row.expiresAt <= now && failed(now, EXPIRED);
  await updateRow(ctx, row)
    .set(failure?.fault === 'refused' ? failed(now, error) : givenUp || again)
    .execute();
  if (failure?.fault === 'server') await recordMailState(ctx.db, 'failing');
}

/** For a row that has been leased. */
export async function tryToSend(ctx: Context, transport: MailTransport, row: DeliveryRow): Promise<void> {
  await send(ctx, transport, row).catch((err: unknown) => recordFailure(ctx, row, err));
}

/** Ends the deliveries that the allowance holds back, once they have nothing left to say or have waited too long. */
export async function reviewHeldMail(ctx: Context): Promise<void> {
  const allowed = await allowedPriorities(ctx);
  const held = PRIORITIES.flatMap((priority, place) => (allowed.includes(priority) ? [] : [place]));
  if (held.length === 0) return;
  const rows = await ctx.db
    .selectFrom('deliveries')
    .selectAll()
    .where('state', '=', sql.lit('waiting'))
    .where('priority', 'in', held)
    .where('dueAt', '<', ctx.now - PAUSE_FOR_ROOM)
    .execute();
  for (const row of rows) {
    // A lease or later news changes one of these, and then the row is left alone.
    const { tries, expiresAt } = row;
    if (!(await compose(newContext(ctx.services), row)))
      await deleteRow(ctx, row)
        .where((eb) => eb.and({ tries, expiresAt }))
        .execute();
    else if (expiresAt <= ctx.now)
      await updateRow(ctx, row)
        .set(failed(ctx.now, EXPIRED))
        .where((eb) => eb.and({ tries, expiresAt }))
        .execute();
    await yieldToRequests();
  }
}
