import { links, MINUTE, type Interval, type NotificationKind } from '@estate/contract';
import type { EstateContext, EstateTx } from '../../platform/context';
import { emitInboxChange, notify } from '../../shared/notifications/notify';
import { storeText } from '../../shared/people/stored-text';
import { lendersOf, offerRow } from './offer-rows';
import { spotRow } from './spot-reads';
import type { LoanRow, RequestRow, SpotRow } from './tables';

type ParkingKind = Extract<NotificationKind, `parking_${string}`>;

interface ParkingNotice {
  kind: ParkingKind;
  /** The spot, offer, request or loan that it is about. */
  id: string;
  link: string;
  actorId: string | null;
  /** The spot's name, or the note of a request that is open to all. */
  preview: string;
  window?: Interval;
  /** Tells apart notices of one kind about one item, where more than one may be due. */
  occasion?: string | number;
}

export function sourceOf(id: string, kind: ParkingKind, occasion: string | number = ''): string {
  return `${id} ${kind} ${occasion}`;
}

export function notifyParking(
  tx: EstateTx,
  userIds: string[],
  { id, occasion, preview, ...notice }: ParkingNotice,
): Promise<void> {
  return notify(tx, userIds, {
    ...notice,
    itemId: id,
    sourceId: sourceOf(id, notice.kind, occasion),
    preview: storeText({ text: preview, mentions: [] }),
  });
}

export function askingKind({ extendsLoanId, weeklyDays }: RequestRow): ParkingKind {
  if (extendsLoanId) return 'parking_more_time';
  return weeklyDays === null ? 'parking_asked' : 'parking_asked_weekly';
}

export function spotName({ label, garage }: SpotRow): string {
  return garage ? `${label} (${garage})` : label;
}

export async function nameOfSpot(ctx: EstateContext, spotId: string): Promise<string> {
  return spotName(await spotRow(ctx, spotId));
}

/** Who hears each kind of news of a loan. Whoever acted never does. */
const LOAN_AUDIENCES = {
  parking_accepted: 'borrower',
  parking_accepted_weekly: 'borrower',
  parking_more_time_granted: 'borrower',
  parking_shortened: 'borrower',
  parking_starts_soon: 'borrower',
  parking_ends_soon: 'borrower',
  parking_booked: 'lenders',
  parking_booked_weekly: 'lenders',
  parking_more_time_booked: 'lenders',
  parking_ended_early: 'lenders',
  parking_occupied: 'lenders',
  parking_thanks: 'lenders',
  parking_cancelled: 'both',
  parking_weeks_cancelled: 'both',
} as const satisfies Partial<Record<ParkingKind, string>>;

/** Blocks do not silence a loan that exists. `exceptId` is someone who knows already. */
export async function notifyOfLoan(
  tx: EstateTx,
  loan: LoanRow,
  kind: keyof typeof LOAN_AUDIENCES,
  actorId: string | null,
  exceptId?: string,
): Promise<void> {
  const { spotId } = await offerRow(tx, loan.offerId);
  const audience = LOAN_AUDIENCES[kind];
  const userIds = [
    ...(audience === 'lenders' ? [] : [loan.borrowerId]),
    ...(audience === 'borrower' ? [] : await lendersOf(tx, { spotId, ownerId: loan.ownerId })),
  ].filter((userId) => userId !== exceptId);
  await notifyParking(tx, userIds, {
    kind,
    id: loan.id,
    link: links.loan(loan.id),
    actorId,
    preview: await nameOfSpot(tx, spotId),
    window: loan,
    occasion: kind === 'parking_shortened' ? `${loan.from} ${loan.to}` : loan.to,
  });
}

const OCCUPIED_AGAIN_AFTER = 15 * MINUTE;

/** A later report takes the place of an earlier one, and alerts the owners again. */
export async function notifyOfOccupiedSpot(tx: EstateTx, loan: LoanRow): Promise<void> {
  await tx.db
    .deleteFrom('notifications')
    .where((eb) => eb.and({ itemId: loan.id, kind: 'parking_occupied' }))
    .where('createdAt', '<=', tx.now - OCCUPIED_AGAIN_AFTER)
    .execute();
  await notifyOfLoan(tx, loan, 'parking_occupied', loan.borrowerId);
}

/** Unread news of a new standing loan names its first week. If that is cancelled, it passes to the next. */
export async function passNewsToNextWeek(tx: EstateTx, cancelled: LoanRow, nextId: string): Promise<void> {
  const next = tx.db.selectFrom('loans').select(['from', 'to']).where('id', '=', nextId);
  const moved = await tx.db
    .updateTable('notifications')
    .set({ itemId: nextId, link: links.loan(nextId), ...(await next.executeTakeFirstOrThrow()) })
    .where('itemId', '=', cancelled.id)
    .where('kind', 'in', ['parking_accepted_weekly', 'parking_booked_weekly'])
    .where('read', '=', 0)
    .returning('userId')
    .execute();
  emitInboxChange(tx, moved);
}
