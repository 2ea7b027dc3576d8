import type { Notice, Page } from '@estate/contract';
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import { groupBy } from '../../platform/collections';
import type { MemberContext } from '../../platform/context';
import { isAmong } from '../../platform/database/precompiled';
import type { Tables } from '../../platform/database/tables';
import { found } from '../../platform/errors';
import { cursorParts, mapPage, toPage, type Paging } from '../../platform/paging';
import { selectBlocked } from '../people/blocks';
import { previewOf, readPlainText } from '../people/stored-text';
import { describePush, emitInboxChange } from './notify';
import { selectInbox } from './rows';
import type { NoticeRow as Row } from './tables';
import { describeThreads, isOfComments, leadOf } from './threads';

type Condition = (eb: ExpressionBuilder<Tables, 'notifications'>) => Expression<SqlBool>;

const awaitsAnswerAt =
  (now: number): Condition =>
  (eb) =>
    // A literal, so that the planner can use the partial index.
    eb('awaitsAnswer', '=', sql.lit(1)).and(eb('to', 'is', null).or('to', '>', now));

const isNewestOfThread =
  ({ db, userId }: MemberContext): Condition =>
  (eb) =>
    eb.not(
      eb.exists(
        eb
          .selectFrom('notifications as later')
          .select('later.id')
          .where('later.userId', '=', userId)
          .whereRef('later.threadId', '=', 'notifications.threadId')
          .whereRef('later.id', '>', 'notifications.id')
          .where('later.withdrawn', '=', sql.lit(0))
          .where((later) =>
            later('later.blockable', '=', 0).or('later.actorId', 'not in', selectBlocked(db, userId)),
          ),
      ),
    );

/** The inbox has two parts: what awaits an answer, and the rest. A cursor names its part. */
async function findRows(ctx: MemberContext, { cursor, limit }: Paging): Promise<Page<Row>> {
  const [part = '1', before] = cursorParts(cursor, 'number.id');
  const awaits = awaitsAnswerAt(ctx.now);
  const newest = (from: string | undefined) => {
    const rows = selectInbox(ctx)
      .selectAll()
      .orderBy('id', 'desc')
      .limit(limit + 1);
    return from ? rows.where('id', '<', from) : rows;
  };
  const awaiting = part === '1' ? await newest(before).where(awaits).execute() : [];
  const rest = await newest(part === '1' ? undefined : before)
    .where((eb) => eb.not(eb.parens(awaits(eb))))
    .where(isNewestOfThread(ctx))
    .execute();
  return toPage(
    [...awaiting, ...rest.map((row): Row => ({ ...row, awaitsAnswer: 0 }))],
    limit,
    ({ awaitsAnswer, id }) => `${awaitsAnswer}.${id}`,
  );
}

export async function listInbox(ctx: MemberContext, paging: Paging): Promise<Page<Notice>> {
  const page = await findRows(ctx, paging);
  const threadIds = page.items.flatMap(({ threadId }) => threadId ?? []);
  const threads = groupBy(
    threadIds.length > 0
      ? await selectInbox(ctx).selectAll().where('threadId', 'in', threadIds).execute()
      : [],
    ({ threadId }) => threadId,
  );

  const leadFor = (newest: Row): Row =>
    leadOf([newest, ...(threads.get(newest.threadId) ?? []).filter(({ id }) => id < newest.id)]);
  const facts = await describeThreads(ctx, page.items.map(leadFor).filter(isOfComments));

  return mapPage(page, (newest) => {
    const lead = leadFor(newest);
    const { text, run } = facts.get(lead.threadId) ?? {};
    const { kind, actorId, preview, from, to, moreTimes } = lead;
    // An unread row opens where the reader stopped.
    const link = run && !lead.read ? run.link : lead.link;
    return {
      ...describePush(
        { kind, actorId, preview, link, moreTimes, window: from && to ? { from, to } : undefined },
        ctx.estate,
      ),
      id: newest.id,
      itemId: newest.itemId,
      read: lead.read === 1,
      others: run ? run.writers - 1 : 0,
      post: text === undefined ? undefined : readPlainText(previewOf(text), ctx.estate),
      urgent: lead.urgent === 1,
      awaitsAnswer: newest.awaitsAnswer === 1,
      createdAt: ctx.estate.zone.format(newest.createdAt),
    };
  });
}

export function countUnread(ctx: MemberContext): Promise<{ count: number }> {
  return selectInbox(ctx)
    .select(({ fn }) => fn.count<number>(fn.coalesce('threadId', 'id')).distinct().as('count'))
    .where('read', '=', sql.lit(0))
    .executeTakeFirstOrThrow();
}

/** Marks those of the caller's notices as read that fit. */
async function readOwnNotices(ctx: MemberContext, fits: Condition): Promise<void> {
  const { numUpdatedRows } = await ctx.db
    .updateTable('notifications')
    .set({ read: 1, mailState: null })
    .where('userId', '=', ctx.userId)
    .where('withdrawn', '=', 0)
    .where('read', '=', sql.lit(0))
    .where(fits)
    .executeTakeFirst();
  if (numUpdatedRows > 0) emitInboxChange(ctx, [ctx]);
}

/** It reads the earlier notices of the same thread too, since the row stood for them. */
export async function markRead(ctx: MemberContext, id: string): Promise<void> {
  const own = ctx.db.selectFrom('notifications').select('threadId').where('userId', '=', ctx.userId);
  const { threadId } = found(await own.where('id', '=', id).executeTakeFirst());
  await readOwnNotices(ctx, (eb) =>
    threadId === null ? eb('id', '=', id) : eb('threadId', '=', threadId).and('id', '<=', id),
  );
}

/**
 * Reads a post's own news, and its comments up to one. With `shownIds`, a comment that mentions or answers the
 * reader is read only if it is among them.
 */
export function readThread(
  ctx: MemberContext,
  threadId: string,
  upTo: string,
  shownIds?: string[],
): Promise<void> {
  return readOwnNotices(ctx, (eb) => {
    const isOfPost = eb('sourceId', 'like', `${threadId}%`);
    const isShown = shownIds
      ? isAmong(ctx.db, 'sourceId', JSON.stringify(shownIds))
      : eb('sourceId', '<=', upTo);
    return eb('threadId', '=', threadId).and(
      eb('lastId', '<=', upTo).or(eb('lastId', 'is', null).and(isOfPost.or(isShown))),
    );
  });
}

/** With a link, only those that lead there. */
export function markAllRead(ctx: MemberContext, { link }: { link?: string }): Promise<void> {
  return readOwnNotices(ctx, (eb) => eb.and({ link }));
}
