// An owner answers a request that is open to all: free of charge at once, or with a price that needs the borrower's yes.
import {
  links,
  type Loan,
  type ParkingRequest,
  type parkingRequestApi,
  type Received,
  type SpotDetails,
} from '@estate/contract';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { requireOwner } from '../../platform/access/sessions';
import type { MemberContext } from '../../platform/context';
import { createOnce } from '../../platform/create-once';
import type { Tables } from '../../platform/database/tables';
import { found, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { retractNotices } from '../../shared/notifications/notify';
import { calendarsOfSpot } from './calendar';
import { fitOf, isFit } from './fit';
import { fulfil, requireFulfillable } from './loan-create';
import { getLoan } from './loan-reads';
import { nameOfSpot, notifyParking, sourceOf, spotName } from './notices';
import { insertOffer } from './offer-create';
import { getRequest, requestRow } from './request-reads';
import { claimSpot } from './spot-changes';
import type { OfferRow, RequestRow, SpotRow } from './tables';
import { fromNow } from './time';
import { actOnParking, type MemberParkingTx, type ParkingTx } from './transaction';

async function answerWith(
  tx: MemberParkingTx,
  input: { id: string; spotLabel: string; spot: SpotDetails },
): Promise<{ request: RequestRow; spot: SpotRow }> {
  const request = await requestRow(tx, input.id);
  if (request.offerId) throw new Refusal('not_found');
  const spot = await claimSpot(tx, input.spotLabel, input.spot);
  await requireFulfillable(tx, { spotId: spot.id, ownerId: tx.userId }, request);
  return { request, spot };
}

function offerForOneLoan(
  tx: ParkingTx,
  request: RequestRow,
  terms: Pick<OfferRow, 'spotId' | 'ownerId' | 'pricePerDayMinor'>,
): Promise<OfferRow> {
  return insertOffer(tx, { ...terms, ...fromNow(tx, request), id: newId(tx.now), forOneLoan: true });
}

/** Uses a free offer of the spot that covers the request, a shared one for choice, or else makes one for this loan. */
export async function lendMySpot(
  ctx: MemberContext,
  input: Received<typeof parkingRequestApi.lend>,
): Promise<Loan> {
  const loanId = await actOnParking(ctx, (outer) =>
    createOnce(outer, 'loan', input.clientId, async (tx, id) => {
      const { request, spot } = await answerWith(tx, input);
      const wanted = fromNow(tx, request);
      const [covering] = (await calendarsOfSpot(tx, spot.id, wanted))
        .filter((calendar) => {
          const fit = fitOf(calendar, wanted);
          return isFit(fit) && fit.pricePerDayMinor === null;
        })
        .map(({ offer }) => offer)
        .sort((a, b) => b.shared - a.shared);
      const offer =
        covering ??
        (await offerForOneLoan(tx, request, { spotId: spot.id, ownerId: tx.userId, pricePerDayMinor: null }));
      await fulfil(tx, offer, request, id);
    }),
  );
  return getLoan(ctx, loanId);
}

type ProposalFilter = (eb: ExpressionBuilder<Tables, 'proposals'>) => Expression<SqlBool>;

export async function dropProposals(tx: ParkingTx, fits: ProposalFilter): Promise<void> {
  for (const { id, requestId, ownerId } of await tx.db
    .deleteFrom('proposals')
    .where(fits)
    .returningAll()
    .execute()) {
    await retractNotices(tx, 'sourceId', sourceOf(requestId, 'parking_proposed', id));
    tx.changes.addPeople([ownerId, (await requestRow(tx, requestId)).requesterId]);
  }
}

/** A new price is a new proposal, so a yes to the old one cannot buy it. */
export async function propose(
  ctx: MemberContext,
  input: Received<typeof parkingRequestApi.propose>,
): Promise<ParkingRequest> {
  const { id: requestId, pricePerDayMinor } = input;
  await actOnParking(ctx, async (tx) => {
    const { request, spot } = await answerWith(tx, input);
    const terms = { requestId, ownerId: tx.userId, spotId: spot.id, pricePerDayMinor };
    if (
      await tx.db
        .selectFrom('proposals')
        .select('id')
        .where((eb) => eb.and(terms))
        .executeTakeFirst()
    )
      return;
    const lent = tx.db
      .selectFrom('loans')
      .select('id')
      .where('spotId', '=', spot.id)
      .where('cancelled', '=', 0);
    if (
      await lent.where('to', '>', fromNow(tx, request).from).where('from', '<', request.to).executeTakeFirst()
    )
      throw new Refusal('already_taken');

    await dropProposals(tx, (eb) => eb.and({ requestId, ownerId: tx.userId }));
    await retractNotices(tx, 'sourceId', sourceOf(requestId, 'parking_price_declined', tx.userId));
    const id = newId(tx.now);
    await tx.db
      .insertInto('proposals')
      .values({ ...terms, id })
      .execute();
    tx.changes.addPeople([tx.userId, request.requesterId]);
    const notice = {
      kind: 'parking_proposed',
      id: requestId,
      occasion: id,
      link: links.parkingRequest(requestId),
    } as const;
    await notifyParking(tx, [request.requesterId], {
      ...notice,
      actorId: tx.userId,
      preview: spotName(spot),
      window: request,
    });
  });
  return getRequest(ctx, requestId);
}

async function ownProposal(
  tx: MemberParkingTx,
  id: string,
): Promise<Tables['proposals'] & { request: RequestRow }> {
  const proposal = found(
    await tx.db.selectFrom('proposals').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  const request = await requestRow(tx, proposal.requestId);
  if (![proposal.ownerId, request.requesterId].includes(tx.userId)) throw new Refusal('not_found');
  return { ...proposal, request };
}

export async function acceptProposal(ctx: MemberContext, id: string): Promise<Loan> {
  const loanId = await actOnParking(ctx, async (tx) => {
    const { request, spotId, ownerId, pricePerDayMinor } = await ownProposal(tx, id);
    requireOwner(tx, request.requesterId);
    await requireFulfillable(tx, { spotId, ownerId }, request);
    return fulfil(tx, await offerForOneLoan(tx, request, { spotId, ownerId, pricePerDayMinor }), {
      ...request,
      pricePerDayMinor,
    });
  });
  return getLoan(ctx, loanId);
}

export function dropProposal(ctx: MemberContext, id: string): Promise<void> {
  return actOnParking(ctx, async (tx) => {
    const { request, ownerId, spotId } = await ownProposal(tx, id);
    await dropProposals(tx, (eb) => eb('id', '=', id));
    if (ownerId === tx.userId) return;
    await notifyParking(tx, [ownerId], {
      kind: 'parking_price_declined',
      id: request.id,
      occasion: ownerId,
      link: links.parkingRequest(request.id),
      actorId: tx.userId,
      preview: await nameOfSpot(tx, spotId),
      window: request,
    });
  });
}
