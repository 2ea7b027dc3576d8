import { fold, FORMER_RESIDENT, type Member, type Person } from '@estate/contract';
import { LRUCache } from 'lru-cache';
import type { Context, EstateContext, EstateTx, Tx } from '../context';
import type { Db, Tables } from '../database/tables';
import { newId } from '../ids';
import { Zone } from '../zone';

type Standing = Pick<Tables['memberships'], 'buildingId' | 'pausedUntil' | 'pauseReason'>;

/** An estate and everyone who has lived in it. Stored rows name people by id, and get their names here. */
export interface EstateView extends Readonly<Tables['estates']> {
  zone: Zone;
  /** Active members, by name. */
  members: readonly Member[];
  /** Building names, by id. */
  buildings: ReadonlyMap<string, string>;
  /** What the estate does not show of an active member. */
  standing(userId: string): Standing | undefined;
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
    .leftJoin('buildings', 'buildings.id', 'memberships.buildingId')
    .select([
      'users.id',
      'displayName',
      'photoUrl',
      'status',
      'buildingId',
      'buildings.name as buildingName',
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
  const buildings = await db
    .selectFrom('buildings')
    .select(['id', 'name'])
    .where('estateId', '=', estateId)
    .execute();

  const standings = new Map<string, Standing>();
  const zone = Zone.named(estate.timeZone);
  const people = new Map<string, Person>();
  const sortable: { key: string; member: Member }[] = [];
  for (const row of rows) {
    const { id, displayName, photoUrl, status, buildingId, buildingName, joinedAt, nameOnLeaving } = row;
    const person =
      status === 'active'
        ? {
            id,
            displayName,
            photoUrl,
            buildingName,
            active: true,
            deleted: false,
            board: row.role === 'admin',
          }
        : departed(id, nameOnLeaving ?? displayName);
    people.set(id, person);
    if (person.active) {
      standings.set(id, { buildingId, pausedUntil: row.pausedUntil, pauseReason: row.pauseReason });
      sortable.push({
        key: `${fold(displayName)} ${id}`,
        member: { ...person, buildingId, joinedAt: zone.format(joinedAt) },
      });
    }
  }

  return {
    ...estate,
    zone,
    members: sortable.sort((a, b) => (a.key < b.key ? -1 : 1)).map(({ member }) => member),
    buildings: new Map(buildings.map(({ id, name }) => [id, name])),
    standing: (userId) => standings.get(userId),
    person: (userId) => people.get(userId) ?? { ...departed(userId, FORMER_RESIDENT), deleted: true },
    isActive: (userId) => people.get(userId)?.active ?? false,
    hasLivedHere: (userId) => people.has(userId),
  };
}

function departed(id: string, displayName: string): Person {
  return { id, displayName, photoUrl: null, buildingName: null, active: false, deleted: false, board: false };
}

const MOST_CACHED_PEOPLE = 100_000;

/** Every request reads the estate's stamp, so a cached view is never stale, whichever process changed it. */
export class Directories {
  private readonly views = new LRUCache<string, EstateView>({
    maxSize: MOST_CACHED_PEOPLE,
    sizeCalculation: (view) => view.members.length + 1,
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
    .set((eb) => ({ name: eb.ref('name') }))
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
