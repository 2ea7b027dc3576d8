/**
 * Every change to an estate's parking runs here, with the estate locked. So they take turns with each other and
 * with departures, and whatever one reads stays true until it commits. That is what keeps a spot from being lent
 * twice, a car from getting two spots, and a loan from outliving a member.
 */
import type { Consequence, EndpointPath, Interval } from '@estate/contract';
import { isActiveMember, lockEstate } from '../../platform/access/directory';
import { transact, type EstateContext, type EstateTx, type MemberContext } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { requireAgreement } from '../../platform/preconditions';
import { emitChangeToEstate, emitToUsers } from '../../platform/realtime/realtime';
import { adminIdsOf } from '../memberships/changes';
import { reviseSpotNews } from './spot-news';
import { emitSummaries } from './summary';
import { SHORTEST_LOAN } from './time';

/** What a transaction has changed. Each person is told once, at its end, and only of what concerns them. */
class Changes {
  /** Their own spots, requests or loans have changed. */
  readonly people = new Set<string>();
  /** The time that is offered or lent has changed, by spot. */
  readonly times = new Map<string, Interval[]>();
  /** A request that is open to all has changed. */
  openRequests = false;
  readonly consequences: Consequence[] = [];

  addPeople(userIds: string[]): void {
    for (const userId of userIds) this.people.add(userId);
  }

  addTime(spotId: string, time: Interval): void {
    this.times.set(spotId, [...(this.times.get(spotId) ?? []), time]);
  }
}

export type ParkingTx = EstateTx & { changes: Changes };
export type MemberParkingTx = MemberContext & ParkingTx;

const OFFER_PATHS: EndpointPath[] = [
  '/parking/offers',
  '/parking/offers/:id',
  '/parking/offers/:id/weeks',
  '/parking/lender',
];
const REQUEST_PATHS: EndpointPath[] = ['/parking/requests', '/parking/requests/:id'];

async function emitChanges(tx: ParkingTx): Promise<void> {
  const { people, times, openRequests } = tx.changes;
  emitToUsers(tx, [...people], 'changed', { topic: 'parking' });
  // The admins' list of claims shows every spot, and whose it is.
  if (people.size > 0)
    emitToUsers(tx, await adminIdsOf(tx, tx.estate.id), 'changed', {
      topic: 'parking',
      paths: ['/parking/claims'],
    });
  const paths = [...(times.size > 0 ? OFFER_PATHS : []), ...(openRequests ? REQUEST_PATHS : [])];
  if (paths.length > 0) emitChangeToEstate(tx, { topic: 'parking', paths });
  const isSoon = [...times.values()].flat().some(({ from }) => from < tx.now + SHORTEST_LOAN);
  if (isSoon || openRequests) emitSummaries(tx);
}

/** For a job or a departure. What a member does goes through `actOnParking`. */
export function changeParking<Ctx extends EstateContext, Result>(
  ctx: Ctx,
  work: (tx: Ctx & ParkingTx) => Promise<Result>,
): Promise<Result> {
  return transact(ctx, async (outer) => {
    await lockEstate(outer);
    const tx = { ...outer, changes: new Changes() };
    const result = await work(tx);
    for (const spotId of tx.changes.times.keys()) await reviseSpotNews(tx, spotId);
    await emitChanges(tx);
    return result;
  });
}

/** With an `agreement`, the act is undone unless its consequences are those that the caller agreed to. */
export function actOnParking<Result>(
  ctx: MemberContext,
  act: (tx: MemberParkingTx) => Promise<Result>,
  agreement?: string,
): Promise<Result> {
  return changeParking(ctx, async (tx) => {
    if (!(await isActiveMember(tx, tx.userId))) throw new Refusal('not_member');
    const result = await act(tx);
    requireAgreement(tx, agreement, tx.changes.consequences);
    return result;
  });
}
