import { DAY, limits, MINUTE, uploadApi } from '@estate/contract';
import { transact } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { BEING_WRITTEN, discardPhotosOf, discardWhere, purgeDiscarded } from './attachments';
import { download, upload } from './transfer';

const LONGEST_UPLOAD = 10 * MINUTE;

export const uploads: Feature = {
  routes: [
    route(uploadApi.upload, (ctx, _input, call) => upload(ctx, call.readPhoto)),
    route(uploadApi.download, download),
  ],

  async onDeparture(tx, userId) {
    // A profile photo is attached to its user.
    await discardPhotosOf(tx, userId);
    await discardWhere(tx, (eb) => eb('itemId', 'is', null).and('ownerId', '=', userId));
  },

  async sweep(ctx) {
    const unusedSince = ctx.now - limits.unusedUploadDays * DAY;
    await transact(ctx, (tx) =>
      discardWhere(tx, (eb) =>
        eb('itemId', 'is', null).and(
          eb.or([
            eb('createdAt', '<', unusedSince),
            eb('discarded', '=', BEING_WRITTEN).and('createdAt', '<', ctx.now - LONGEST_UPLOAD),
          ]),
        ),
      ),
    );
    await purgeDiscarded(ctx);
    await ctx.services.photos.removeUnfinishedRestores();
  },
};
