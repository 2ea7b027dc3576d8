import { peopleApi } from '@estate/contract';
import { Refusal } from '../../platform/errors';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { mapPage, slicePage, wholePage } from '../../platform/paging';
import { blockedBy, setBlock } from './blocks';
import { checkOwnName } from './namesakes';

export const people: Feature = {
  routes: [
    route(peopleApi.list, async ({ estate }, paging) => slicePage(estate.membersByName(), paging)),
    route(peopleApi.everyone, async (ctx) => {
      const blocked = new Set(await blockedBy(ctx));
      return wholePage(ctx.estate.membersByName().filter(({ id }) => !blocked.has(id)));
    }),
    route(peopleApi.namesake, checkOwnName),
    route(peopleApi.card, async (ctx, { id }) => {
      if (!ctx.estate.hasLivedHere(id)) throw new Refusal('not_found');
      return { ...ctx.estate.person(id), blocked: (await blockedBy(ctx)).includes(id) };
    }),
    route(peopleApi.blocked, async (ctx, paging) => {
      const here = (await blockedBy(ctx)).filter(ctx.estate.hasLivedHere);
      return mapPage(slicePage(here, paging), ctx.estate.person);
    }),
    route(peopleApi.block, (ctx, { id }) => setBlock(ctx, id, true)),
    route(peopleApi.unblock, (ctx, { id }) => setBlock(ctx, id, false)),
  ],

  // Blocks against them stay, so that what they wrote stays hidden.
  async onErasure({ db }, userId) {
    await db.deleteFrom('blocks').where('blockerId', '=', userId).execute();
  },
};
