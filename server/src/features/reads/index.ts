import { setImmediate } from 'node:timers/promises';
import { fingerprintOf, paramNames, readApi, type Read } from '@estate/contract';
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

/** Lets an app that has been away learn in one request what it must fetch again. */
export const reads: Feature = {
  routes: [
    route(readApi.check, async (ctx, input, call) => {
      const changed: boolean[] = [];
      for (const read of input.reads) {
        changed.push(await hasChanged(ctx, call, read));
        // SQLite answers without yielding, so other people's requests would wait for the whole list.
        await setImmediate();
      }
      return { changed };
    }),
  ],
};
