import { DAY, limits, writeApi } from '@estate/contract';
import { settleCreate } from '../../platform/create-once';
import { deleteOlderThan } from '../../platform/database/ageing';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';

export const writes: Feature = {
  routes: [
    route(writeApi.settle, async (ctx, { kind, clientId }) => ({
      id: await settleCreate(ctx, kind, clientId),
    })),
  ],

  sweep: (ctx) => deleteOlderThan(ctx, 'clientWrites', 'resultId', ctx.now - limits.clientIdDays * DAY),
};
