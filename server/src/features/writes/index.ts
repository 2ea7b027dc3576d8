import { writeApi } from '@estate/contract';
import { settleCreate } from '../../platform/create-once';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';

export const writes: Feature = {
  routes: [
    route(writeApi.settle, async (ctx, { kind, clientId }) => ({
      id: await settleCreate(ctx, kind, clientId),
    })),
  ],
};
