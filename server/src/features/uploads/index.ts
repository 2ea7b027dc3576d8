import { DAY, limits, uploadApi } from '@estate/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { discardPhotosOf, discardWhere, purgeDiscarded } from './attachments';
import { download, upload } from './transfer';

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
    await discardWhere(ctx, (eb) =>
      eb('itemId', 'is', null).and('createdAt', '<', ctx.now - limits.unusedUploadDays * DAY),
    );
    await purgeDiscarded(ctx);
  },
};
