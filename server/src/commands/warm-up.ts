import { greetingApi, loanApi, offerApi, peopleApi, postApi, type Endpoint } from '@estate/contract';
import { inEstate } from '../platform/access/directory';
import { newContext, type MemberContext, type Services } from '../platform/context';
import { validate } from '../platform/errors';
import { encodeReply } from '../platform/http/json';
import type { Call } from '../platform/http/route';

const MOST_ESTATES = 20;

/** The costliest reads of the Feed, which every open app has on screen. */
const FIRST_READS: Endpoint[] = [
  postApi.list,
  postApi.important,
  peopleApi.everyone,
  greetingApi.newcomers,
  loanApi.list,
  offerApi.summary,
];

/**
 * A read's first run builds its queries and loads the directory, and takes ten times as long as the next.
 * After a restart every open app comes back at once, so these are run before listening, as a reader who is no one.
 */
export async function warmUp(services: Services): Promise<void> {
  const ctx = newContext(services);
  const reads = services.features
    .flatMap(({ routes }) => routes)
    .filter(({ endpoint }) => FIRST_READS.includes(endpoint));
  for (const { id } of await ctx.db.selectFrom('estates').select('id').limit(MOST_ESTATES).execute()) {
    const reader: MemberContext = {
      ...(await inEstate(ctx, id)),
      userId: '',
      sessionId: '',
      role: 'resident',
    };
    for (const { endpoint, handle } of reads)
      encodeReply((await handle(reader, validate(endpoint.input, {}) as object, {} as Call)) as object);
  }
}
