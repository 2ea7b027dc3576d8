import {
  fingerprintOf,
  isCheckable,
  limits,
  paramNames,
  readApi,
  type Page,
  type Read,
  type Received,
  type Reply,
} from '@estate/contract';
import type { Context, UserContext } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { Feature } from '../../platform/feature';
import { giveWay } from '../../platform/give-way';
import { bytesIn, keepEncoded } from '../../platform/http/json';
import { isSearch, route, runRoute, type Call, type Route } from '../../platform/http/route';

/** Runs the read as its caller would, with the same checks of access, rate and input. Null where it is refused. */
async function readAgain(ctx: Context, call: Call, read: Route, input: Read['input']): Promise<unknown> {
  const params = Object.fromEntries(paramNames(read.endpoint).map((name) => [name, input[name] ?? '']));
  try {
    return await runRoute(ctx, read, { ...call, params, input });
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

function routeAt({ services }: Context, path: string): Route | undefined {
  return services.features
    .flatMap(({ routes }) => routes)
    .find(({ endpoint }) => endpoint.path === path && isCheckable(endpoint));
}

/**
 * A neighbour's comments can make an app check its open search many times a second. So a check starts no search
 * once this share of the rate is spent, and the rest is kept for what the member types. Likewise it starts no
 * read once its replies have this share of their room, and the rest is for the further pages of the last one.
 */
const SHARE_TO_START = 0.5;

async function mustWait(
  ctx: UserContext,
  read: Route,
  input: Read['input'],
  bytes: number,
): Promise<boolean> {
  if (bytes >= SHARE_TO_START * limits.checkedReplyBytes) return true;
  if (!isSearch(read.endpoint, input)) return false;
  return (await ctx.services.limiter.shareSpent('search', ctx.userId)) >= SHARE_TO_START;
}

async function checkReads(
  ctx: UserContext,
  { reads, withReplies }: Received<typeof readApi.check>,
  call: Call,
): Promise<Reply<typeof readApi.check>> {
  const changed: boolean[] = [];
  const replies: unknown[] = [];
  const postponed: number[] = [];
  let reply: unknown = null;
  let bytes = 0;
  for (const [at, { path, input, fingerprint, continues }] of reads.entries()) {
    // After a restart, hundreds of apps check at once.
    await giveWay();
    const read = routeAt(ctx, path);
    const cursor = (reply as Partial<Page<unknown>> | null)?.nextCursor;
    reply = null;
    if (read && !continues) {
      if (await mustWait(ctx, read, input, bytes)) postponed.push(at);
      else reply = await readAgain(ctx, call, read, input);
    } else if (read && cursor && bytes < limits.checkedReplyBytes)
      reply = await readAgain(ctx, call, read, { ...input, cursor });

    const isSame = reply !== null && fingerprintOf(reply) === fingerprint;
    changed.push(!isSame);
    if (!withReplies) continue;
    replies.push(isSame ? null : reply);
    // Encoding them all at the end would be one long step.
    if (reply && !isSame) bytes += bytesIn(keepEncoded(reply));
  }
  return { changed, ...(withReplies && { replies }), ...(postponed.length > 0 && { postponed }) };
}

/** Lets an app correct all that it holds in one request. */
export const reads: Feature = { routes: [route(readApi.check, checkReads)] };
