/**
 * A follower has one row for all of a post's comments, however many come. It holds the latest comment's writer and
 * words, and the ends of the run of comments that it stands for. A row that has been read starts a new run.
 */
import { notificationApi } from '@estate/contract';
import { sql, type RawBuilder } from 'kysely';
import { batches, groupBy } from '../../platform/collections';
import type { EstateTx, Tx } from '../../platform/context';
import { isAmong, precompiled } from '../../platform/database/precompiled';
import { scheduleMail } from '../mail/news-mail';
import { previewOf } from '../people/stored-text';
import {
  columnsOf,
  emitInboxChange,
  insertForEach,
  newIdsFor,
  push,
  recipientsOf,
  type NewNotice,
  type RowsToInsert,
} from './notify';
import type { NoticeRow } from './tables';

const sourceOf = (threadId: string): string => `${threadId} comments`;

type Latest = Pick<NoticeRow, 'sourceId' | 'createdAt' | 'actorId' | 'preview' | 'link'> & { lastId: string };

/** A row that is unread and on top of its inbox keeps its id. In a busy thread, that spares most of the index writes. */
const extendInPlace = precompiled((db, { userIds, sourceId, ...latest }: Latest & { userIds: string }) =>
  db
    .updateTable('notifications')
    .set(latest)
    .where('sourceId', '=', sourceId)
    .where(isAmong(db, 'userId', userIds))
    .where('read', '=', 0)
    .where('lastId', '<', latest.lastId)
    .where(
      sql<boolean>`not exists (select 1 from notifications as later
        where later."userId" = notifications."userId" and later.id > notifications.id)`,
    )
    .returning(['userId', 'mailState', 'firstId']),
);

const bringToTop = precompiled((db, rows: RowsToInsert) => {
  const choose = (column: string, isKept: RawBuilder<unknown>) =>
    sql<never>`case when ${isKept} then ${sql.ref(`notifications.${column}`)} else ${sql.ref(`excluded.${column}`)} end`;
  // A comment that waited for the post's lock can be older than one that is stored.
  const ofLatest = (column: string) => choose(column, sql`notifications."lastId" > excluded."lastId"`);
  return insertForEach(db, rows)
    .onConflict((conflict) =>
      conflict.columns(['sourceId', 'userId']).doUpdateSet((eb) => ({
        id: eb.ref('excluded.id'),
        createdAt: eb.ref('excluded.createdAt'),
        read: eb.ref('excluded.read'),
        actorId: ofLatest('actorId'),
        preview: ofLatest('preview'),
        link: ofLatest('link'),
        lastId: ofLatest('lastId'),
        firstId: choose(
          'firstId',
          sql`notifications.read = 0 and notifications."firstId" < excluded."firstId"`,
        ),
        mailState: choose('mailState', sql`notifications.read = 0`),
      })),
    )
    .returning(['userId', 'mailState', 'firstId']);
});

/** `notice` is the comment's. `alertedIds` are pushed a notice of their own about it, and so get no push for this. */
export async function addToRuns(
  tx: EstateTx,
  userIds: string[],
  notice: NewNotice,
  alertedIds: string[],
): Promise<void> {
  const sourceId = sourceOf(notice.itemId);
  const lastId = notice.sourceId;
  const shared = { ...columnsOf(tx, notice), sourceId, firstId: lastId, lastId };
  const { createdAt, actorId, preview, link } = shared;
  const latest = { sourceId, lastId, createdAt, actorId, preview, link };
  for (const batch of batches(recipientsOf(tx, userIds, notice))) {
    const told = await extendInPlace(tx, { ...latest, userIds: JSON.stringify(batch) });
    const doneIds = new Set(told.map(({ userId }) => userId));
    const otherIds = batch.filter((userId) => !doneIds.has(userId));
    if (otherIds.length > 0)
      told.push(...(await bringToTop(tx, { ...shared, idsByUser: newIdsFor(tx, otherIds) })));
    // A row that was unread already leaves the bell's count as it is, so only an open inbox has to ask.
    for (const [isNew, rows] of groupBy(told, ({ firstId }) => firstId === lastId))
      emitInboxChange(tx, rows, isNew ? undefined : [notificationApi.list.path]);
    push(tx, { only: batch.filter((userId) => !alertedIds.includes(userId)) }, notice);
    const unmailedIds = told.filter(({ mailState }) => mailState !== 'sent').map(({ userId }) => userId);
    await scheduleMail(tx, unmailedIds, { kind: notice.kind, sourceId });
  }
}

export type Run = Pick<NoticeRow, 'userId' | 'actorId'> & { firstId: string; lastId: string };

export function runsOfThread({ db }: Tx, threadId: string): Promise<Run[]> {
  return db
    .selectFrom('notifications')
    .select(['userId', 'actorId', 'firstId', 'lastId'])
    .where('sourceId', '=', sourceOf(threadId))
    .$castTo<Run>()
    .execute();
}

/** The threads that have a run like this. */
export async function threadsWithRuns(
  { db }: Tx,
  like: Partial<Pick<NoticeRow, 'userId' | 'mailState'>> & { actorId: string },
): Promise<string[]> {
  const rows = await db
    .selectFrom('notifications')
    .select('itemId')
    .distinct()
    .where((eb) => eb.and(like))
    .where('lastId', 'is not', null)
    .orderBy('itemId')
    .execute();
  return rows.map(({ itemId }) => itemId);
}

/** Makes these people's runs end in another comment. With none, their rows go. */
export async function endRunsAt(
  { db }: Tx,
  threadId: string,
  userIds: string[],
  comment?: Omit<NewNotice, 'kind'> & { createdAt: number },
): Promise<void> {
  for (const batch of batches(userIds)) {
    const theirs = sql<boolean>`"sourceId" = ${sourceOf(threadId)} and "userId" in (${sql.join(batch)})`;
    if (!comment) await db.deleteFrom('notifications').where(theirs).execute();
    else {
      const { sourceId: lastId, actorId, link, createdAt, preview } = comment;
      const latest = { lastId, actorId, link, createdAt, preview: previewOf(preview) };
      await db.updateTable('notifications').set(latest).where(theirs).execute();
    }
  }
}

/** For a reader who has stopped short of the latest comment. `nextId` is the first that they have not read. */
export async function startRunAt(tx: Tx, userId: string, threadId: string, nextId: string): Promise<void> {
  const moved = await tx.db
    .updateTable('notifications')
    .set({ firstId: nextId })
    .where((eb) => eb.and({ sourceId: sourceOf(threadId), userId, read: 0 }))
    .where('firstId', '<', nextId)
    .where('lastId', '>=', nextId)
    .returning('userId')
    .execute();
  emitInboxChange(tx, moved);
}
