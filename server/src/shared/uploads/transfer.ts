import { DAY, limits, type Photo, type Received, type uploadApi } from '@estate/contract';
import { lockMembership } from '../../platform/access/sessions';
import { transact, type MemberContext } from '../../platform/context';
import { isDiskNearlyFull } from '../../platform/disk';
import { found, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { BEING_WRITTEN, photoOf } from './attachments';
import { waitInLine } from './line';
import type { Picture } from './picture';

async function requireAllowance({ db, now, userId }: MemberContext): Promise<void> {
  const { today, unused } = await db
    .selectFrom('uploads')
    .select(({ fn }) => [
      fn.countAll<number>().as('today'),
      fn.countAll<number>().filterWhere('itemId', 'is', null).as('unused'),
    ])
    .where('ownerId', '=', userId)
    .where('createdAt', '>', now - DAY)
    .executeTakeFirstOrThrow();
  if (unused >= limits.unusedUploads) throw new Refusal('too_many_uploads');
  if (today >= limits.uploadsPerDay) throw new Refusal('too_many_photos_today');
}

async function store(ctx: MemberContext, { copies, ...picture }: Picture): Promise<Photo> {
  const { db, now, services } = ctx;
  const id = newId(now);
  await transact(ctx, async (tx) => {
    await lockMembership(tx);
    await requireAllowance(tx);
    await tx.db
      .insertInto('uploads')
      .values({
        id,
        ...picture,
        estateId: tx.estate.id,
        ownerId: tx.userId,
        itemId: null,
        position: 0,
        discarded: BEING_WRITTEN,
        createdAt: now,
      })
      .execute();
  });

  try {
    await services.photos.save(id, copies);
    // If its owner has left meanwhile, the row has been discarded.
    await db
      .updateTable('uploads')
      .set({ discarded: 0 })
      .where('id', '=', id)
      .where('discarded', '=', BEING_WRITTEN)
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('not_member'));
  } catch (error) {
    await services.photos.remove(id);
    await db.deleteFrom('uploads').where('id', '=', id).execute();
    throw error;
  }
  return photoOf({ id, ...picture });
}

export function upload(ctx: MemberContext, readPhoto: () => Promise<Buffer>): Promise<Photo> {
  return waitInLine(ctx.userId, async () => {
    if (await isDiskNearlyFull(ctx.services.settings)) throw new Refusal('no_room_for_photos');
    // This check only spares the work of converting. The one that cannot be raced is in `store`.
    await requireAllowance(ctx);
    // The image library loads with the first upload, which keeps the start quick.
    const { preparePicture } = await import('./picture');
    return store(ctx, await preparePicture(await readPhoto()));
  });
}

export async function download(
  ctx: MemberContext,
  { id, size }: Received<typeof uploadApi.download>,
): Promise<Uint8Array> {
  const visible = ctx.db
    .selectFrom('uploads')
    .select('id')
    .where('id', '=', id)
    .where('estateId', '=', ctx.estate.id)
    .where('discarded', '=', 0)
    .where((eb) => eb('itemId', 'is not', null).or('ownerId', '=', ctx.userId));
  return ctx.services.photos.read(found(await visible.executeTakeFirst()).id, size);
}
