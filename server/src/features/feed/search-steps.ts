import { keyPrefixesOf, limits, type Term } from '@estate/contract';
import type { Context } from '../../platform/context';
import { findPostIds, type PostFilter } from './post-query';
import { asSought, findLeads, wordQueryOf } from './word-query';

/** The index is asked for this many of a search's keys. Reading the posts settles the others. */
const MOST_KEYS = 6;
const LEADS_PER_STEP = 100;
/** Most searches end with their first step, so it takes fewer leads, and none from the chips. */
const FIRST_LEADS = 2 * limits.pageSize;

/** The longest keys, which are likely to be the rarest. */
export function telltaleKeys(terms: Term[]): string[] {
  return [...new Set(keyPrefixesOf(terms))].sort((a, b) => b.length - a.length).slice(0, MOST_KEYS);
}

export interface Step {
  /** Gives the step's posts that may match. */
  filter: PostFilter;
  /** The oldest post that the step covers, or null if it covers all that are left. */
  lastId: string | null;
}

/**
 * SQLite would hold up the whole server while it looked through every post that has a common word. So a step
 * takes the next few posts of one key or of the chips, whichever reach furthest back, and tests only those for
 * the rest. PostgreSQL makes that choice itself, in a process of its own.
 */
export async function nextStep(
  ctx: Context,
  filter: PostFilter,
  keys: string[],
  isFirst: boolean,
): Promise<Step> {
  const seeking = (some: string[]): PostFilter => ({ ...filter, ...some.map((key) => asSought(ctx, key)) });
  if (ctx.services.engine.name === 'postgres') return { filter: seeking(keys), lastId: null };

  const limit = isFirst ? FIRST_LEADS : LEADS_PER_STEP;
  const steps: Step[] = [];
  for (const key of keys) {
    const query = wordQueryOf(ctx, [key]);
    const [leads] = await findLeads(ctx, { query, before: filter.before, limit });
    const step = {
      filter: { ...seeking(keys.filter((other) => other !== key)), amongIds: leads?.postIds },
      lastId: leads?.count === limit ? leads.lastId : null,
    };
    if (step.lastId === null) return step;
    steps.push(step);
  }
  if (!isFirst) {
    const ids = (await findPostIds(ctx, { ...filter, limit })).map(({ id }) => id);
    steps.push({
      filter: { ...seeking(keys), amongIds: JSON.stringify(ids) },
      lastId: ids[limit - 1] ?? null,
    });
  }
  return steps.reduce((best, step) => ((step.lastId ?? '') < (best.lastId ?? '') ? step : best));
}
