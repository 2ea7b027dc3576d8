import { setImmediate } from 'node:timers/promises';
import { fingerprintOf, paramNames, readApi, type Read } from '@estate/contract';
import pLimit from 'p-limit';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { Feature } from '../../platform/feature';
import { route, runRoute, type Call } from '../../platform/http/route';

/** Runs the read as its caller would, with the same checks of access and input. */
async function hasChanged(ctx: Context, call: Call, { path, input, fingerprint }: Read): Promise<boolean> {
  const read = ctx.services.features
    .flatMap(({ routes }) => routes)
    .find(({ endpoint }) => endpoint.method === 'GET' && endpoint.path === path);
  // Only an estate's own data is worth the check, and a photo is not JSON.
  if (!read || read.endpoint.access === 'public' || read.endpoint.photo) return true;
  const params = Object.fromEntries(paramNames(read.endpoint).map((name) => [name, input[name] ?? '']));
  try {
    const reply = await runRoute(ctx, read, { ...call, params, input });
    return fingerprintOf(reply) !== fingerprint;
  } catch (error) {
    if (error instanceof Refusal) return true;
    throw error;
  }
}

/**
 * After a restart hundreds of apps check at once, and SQLite answers without yielding. So one of their reads
 * starts in each round of the event loop, and everyone else's requests come in between.
 */
const inTurn = pLimit(1);

/** Lets an app that has been away learn in one request what it must fetch again. */
export const reads: Feature = {
  routes: [
    route(readApi.check, async (ctx, input, call) => {
      const changed: boolean[] = [];
      for (const read of input.reads) {
        await inTurn(setImmediate);
        changed.push(await hasChanged(ctx, call, read));
      }
      return { changed };
    }),
  ],
};
