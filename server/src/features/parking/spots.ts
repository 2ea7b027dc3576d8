import {
  fold,
  labelKey,
  limits,
  type OwnSpot,
  type Page,
  type Received,
  type Reply,
  type Spot,
  type spotApi,
  type SpotDetails,
} from '@estate/contract';
import { lockMembership, requireOwner } from '../../platform/access/sessions';
import type { EstateContext, MemberContext, MemberTx } from '../../platform/context';
import { toFlag, type Flag } from '../../platform/database/tables';
import { Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { mapPage, slicePage, wholePage } from '../../platform/paging';
import { changeParking, lockSpot } from './rows';
import type { SpotRow } from './tables';

/** What every neighbour may see: not the directions. */
export function describeSpot({
  id,
  label,
  location,
  covered,
  charger,
  accessible,
  heightLimitCm,
}: SpotRow): Spot {
  return {
    id,
    label,
    location,
    covered: covered === 1,
    charger: charger === 1,
    accessible: accessible === 1,
    heightLimitCm,
  };
}

const describeOwnSpot = (row: SpotRow): OwnSpot => ({ ...describeSpot(row), directions: row.directions });

export async function spotsById({ db }: EstateContext, ids: string[]): Promise<(id: string) => SpotRow> {
  const rows =
    ids.length === 0 ? [] : await db.selectFrom('spots').selectAll().where('id', 'in', ids).execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return (id) => byId.get(id) as SpotRow;
}

export function spotsOwnedBy({ db, estate }: EstateContext, userId: string): Promise<SpotRow[]> {
  return db
    .selectFrom('spots')
    .selectAll()
    .where('ownerId', '=', userId)
    .where('estateId', '=', estate.id)
    .where('released', '=', 0)
    .orderBy('id')
    .execute();
}

export async function listOwnSpots(ctx: MemberContext): Promise<Page<OwnSpot>> {
  return wholePage((await spotsOwnedBy(ctx, ctx.userId)).map(describeOwnSpot));
}

/** Details left out stay as they are. */
function withDetails(spot: SpotRow, details: SpotDetails): SpotRow {
  const flag = (name: 'covered' | 'charger' | 'accessible'): Flag =>
    toFlag(details[name] ?? spot[name] === 1);
  const {
    location = spot.location,
    directions = spot.directions,
    heightLimitCm = spot.heightLimitCm,
  } = details;
  return {
    ...spot,
    location,
    directions,
    heightLimitCm,
    covered: flag('covered'),
    charger: flag('charger'),
    accessible: flag('accessible'),
  };
}

/** A guest of the label's last owner may still be parked there, and the new claim must not lend that time. */
async function inheritLoans({ db, now }: EstateContext, spot: SpotRow): Promise<void> {
  const earlier = db
    .selectFrom('spots')
    .select('id')
    .where('estateId', '=', spot.estateId)
    .where('labelKey', '=', spot.labelKey)
    .where('released', '=', 1);
  await db
    .updateTable('loans')
    .set({ spotId: spot.id })
    .where('spotId', 'in', earlier)
    .where('cancelled', '=', 0)
    .where('to', '>', now)
    .execute();
}

async function saveSpot({ db }: EstateContext, spot: SpotRow): Promise<SpotRow> {
  const { id, ...columns } = spot;
  await db.updateTable('spots').set(columns).where('id', '=', id).execute();
  return spot;
}

/** Locks the caller's spot of this label, registering it if the label is new. Call after `lockMembership`. */
export async function claimSpot(tx: MemberTx, label: string, details: SpotDetails): Promise<SpotRow> {
  const own = await spotsOwnedBy(tx, tx.userId);
  const known = own.find((spot) => spot.labelKey === labelKey(label));
  const locked = known && (await lockSpot(tx, known.id));
  if (locked && !locked.released) return saveSpot(tx, withDetails(locked, details));
  if (own.length >= limits.spotsPerMember) throw new Refusal('too_many_spots');

  const blank = {
    released: 0,
    location: '',
    covered: 0,
    charger: 0,
    accessible: 0,
    heightLimitCm: null,
    directions: '',
  } as const;
  const spot = await tx.db
    .insertInto('spots')
    .values(
      withDetails(
        {
          ...blank,
          id: newId(tx.now),
          estateId: tx.estate.id,
          ownerId: tx.userId,
          label,
          labelKey: labelKey(label),
        },
        details,
      ),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('spot_claimed'));
  await inheritLoans(tx, spot);
  return spot;
}

export function editSpot(
  ctx: MemberContext,
  { id, label, ...details }: Received<typeof spotApi.edit>,
): Promise<OwnSpot> {
  return changeParking(ctx, async (tx) => {
    await lockMembership(tx);
    const before = await lockSpot(tx, id);
    if (before.released) throw new Refusal('not_found');
    requireOwner(tx, before.ownerId);
    // Loans were agreed for the place that the label names, so only its spelling may change.
    if (label !== undefined && labelKey(label) !== before.labelKey) throw new Refusal('spot_label_fixed');
    return describeOwnSpot(
      await saveSpot(tx, { ...withDetails(before, details), label: label ?? before.label }),
    );
  });
}

export async function listClaims(
  ctx: MemberContext,
  input: Received<typeof spotApi.claims>,
): Promise<Reply<typeof spotApi.claims>> {
  const { db, estate } = ctx;
  const rows = await db
    .selectFrom('spots')
    .selectAll()
    .where('estateId', '=', estate.id)
    .where('released', '=', 0)
    .orderBy('labelKey')
    .execute();
  const [label, name] = [labelKey(input.search), fold(input.search)];
  const matching = rows.filter(
    (row) => row.labelKey.includes(label) || fold(estate.person(row.ownerId).displayName).includes(name),
  );
  return mapPage(slicePage(matching, input), (row) => ({
    ...describeSpot(row),
    owner: estate.person(row.ownerId),
  }));
}
