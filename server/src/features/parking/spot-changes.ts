import {
  labelKey,
  limits,
  type OwnSpot,
  type Received,
  type spotApi,
  type SpotDetails,
} from '@estate/contract';
import type { MemberContext } from '../../platform/context';
import { createOnce, Existing } from '../../platform/create-once';
import { toFlag, type Flag } from '../../platform/database/tables';
import { Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { nextVersion } from '../../platform/preconditions';
import { selectUnendedLoans } from './loan-reads';
import { getOwnSpot, ownerIdsOf, ownSpotRow, spotsOwnedBy } from './spot-reads';
import type { SpotRow } from './tables';
import { allThatIsLeft } from './time';
import { actOnParking, type MemberParkingTx, type ParkingTx } from './transaction';

/** Details left out stay as they are. */
function withDetails(spot: SpotRow, details: SpotDetails): SpotRow {
  const { covered, charger, accessible, ...texts } = details;
  const flag = (given: boolean | undefined, before: Flag): Flag =>
    given === undefined ? before : toFlag(given);
  return {
    ...spot,
    ...texts,
    garageKey: labelKey(details.garage ?? spot.garage),
    covered: flag(covered, spot.covered),
    charger: flag(charger, spot.charger),
    accessible: flag(accessible, spot.accessible),
  };
}

function claimsOfLabel({ db }: ParkingTx, { id, estateId, labelKey: key, garageKey }: SpotRow) {
  return db
    .selectFrom('spots')
    .select('id')
    .where((eb) => eb.and({ estateId, labelKey: key, garageKey }))
    .where('id', '<>', id);
}

async function requireUnclaimed(tx: ParkingTx, spot: SpotRow): Promise<void> {
  if (await claimsOfLabel(tx, spot).where('released', '=', 0).executeTakeFirst())
    throw new Refusal('spot_claimed');
}

/** A guest of the label's last owner may still be parked there, and the new claim must not lend that time. */
async function inheritLoans(tx: ParkingTx, spot: SpotRow): Promise<void> {
  await tx.db
    .updateTable('loans')
    .set({ spotId: spot.id })
    .where('spotId', 'in', claimsOfLabel(tx, spot).where('released', '=', 1))
    .where('cancelled', '=', 0)
    .where('to', '>', tx.now)
    .execute();
}

async function saveSpot(tx: ParkingTx, spot: SpotRow, seenVersion?: number): Promise<SpotRow> {
  const { id, ...columns } = { ...spot, version: nextVersion(spot, seenVersion) };
  await requireUnclaimed(tx, spot);
  await tx.db.updateTable('spots').set(columns).where('id', '=', id).execute();
  await inheritLoans(tx, spot);
  // Its offers show the details, and its loans the directions.
  const loans = await selectUnendedLoans(tx)
    .select('borrowerId')
    .distinct()
    .where('spotId', '=', id)
    .execute();
  tx.changes.addPeople([...(await ownerIdsOf(tx, id)), ...loans.map(({ borrowerId }) => borrowerId)]);
  tx.changes.addTime(id, allThatIsLeft(tx));
  return { id, ...columns };
}

const BLANK_SPOT = {
  released: 0,
  garage: '',
  garageKey: '',
  access: null,
  location: '',
  covered: 0,
  charger: 0,
  accessible: 0,
  heightLimitCm: null,
  directions: '',
  version: 1,
} as const;

/** The caller's spot of this label, with these details. A new label, or a known one in another garage, registers a spot. */
export async function claimSpot(
  tx: MemberParkingTx,
  label: string,
  details: SpotDetails,
  id = newId(tx.now),
): Promise<SpotRow> {
  const own = await spotsOwnedBy(tx, tx.userId);
  const alike = own.filter((spot) => spot.labelKey === labelKey(label));
  const known =
    alike.find((spot) => spot.garageKey === labelKey(details.garage ?? '')) ??
    (details.garage ? undefined : alike[0]);
  if (known) {
    const changed = withDetails(known, { ...details, garage: known.garage });
    return JSON.stringify(changed) === JSON.stringify(known) ? known : saveSpot(tx, changed);
  }
  if (own.length >= limits.spotsPerMember) throw new Refusal('too_many_spots');

  const spot = withDetails(
    { ...BLANK_SPOT, id, estateId: tx.estate.id, ownerId: tx.userId, label, labelKey: labelKey(label) },
    details,
  );
  await requireUnclaimed(tx, spot);
  await tx.db.insertInto('spots').values(spot).execute();
  await tx.db.insertInto('spotOwners').values({ spotId: id, userId: tx.userId, since: 0 }).execute();
  await inheritLoans(tx, spot);
  tx.changes.addPeople([tx.userId]);
  return spot;
}

export async function registerSpot(
  ctx: MemberContext,
  { label, clientId, ...details }: Received<typeof spotApi.register>,
): Promise<OwnSpot> {
  const spotId = await actOnParking(ctx, (outer) =>
    createOnce(
      outer,
      'spot',
      clientId,
      async (tx, id) => new Existing((await claimSpot(tx, label, details, id)).id),
    ),
  );
  return getOwnSpot(ctx, spotId);
}

export async function editSpot(
  ctx: MemberContext,
  { id, label, version, ...details }: Received<typeof spotApi.edit>,
): Promise<OwnSpot> {
  await actOnParking(ctx, async (tx) => {
    const before = await ownSpotRow(tx, id);
    // Loans were agreed for the place that the label names, so only its spelling may change.
    if (label !== undefined && labelKey(label) !== before.labelKey) throw new Refusal('spot_label_fixed');
    await saveSpot(tx, { ...withDetails(before, details), label: label ?? before.label }, version);
  });
  return getOwnSpot(ctx, id);
}
