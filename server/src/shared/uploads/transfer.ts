import { DAY, limits, type Photo, type Received, type uploadApi } from '@estate/contract';
import type { MemberContext } from '../../platform/context';
import { found, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { photoOf } from './attachments';

export async function upload(ctx: MemberContext, readPhoto: () => Promise<Buffer>): Promise<Photo> {
  const { db, now, userId, services } = ctx;
  const { unused } = await db
    .selectFrom('uploads')
    .select((eb) => eb.fn.countAll<number>().as('unused'))
    .where('itemId', 'is', null)
    .where('ownerId', '=', userId)
    .where('createdAt', '>', now - DAY)
    .executeTakeFirstOrThrow();
  if (unused >= limits.unusedUploads) throw new Refusal('too_many_uploads');

  // The image library loads with the first upload, which keeps the start quick.
  const { preparePicture } = await import('./picture');
  const { copies, ...picture } = await preparePicture(await readPhoto());
  const id = newId(now);
  try {
    await services.photos.save(id, copies);
    await db
      .insertInto('uploads')
      .values({
        id,
        ...picture,
        estateId: ctx.estate.id,
        ownerId: userId,
        itemId: null,
        position: 0,
        discarded: 0,
        createdAt: now,
      })
      .execute();
  } catch (error) {
    await services.photos.remove(id);
    throw error;
  }
  return photoOf({ id, ...picture });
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
