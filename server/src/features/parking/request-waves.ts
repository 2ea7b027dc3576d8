/**
 * A request that is open to all reaches the owners of registered spots a few at a time, the likeliest first,
 * until it is met. The nearer its start, the sooner the next wave follows.
 */
import { DAY, HOUR, limits, links, MINUTE } from '@estate/contract';
import { newId } from '../../platform/ids';
import { enqueue, type Job } from '../../platform/jobs';
import { blockedEitherWay } from '../../shared/people/blocks';
import { calendarsDuring } from './calendar';
import { fitOf, isFit } from './fit';
import { notifyParking } from './notices';
import { requestRow } from './request-reads';
import { selectOwnedSpots } from './spot-reads';
import type { RequestRow } from './tables';
import { fromNow } from './time';
import { changeParking, type ParkingTx } from './transaction';

const WAVES_BEFORE_THE_START = 8;
const SHORTEST_PAUSE = 3 * MINUTE;
const LONGEST_PAUSE = 6 * HOUR;

/** One row for each spot that is not lent then and each of its owners who may be asked now. */
function findCandidates({ db, estate, now }: ParkingTx, request: RequestRow) {
  const asks = db.selectFrom('askedOwners');
  const lentThen = db
    .selectFrom('loans')
    .select('loans.id')
    .where('cancelled', '=', 0)
    .where('loans.to', '>', Math.max(now, request.from))
    .where('loans.from', '<', request.to);
  return db
    .selectFrom('spots')
    .innerJoin('spotOwners', 'spotId', 'spots.id')
    .select(['spotId', 'userId'])
    .select((eb) => [
      eb
        .selectFrom('askedOwners as asked')
        .select(({ fn }) => fn.max('askedAt').as('at'))
        .whereRef('asked.userId', '=', 'spotOwners.userId')
        .as('lastAskedAt'),
      eb
        .selectFrom('askedOwners as asked')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('asked.userId', '=', 'spotOwners.userId')
        .where('askedAt', '>', now - DAY)
        .as('askedToday'),
      eb
        .exists(
          eb
            .selectFrom('loans')
            .select('loans.id')
            .whereRef('loans.ownerId', '=', 'spotOwners.userId')
            .where('cancelled', '=', 0),
        )
        .as('hasLent'),
    ])
    .where('estateId', '=', estate.id)
    .where('spotId', 'not in', selectOwnedSpots(db, request.requesterId))
    .where('spotId', 'not in', selectOwnedSpots(db, request.backedOutId ?? ''))
    .where('userId', 'not in', db.selectFrom('unaskedOwners').select('userId'))
    .where('userId', 'not in', asks.select('userId').where('requestId', '=', request.id))
    .where((eb) => eb.not(eb.exists(lentThen.where('loans.spotId', '=', eb.ref('spots.id')))))
    .execute();
}

/** Those with an offer that fits, then those who have lent before, then the asker's building, then whoever has had the longest rest. */
async function likeliestOwners(tx: ParkingTx, request: RequestRow): Promise<string[]> {
  const blocked = await blockedEitherWay(tx, request.requesterId);
  const candidates = (await findCandidates(tx, request)).filter(
    ({ userId, askedToday }) => !blocked.has(userId) && (askedToday ?? 0) < limits.asksPerDay,
  );
  if (candidates.length === 0) return [];

  const wanted = fromNow(tx, request);
  const fitting = new Set(
    (await calendarsDuring(tx, wanted))
      .filter((calendar) => isFit(fitOf(calendar, wanted)))
      .map(({ offer }) => offer.spotId),
  );
  const buildingOf = (userId: string): unknown => tx.estate.standings.get(userId)?.buildingId;
  const likelihood = ({ spotId, userId, hasLent }: (typeof candidates)[number]): number =>
    4 * Number(fitting.has(spotId)) +
    2 * Number(hasLent) +
    Number(buildingOf(userId) === buildingOf(request.requesterId));
  candidates.sort((a, b) => likelihood(b) - likelihood(a) || (a.lastAskedAt ?? 0) - (b.lastAskedAt ?? 0));
  return [...new Set(candidates.map(({ userId }) => userId))];
}

export async function askNextOwners(tx: ParkingTx, request: RequestRow): Promise<void> {
  const { id, requesterId, note } = request;
  const owners = await likeliestOwners(tx, request);
  const wave = owners.slice(0, limits.ownersPerWave);
  if (wave.length > 0) {
    await tx.db
      .insertInto('askedOwners')
      .values(wave.map((userId) => ({ id: newId(tx.now), requestId: id, userId, askedAt: tx.now })))
      .execute();
    await notifyParking(tx, wave, {
      kind: 'parking_request_fits',
      id,
      link: links.parkingRequest(id),
      actorId: requesterId,
      preview: note,
      window: request,
    });
    tx.changes.addPeople([requesterId]);
  }

  // With no one left it still looks again, since spots are registered and the day's limits pass.
  const shortest = owners.length > wave.length ? SHORTEST_PAUSE : HOUR;
  const pause = Math.min(
    LONGEST_PAUSE,
    Math.max(shortest, Math.round((request.from - tx.now) / WAVES_BEFORE_THE_START)),
  );
  const nextWaveAt = tx.now + pause;
  await tx.db
    .updateTable('parkingRequests')
    .set({ reached: request.reached + wave.length, nextWaveAt })
    .where('id', '=', id)
    .execute();
  if (nextWaveAt < request.to)
    await enqueue(tx, askMoreOwners, { requestId: id, at: nextWaveAt }, nextWaveAt);
}

export const askMoreOwners: Job<{ requestId: string; at: number }> = {
  kind: 'ask-more-owners',
  run: (ctx, { requestId, at }) =>
    changeParking(ctx, async (tx) => {
      const request = await requestRow(tx, requestId);
      if (request.nextWaveAt === at && request.to > tx.now) await askNextOwners(tx, request);
    }),
};

/** Opens a request to all again after its loan has fallen through, and asks the owners afresh. */
export async function reopenRequest(
  tx: ParkingTx,
  { id }: RequestRow,
  backedOutId: string | null,
): Promise<void> {
  await tx.db.updateTable('askedOwners').set({ requestId: null }).where('requestId', '=', id).execute();
  const request = await tx.db
    .updateTable('parkingRequests')
    .set({ status: 'open', loanId: null, reached: 0, backedOutId })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  tx.changes.openRequests = true;
  await askNextOwners(tx, request);
}
