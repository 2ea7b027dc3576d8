import { setImmediate } from 'node:timers/promises';
import {
  fingerprintOf,
  isCheckable,
  paramNames,
  readApi,
  type Page,
  type Read,
  type Received,
  type Reply,
} from '@estate/contract';
import pLimit from 'p-limit';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { Feature } from '../../platform/feature';
import { route, runRoute, type Call } from '../../platform/http/route';

/** Runs the read as its caller would, with the same checks of access and input. Null where it is refused. */
async function readAgain(ctx: Context, call: Call, path: string, input: Read['input']): Promise<unknown> {
  const read = ctx.services.features
    .flatMap(({ routes }) => routes)
    .find(({ endpoint }) => endpoint.path === path && isCheckable(endpoint));
  if (!read) return null;
  const params = Object.fromEntries(paramNames(read.endpoint).map((name) => [name, input[name] ?? '']));
  try {
    return await runRoute(ctx, read, { ...call, params, input });
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/**
 * After a restart hundreds of apps check at once, and SQLite answers without yielding. So one of their reads
 * starts in each round of the event loop, and everyone else's requests come in between.
 */
const inTurn = pLimit(1);

async function checkReads(
  ctx: Context,
  { reads, withReplies }: Received<typeof readApi.check>,
  call: Call,
): Promise<Reply<typeof readApi.check>> {
  const changed: boolean[] = [];
  const replies: unknown[] = [];
  let reply: unknown = null;
  for (const { path, input, fingerprint, continues } of reads) {
    await inTurn(setImmediate);
    const cursor = (reply as Partial<Page<unknown>> | null)?.nextCursor;
    if (!continues) reply = await readAgain(ctx, call, path, input);
    else reply = cursor ? await readAgain(ctx, call, path, { ...input, cursor }) : null;
    const isSame = reply !== null && fingerprintOf(reply) === fingerprint;
    changed.push(!isSame);
    if (withReplies) replies.push(isSame ? null : reply);
  }
  return withReplies ? { changed, replies } : { changed };
}

/** Lets an app correct all that it holds in one request. */
export const reads: Feature = { routes: [route(readApi.check, checkReads)] };
