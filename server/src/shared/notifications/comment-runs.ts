/**
 * A follower has one row for all of a post's comments, however many come. It holds the latest comment's writer and
 * words, and the ends of the run of comments that it stands for. A row that has been read starts a new run.
 */
import { sql } from 'kysely';
import { batches } from '../../platform/collections';
import type { EstateTx, Tx } from '../../platform/context';
import { precompiled } from '../../platform/database/precompiled';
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

const sourceOf = (threadId: string): string => `${threadId} comments`;

const extendRuns = precompiled((db, rows: RowsToInsert) => {
  const fresh = (column: string) => sql.ref<never>(`excluded.${column}`);
  const keptWhileUnread = (column: string) =>
    sql<never>`case when notifications.read = 0 then ${sql.ref(`notifications.${column}`)} else ${fresh(column)} end`;
  return insertForEach(db, rows)
    .onConflict((conflict) =>
      conflict.columns(['sourceId', 'userId']).doUpdateSet({
        id: fresh('id'),
        createdAt: fresh('createdAt'),
        actorId: fresh('actorId'),
        preview: fresh('preview'),
        link: fresh('link'),
        lastId: fresh('lastId'),
        read: fresh('read'),
        firstId: keptWhileUnread('firstId'),
        mailState: keptWhileUnread('mailState'),
      }),
    )
    .returning(['userId', 'mailState']);
});

/** `notice` is the comment's. `alertedIds` are pushed a notice of their own about it, and so get no push for this. */
export async function addToRuns(
  tx: EstateTx,
  userIds: string[],
  notice: NewNotice,
  alertedIds: string[],
): Promise<void> {
  const sourceId = sourceOf(notice.itemId);
  const shared = { ...columnsOf(tx, notice), sourceId, firstId: notice.sourceId, lastId: notice.sourceId };
  for (const batch of batches(recipientsOf(tx, userIds, notice))) {
    const told = await extendRuns(tx, { ...shared, idsByUser: newIdsFor(tx, batch) });
    emitInboxChange(tx, told);
    push(tx, { only: batch.filter((userId) => !alertedIds.includes(userId)) }, notice);
    const unmailedIds = told.filter(({ mailState }) => mailState !== 'sent').map(({ userId }) => userId);
    await scheduleMail(tx, unmailedIds, { kind: notice.kind, sourceId });
  }
}

export interface Run {
  userId: string;
  threadId: string;
  firstId: string;
  lastId: string;
}

const selectRuns = ({ db }: Tx) =>
  db
    .selectFrom('notifications')
    .select(['userId', 'threadId', 'firstId', 'lastId'])
    .where('lastId', 'is not', null)
    .$castTo<Run>();

export function runsOfThread(tx: Tx, threadId: string): Promise<Run[]> {
  return selectRuns(tx).where('sourceId', '=', sourceOf(threadId)).execute();
}

/** This person's runs that end in a comment by that writer. */
export function runsEndingWith(tx: Tx, userId: string, actorId: string): Promise<Run[]> {
  return selectRuns(tx)
    .where((eb) => eb.and({ userId, actorId }))
    .execute();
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
