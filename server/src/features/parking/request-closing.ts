import { links } from '@estate/contract';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { MemberContext } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { Refusal } from '../../platform/errors';
import { markNoticesRead, retractNotices } from '../../shared/notifications/notify';
import { noteConsequence } from './consequences';
import { nameOfSpot, notifyParking, sourceOf } from './notices';
import { lendersOf, offerRow } from './offer-rows';
import { visibleRequest } from './request-reads';
import type { RequestRow } from './tables';
import { actOnParking, type ParkingTx } from './transaction';

type Filter = (eb: ExpressionBuilder<Tables, 'parkingRequests'>) => Expression<SqlBool>;

/** Has the screens of those who can see this request refresh. */
export async function noteRequest(tx: ParkingTx, { requesterId, offerId }: RequestRow): Promise<void> {
  tx.changes.addPeople([requesterId, ...(offerId ? await lendersOf(tx, await offerRow(tx, offerId)) : [])]);
  if (!offerId) tx.changes.openRequests = true;
}

/** Closes the open requests that fit. An owner keeps the notice of one that was answered, as read, and loses any other. */
export async function closeRequests(
  tx: ParkingTx,
  status: Exclude<RequestRow['status'], 'open'>,
  fits: Filter,
  loanId: string | null = null,
): Promise<RequestRow[]> {
  const closed = await tx.db
    .updateTable('parkingRequests')
    .set({ status, loanId, nextWaveAt: null })
    .where('estateId', '=', tx.estate.id)
    .where('status', '=', 'open')
    .where('to', '>', tx.now)
    .where(fits)
    .returningAll()
    .execute();
  for (const request of closed) {
    const { id, offerId } = request;
    if (offerId && status !== 'withdrawn') {
      await retractNotices(tx, 'sourceId', sourceOf(id, 'parking_gone'));
      await markNoticesRead(tx, 'itemId', id);
    } else await retractNotices(tx, 'itemId', id);
    if (!offerId) await tx.db.deleteFrom('proposals').where('requestId', '=', id).execute();
    await noteRequest(tx, request);
  }
  return closed;
}

/** Declines requests that are aimed at an offer, and tells their authors. */
export async function declineRequests(tx: ParkingTx, actorId: string, fits: Filter): Promise<void> {
  for (const request of await closeRequests(tx, 'declined', fits)) {
    const { id, requesterId, offerId, extendsLoanId } = request;
    noteConsequence(tx, 'request_declined', request, requesterId);
    await notifyParking(tx, [requesterId], {
      kind: extendsLoanId ? 'parking_more_time_declined' : 'parking_declined',
      id,
      link: extendsLoanId ? links.loan(extendsLoanId) : links.parkingRequest(id),
      actorId,
      preview: await nameOfSpot(tx, (await offerRow(tx, offerId as string)).spotId),
      window: request,
    });
  }
}

export function requireOpen({ now }: ParkingTx, { status, to }: RequestRow): void {
  if (status !== 'open' || to <= now) throw new Refusal('request_closed');
}

export function withdrawRequest(ctx: MemberContext, id: string): Promise<void> {
  return actOnParking(ctx, async (tx) => {
    const request = await visibleRequest(tx, id);
    const mayModerate = tx.role === 'admin' && !request.offerId;
    if (request.requesterId !== tx.userId && !mayModerate) throw new Refusal('not_yours');
    requireOpen(tx, request);
    await closeRequests(tx, 'withdrawn', (eb) => eb('id', '=', id));
    if (request.requesterId === tx.userId) return;
    await notifyParking(tx, [request.requesterId], {
      kind: 'parking_request_removed',
      id,
      link: links.parkingRequest(id),
      actorId: tx.userId,
      preview: '',
      window: request,
    });
  });
}

export function declineRequest(ctx: MemberContext, id: string): Promise<void> {
  return actOnParking(ctx, async (tx) => {
    const request = await visibleRequest(tx, id);
    if (!request.offerId || request.requesterId === tx.userId) throw new Refusal('not_yours');
    requireOpen(tx, request);
    await declineRequests(tx, tx.userId, (eb) => eb('id', '=', id));
  });
}
