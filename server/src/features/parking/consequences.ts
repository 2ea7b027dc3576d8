import type { Consequence, Interval } from '@estate/contract';
import type { ParkingTx } from './transaction';

/** Records what an act does to someone else, for the question that comes before it. */
export function noteConsequence(
  { changes, estate }: ParkingTx,
  effect: Consequence['effect'],
  item: Interval & { id: string },
  personId: string,
): void {
  changes.consequences.push({
    effect,
    id: item.id,
    person: estate.person(personId),
    window: estate.zone.formatWindow(item),
  });
}

/** An admin learns when loans are cancelled, as anyone can see when a spot is lent, but not whose they are. */
export function hideBorrowers({ changes: { consequences } }: ParkingTx): void {
  const cancelled = consequences.splice(0).filter(({ effect }) => effect === 'loan_cancelled');
  consequences.push(...cancelled.map((each) => ({ ...each, person: null })));
}
