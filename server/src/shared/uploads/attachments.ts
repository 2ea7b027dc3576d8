import { API_ROOT, type Photo } from '@estate/contract';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { groupBy } from '../../platform/collections';
import { afterCommit, type Context, type MemberTx, type Tx } from '../../platform/context';
import { precompiled } from '../../platform/database/precompiled';
import type { Flag, Tables } from '../../platform/database/tables';
import { Refusal } from '../../platform/errors';

/** An upload's row is stored before its files, so that the sweep finds what a crash leaves half written. */
export const BEING_WRITTEN = 2;

declare module '../../platform/database/tables' {
  interface Tables {
    uploads: {
      id: string;
      estateId: string;
      ownerId: string;
      /** The post, listing or user that shows it. Until then only its owner can see it. */
      itemId: string | null;
      position: number;
      width: number;
      height: number;
      placeholder: string;
      /** It is served only while this is 0. At 1 its files are deleted, and then its row. */
      discarded: Flag | typeof BEING_WRITTEN;
      createdAt: number;
    };
  }
}

export function photoOf({
  id,
  width,
  height,
  placeholder,
}: Pick<Tables['uploads'], 'id' | 'width' | 'height' | 'placeholder'>): Photo {
  const url = `${API_ROOT}/uploads/${id}`;
  return { url, listUrl: `${url}?size=list`, width, height, placeholder };
}

const findPhotos = precompiled((db, itemIds: string[]) =>
  db
    .selectFrom('uploads')
    .select(['id', 'itemId', 'width', 'height', 'placeholder'])
    .where('itemId', 'in', Object.values(itemIds))
    .orderBy('position'),
);

/** Each item's photos, in order. For one page of items at most. */
export async function photosOf(ctx: Context, itemIds: string[]): Promise<(itemId: string) => Photo[]> {
  if (itemIds.length === 0) return () => [];
  const rows = await findPhotos(ctx, itemIds);
  const byItem = groupBy(rows, ({ itemId }) => itemId);
  return (itemId) => byItem.get(itemId)?.map(photoOf) ?? [];
}

export async function purgeDiscarded({ db, services }: Context): Promise<void> {
  for (const { id } of await db
    .selectFrom('uploads')
    .select('id')
    .where('itemId', 'is', null)
    .where('discarded', '=', 1)
    .execute()) {
    await services.photos.remove(id);
    await db.deleteFrom('uploads').where('id', '=', id).execute();
  }
}

export async function discardWhere(
  tx: Tx,
  filter: (eb: ExpressionBuilder<Tables, 'uploads'>) => Expression<SqlBool>,
): Promise<void> {
  const result = await tx.db
    .updateTable('uploads')
    .set({ itemId: null, discarded: 1 })
    .where(filter)
    .executeTakeFirst();
  if (result.numUpdatedRows > 0) afterCommit(tx, purgeDiscarded);
}

export function discardPhotosOf(tx: Tx, itemId: string): Promise<void> {
  return discardWhere(tx, (eb) => eb('itemId', '=', itemId));
}

/** Makes these the item's photos, and discards its others. Each is on the item already, or is the caller's own and unused. */
export async function setPhotos(tx: MemberTx, itemId: string, urls: string[]): Promise<Photo[]> {
  const ids = [...new Set(urls.map((url) => /\/uploads\/([\w-]+)(\?|$)/.exec(url)?.[1] ?? ''))];
  const photos: Photo[] = [];
  for (const [position, id] of ids.entries()) {
    const row = await tx.db
      .updateTable('uploads')
      .set({ itemId, position })
      .where('id', '=', id)
      .where('estateId', '=', tx.estate.id)
      .where('discarded', '=', 0)
      .where((eb) => eb('itemId', '=', itemId).or(eb('itemId', 'is', null).and('ownerId', '=', tx.userId)))
      .returningAll()
      .executeTakeFirstOrThrow(() => new Refusal('photo_not_yours'));
    photos.push(photoOf(row));
  }
  await discardWhere(tx, (eb) => eb.and([eb('itemId', '=', itemId), ...ids.map((id) => eb('id', '<>', id))]));
  return photos;
}
