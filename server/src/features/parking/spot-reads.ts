import {
  asciiDigits,
  fold,
  labelKey,
  type OwnSpot,
  type Page,
  type Person,
  type Received,
  type Reply,
  type Spot,
  type spotApi,
} from '@estate/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Context, EstateContext, MemberContext } from '../../platform/context';
import type { Db, Tables } from '../../platform/database/tables';
import { found, Refusal } from '../../platform/errors';
import { mapPage, slicePage, wholePage } from '../../platform/paging';
import type { SpotRow } from './tables';

/** What every neighbour may see: not the directions. */
export function describeSpot(row: SpotRow): Spot {
  const { id, label, garage, access, location, heightLimitCm } = row;
  const features = {
    covered: row.covered === 1,
    charger: row.charger === 1,
    accessible: row.accessible === 1,
  };
  return { id, label, garage, access, location, heightLimitCm, ...features };
}

export async function spotsById({ db }: Context, ids: string[]): Promise<(id: string) => SpotRow> {
  const rows =
    ids.length === 0 ? [] : await db.selectFrom('spots').selectAll().where('id', 'in', ids).execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return (id) => byId.get(id) as SpotRow;
}

export async function spotRow({ db, estate }: EstateContext, id: string): Promise<SpotRow> {
  return found(
    await db
      .selectFrom('spots')
      .selectAll()
      .where('id', '=', id)
      .where('estateId', '=', estate.id)
      .executeTakeFirst(),
  );
}

/** A subquery of the spots that this person owns, alone or with others. */
export function selectOwnedSpots(
  db: Db,
  userId: string,
): SelectQueryBuilder<Tables, 'spotOwners', { spotId: string }> {
  return db.selectFrom('spotOwners').select('spotId').where('userId', '=', userId);
}

export function spotsOwnedBy({ db }: Context, userId: string): Promise<SpotRow[]> {
  return db
    .selectFrom('spots')
    .selectAll()
    .where('id', 'in', selectOwnedSpots(db, userId))
    .orderBy('id')
    .execute();
}

/** The longest-standing first. */
export async function ownerIdsOf({ db }: Context, spotId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('spotOwners')
    .select('userId')
    .where('spotId', '=', spotId)
    .orderBy('since')
    .orderBy('userId')
    .execute();
  return rows.map(({ userId }) => userId);
}

export async function trustedIdsOf({ db }: Context, spotId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('trustedBorrowers')
    .select('userId')
    .where('spotId', '=', spotId)
    .orderBy('userId')
    .execute();
  return rows.map(({ userId }) => userId);
}

export async function ownSpotRow(ctx: MemberContext, id: string): Promise<SpotRow> {
  const spot = await spotRow(ctx, id);
  if (spot.released) throw new Refusal('not_found');
  if (!(await ownerIdsOf(ctx, id)).includes(ctx.userId)) throw new Refusal('not_yours');
  return spot;
}

export async function describeOwnSpot(ctx: EstateContext, row: SpotRow): Promise<OwnSpot> {
  const people = (ids: string[]): Person[] => ids.map((id) => ctx.estate.person(id));
  return {
    ...describeSpot(row),
    directions: row.directions,
    owners: people(await ownerIdsOf(ctx, row.id)),
    trusted: people(await trustedIdsOf(ctx, row.id)),
    version: row.version,
  };
}

export async function getOwnSpot(ctx: MemberContext, id: string): Promise<OwnSpot> {
  return describeOwnSpot(ctx, await ownSpotRow(ctx, id));
}

export async function listOwnSpots(ctx: MemberContext): Promise<Page<OwnSpot>> {
  const rows = await spotsOwnedBy(ctx, ctx.userId);
  return wholePage(await Promise.all(rows.map((row) => describeOwnSpot(ctx, row))));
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
    .orderBy('garageKey')
    .execute();
  const [label, name] = [asciiDigits(labelKey(input.search)), fold(input.search)];
  const matching = rows.filter(
    (row) =>
      asciiDigits(row.labelKey).includes(label) ||
      fold(estate.person(row.ownerId).displayName).includes(name),
  );
  return mapPage(slicePage(matching, input), (row) => ({
    ...describeSpot(row),
    owner: estate.person(row.ownerId),
  }));
}
