import type { Notice, Page } from '@estate/contract';
import { sql } from 'kysely';
import type { MemberContext } from '../../platform/context';
import { found } from '../../platform/errors';
import { idCursor, mapPage, toPage, type Paging } from '../../platform/paging';
import { describePush, emitInboxChange } from './notify';
import { selectInbox } from './rows';

export async function listInbox(ctx: MemberContext, { cursor, limit }: Paging): Promise<Page<Notice>> {
  const before = idCursor(cursor);
  const query = selectInbox(ctx)
    .selectAll()
    .orderBy('id', 'desc')
    .limit(limit + 1);
  const rows = await (before ? query.where('id', '<', before) : query).execute();
  return mapPage(
    toPage(rows, limit, ({ id }) => id),
    ({ id, itemId, read, createdAt, kind, actorId, preview, link, from, to }) => ({
      ...describePush(
        { kind, actorId, preview, link, window: from && to ? { from, to } : undefined },
        ctx.estate,
      ),
      id,
      itemId,
      read: read === 1,
      createdAt: ctx.estate.zone.format(createdAt),
    }),
  );
}

export function countUnread(ctx: MemberContext): Promise<{ count: number }> {
  // A literal, so that the planner can use the partial index.
  return selectInbox(ctx)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('read', '=', sql.lit(0))
    .executeTakeFirstOrThrow();
}

const readingOwn = ({ db, userId }: MemberContext) =>
  db.updateTable('notifications').set({ read: 1 }).where('userId', '=', userId);

export async function markRead(ctx: MemberContext, id: string): Promise<void> {
  found(await readingOwn(ctx).where('id', '=', id).returning('id').executeTakeFirst());
  emitInboxChange(ctx, [ctx]);
}

/** With a link, only those that lead there. */
export async function markAllRead(ctx: MemberContext, { link }: { link?: string }): Promise<void> {
  const unread = readingOwn(ctx).where('read', '=', sql.lit(0));
  await (link ? unread.where('link', '=', link) : unread).execute();
  emitInboxChange(ctx, [ctx]);
}
