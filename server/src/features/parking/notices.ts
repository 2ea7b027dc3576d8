import { DAY, links, LOAN_REMINDERS, type NotificationKind, type Interval } from '@estate/contract';
import type { EstateContext, EstateTx } from '../../platform/context';
import { enqueue, type Job } from '../../platform/jobs';
import { notify } from '../../shared/notifications/notify';
import { storeText } from '../../shared/people/stored-text';
import { findOffer, offerRow, spotRow } from './rows';
import type { LoanRow, OfferRow } from './tables';

type ParkingKind = Extract<NotificationKind, `parking_${string}`>;

const LINK_TO = {
  offer: links.offer,
  request: links.parkingRequest,
  loan: links.loan,
  spot: () => links.myParking,
};

interface ParkingNotice {
  kind: ParkingKind;
  about: keyof typeof LINK_TO;
  id: string;
  actorId: string | null;
  /** The spot's label, or the note of a request that is open to all. */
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
  { kind, about, id, actorId, preview, window, occasion }: ParkingNotice,
): Promise<void> {
  return notify(tx, userIds, {
    kind,
    actorId,
    window,
    itemId: id,
    sourceId: sourceOf(id, kind, occasion),
    link: LINK_TO[about](id),
    preview: storeText({ text: preview, mentions: [] }),
  });
}

export async function labelOf(ctx: EstateContext, { spotId }: { spotId: string }): Promise<string> {
  return (await spotRow(ctx, spotId)).label;
}

/** Tells whichever of the loan's two people did not act. Blocks do not silence a loan that exists. */
export async function notifyOfLoan(
  tx: EstateTx,
  loan: LoanRow,
  kind: ParkingKind,
  actorId: string | null,
): Promise<void> {
  const preview = await labelOf(tx, await offerRow(tx, loan.offerId));
  const to =
    kind === 'parking_starts_soon' || kind === 'parking_ends_soon'
      ? [loan.borrowerId]
      : [loan.ownerId, loan.borrowerId];
  await notifyParking(tx, to, {
    kind,
    about: 'loan',
    id: loan.id,
    actorId,
    preview,
    window: loan,
    occasion: loan.to,
  });
}

/** Says nothing if the loan was cancelled or moved since, or if the moment passed while the server was down. */
export const remindOfLoan: Job<{ loanId: string; edge: 'from' | 'to'; at: number }> = {
  kind: 'remind-of-loan',
  async run(tx, { loanId, edge, at }) {
    const loan = await tx.db
      .selectFrom('loans')
      .selectAll()
      .where('id', '=', loanId)
      .executeTakeFirstOrThrow();
    if (!loan.cancelled && loan[edge] === at && at > tx.now)
      await notifyOfLoan(tx, loan, LOAN_REMINDERS[edge].kind, null);
  },
};

export async function scheduleReminder(tx: EstateTx, loan: LoanRow, edge: 'from' | 'to'): Promise<void> {
  const runAt = loan[edge] - LOAN_REMINDERS[edge].ahead;
  if (runAt > tx.now) await enqueue(tx, remindOfLoan, { loanId: loan.id, edge, at: loan[edge] }, runAt);
}

const WEEKLY_REMINDER_AHEAD = 3 * DAY;

export const remindOfWeeklyEnd: Job<{ offerId: string; at: number }> = {
  kind: 'remind-of-weekly-end',
  async run(tx, { offerId, at }) {
    const offer = await findOffer(tx, offerId);
    if (!offer || offer.withdrawn || offer.to !== at) return;
    const notice = { kind: 'parking_weekly_ending', about: 'offer', id: offerId, actorId: null } as const;
    await notifyParking(tx, [offer.ownerId], { ...notice, preview: await labelOf(tx, offer) });
  },
};

export async function scheduleWeeklyReminder(tx: EstateTx, offer: OfferRow): Promise<void> {
  const runAt = offer.to - WEEKLY_REMINDER_AHEAD;
  if (runAt > tx.now) await enqueue(tx, remindOfWeeklyEnd, { offerId: offer.id, at: offer.to }, runAt);
}
