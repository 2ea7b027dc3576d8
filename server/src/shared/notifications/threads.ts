// The inbox and a mail each show a post's news as one item.
import { newsRules, type NewsRule, type NotificationKind } from '@estate/contract';
import type { EstateContext } from '../../platform/context';
import type { ThreadFacts } from '../../platform/feature';
import type { NoticeRow } from './tables';

type Graded = Pick<NoticeRow, 'kind' | 'urgent'>;

/** Someone whom an important announcement mentions has one row for both, which counts as the announcement. */
export const effectiveKind = ({ kind, urgent }: Graded): NotificationKind => (urgent ? 'announcement' : kind);

export const ruleOf = (row: Graded): NewsRule => newsRules[effectiveKind(row)];

/** The row that speaks for a thread: the highest of the unread, and else the newest. */
export function leadOf(rows: NoticeRow[]): NoticeRow {
  const weight = (row: NoticeRow): number => (row.read ? -1 : ruleOf(row).rank);
  return rows.reduce((lead, row) => {
    const ahead = weight(row) - weight(lead);
    return ahead > 0 || (ahead === 0 && row.id > lead.id) ? row : lead;
  });
}

/** A notice's source is a comment's id, or starts with the post's. */
export const isOfComments = ({ threadId, sourceId, lastId }: NoticeRow): boolean =>
  threadId !== null && (lastId !== null || !sourceId.startsWith(threadId));

/** By thread. One that is gone, or hidden from this reader, is left out. */
export async function describeThreads(
  ctx: EstateContext & { userId: string },
  leads: NoticeRow[],
): Promise<Map<string | null, ThreadFacts>> {
  const threads = leads.flatMap(({ threadId, firstId, lastId }) =>
    threadId ? [{ threadId, run: firstId && lastId ? { firstId, lastId } : undefined }] : [],
  );
  const facts: ThreadFacts[] = [];
  if (threads.length > 0)
    for (const feature of ctx.services.features)
      facts.push(...((await feature.describeThreads?.(ctx, threads)) ?? []));
  return new Map(facts.map((each) => [each.threadId, each]));
}
