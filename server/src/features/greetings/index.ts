import { greetingApi } from '@estate/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { greet } from './greeting';
import { listNewcomers } from './newcomers';

export const greetings: Feature = {
  routes: [
    route(greetingApi.newcomers, listNewcomers),
    route(greetingApi.greet, (ctx, { id }) => greet(ctx, id)),
  ],

  // A departure keeps them, so that someone who moves back is not greeted twice.
  async onErasure({ db }, userId) {
    await db
      .deleteFrom('greetings')
      .where((eb) => eb('fromId', '=', userId).or('toId', '=', userId))
      .execute();
  },
};
