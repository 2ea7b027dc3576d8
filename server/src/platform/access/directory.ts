import { fold, FORMER_RESIDENT, type Member, type Person } from '@estate/contract';
import { LRUCache } from 'lru-cache';
import type { Context, EstateContext, EstateTx, Tx } from '../context';
import type { Db, Tables } from '../database/tables';
import { newId } from '../ids';
import { Zone } from '../zone';

type Standing = Pick<Tables['memberships'], 'buildingId' | 'pausedUntil' | 'pauseReason'> & {
  joinedAt: number;
};

/** An estate and everyone who has lived in it. Stored rows name people by id, and get their names here. */
export interface EstateView extends Readonly<Omit<Tables['estates'], 'lockCount'>> {
  zone: Zone;
  /** Building names, by id. */
  buildings: ReadonlyMap<string, string>;
  /** The active members, by id. */
  standings: ReadonlyMap<string, Standing>;
  member(userId: string): Member | undefined;
  /** They are sorted when first asked for, since everyone waits while a directory is read. */
  membersByName(): readonly Member[];
  /** Anyone unknown, as after deleting their account, is "Former resident". */
  person(userId: string): Person;
  isActive(userId: string): boolean;
  hasLivedHere(userId: string): boolean;
}

async function loadEstate(db: Db, estateId: string): Promise<EstateView> {
  const estate = await db
    .selectFrom('estates')
    .selectAll()
    .where('id', '=', estateId)
    .executeTakeFirstOrThrow();
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select([
      'users.id',
      'displayName',
      'photoUrl',
      'status',
      'buildingId',
      'joinedAt',
      'nameOnLeaving',
      'role',
      'pausedUntil',
      'pauseReason',
    ])
    .where('memberships.estateId', '=', estateId)
    .where('joinedAt', 'is not', null)
    .$narrowType<{ joinedAt: number }>()
    .execute();
  const buildingRows = await db
    .selectFrom('buildings')
    .select(['id', 'name'])
    .where('estateId', '=', estateId)
    .execute();

  const buildings = new Map(buildingRows.map(({ id, name }) => [id, name]));
  const zone = Zone.named(estate.timeZone);
  const standings = new Map<string, Standing>();
  const people = new Map<string, Person>();
  for (const row of rows) {
    const { id, displayName, photoUrl, buildingId, joinedAt, pausedUntil, pauseReason } = row;
    if (row.status !== 'active') {
      people.set(id, departed(id, row.nameOnLeaving ?? displayName));
      continue;
    }
    const [buildingName, board] = [buildings.get(buildingId ?? '') ?? null, row.role === 'admin'];
    people.set(id, { id, displayName, photoUrl, buildingName, active: true, deleted: false, board });
    standings.set(id, { buildingId, joinedAt, pausedUntil, pauseReason });
  }

  function member(userId: string): Member | undefined {
    const [person, standing] = [people.get(userId), standings.get(userId)];
    if (!person || !standing) return undefined;
    return Object.freeze({
      buildingId: standing.buildingId,
      joinedAt: zone.format(standing.joinedAt),
      ...person,
    });
  }

  let byName: Member[] | undefined;
  return {
    ...estate,
    zone,
    standings,
    member,
    membersByName: () => (byName ??= sortByName([...standings.keys()].flatMap((id) => member(id) ?? []))),
    buildings,
    person: (userId) => people.get(userId) ?? { ...departed(userId, FORMER_RESIDENT), deleted: true },
    isActive: (userId) => people.get(userId)?.active ?? false,
    hasLivedHere: (userId) => people.has(userId),
  };
}

function sortByName(members: Member[]): Member[] {
  return members
    .map((member) => ({ key: `${fold(member.displayName)} ${member.id}`, member }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ member }) => member);
}

function departed(id: string, displayName: string): Person {
  return { id, displayName, photoUrl: null, buildingName: null, active: false, deleted: false, board: false };
}

const MOST_CACHED_PEOPLE = 100_000;

/** Every request reads the estate's stamp, so a cached view is never stale, whichever process changed it. */
export class Directories {
  private readonly views = new LRUCache<string, EstateView>({
    maxSize: MOST_CACHED_PEOPLE,
    sizeCalculation: (view) => view.standings.size + 1,
  });

  private readonly loading = new Map<string, Promise<EstateView>>();

  async get(db: Db, estateId: string, stamp: string): Promise<EstateView> {
    const cached = this.views.get(estateId);
    if (cached?.directoryStamp === stamp) return cached;
    // A transaction may be halfway through a change, so what it sees is not kept.
    if (db.isTransaction) return loadEstate(db, estateId);
    const view = await this.loadOnce(db, estateId, stamp);
    this.views.set(estateId, view);
    return view;
  }

  private loadOnce(db: Db, estateId: string, stamp: string): Promise<EstateView> {
    const load =
      this.loading.get(stamp) ?? loadEstate(db, estateId).finally(() => this.loading.delete(stamp));
    this.loading.set(stamp, load);
    return load;
  }
}

export async function inEstate<Ctx extends Context>(
  ctx: Ctx,
  estateId: string,
): Promise<Ctx & EstateContext> {
  const row = await ctx.db
    .selectFrom('estates')
    .select('directoryStamp')
    .where('id', '=', estateId)
    .executeTakeFirstOrThrow();
  return { ...ctx, estate: await ctx.services.directories.get(ctx.db, estateId, row.directoryStamp) };
}

/**
 * Call first in any transaction that changes the estate's row, its buildings, or a member's name, photo, role or
 * standing. It also makes such transactions wait for each other.
 */
export async function touchDirectory(
  tx: Pick<Tx, 'db' | 'now' | 'effects'>,
  estateId: string,
): Promise<void> {
  await tx.db
    .updateTable('estates')
    .set({ directoryStamp: newId(tx.now) })
    .where('id', '=', estateId)
    .execute();
}

/** Makes transactions take turns with each other, and with every change to the directory, such as a departure. */
export async function lockEstate({ db, estate }: EstateTx): Promise<void> {
  await db
    .updateTable('estates')
    .set((eb) => ({ lockCount: eb('lockCount', '+', 1) }))
    .where('id', '=', estate.id)
    .execute();
}

/** As stored now. `tx.estate` was read before the transaction began. */
export async function isActiveMember({ db, estate }: EstateTx, userId: string): Promise<boolean> {
  const membership = db
    .selectFrom('memberships')
    .select('id')
    .where((eb) => eb.and({ userId, estateId: estate.id, status: 'active' }));
  return (await membership.executeTakeFirst()) !== undefined;
}
