import {
  newsRules,
  type EndpointPath,
  type NotificationKind,
  type Push,
  type Interval,
} from '@estate/contract';
import { sql, type InsertQueryBuilder, type InsertResult } from 'kysely';
import type { EstateView } from '../../platform/access/directory';
import { batches } from '../../platform/collections';
import {
  afterCommit,
  type Context,
  type EstateContext,
  type EstateTx,
  type Tx,
} from '../../platform/context';
import { entriesOf, precompiled } from '../../platform/database/precompiled';
import { toFlag, type Db, type Tables } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { emitToUsers, spreadAmong } from '../../platform/realtime/realtime';
import { scheduleMail } from '../mail/news-mail';
import { previewOf, readPlainText } from '../people/stored-text';
import type { NoticeRow } from './tables';
import { findTargets, type Audience } from './targets';

export interface NewPush {
  kind: NotificationKind;
  actorId: string | null;
  /** In the form that `storeText` gives. Its start is shown. */
  preview: string;
  /** The time that it is about, such as a loan's. */
  window?: Interval;
  /** How many later times it is about, besides that one. */
  moreTimes?: number;
  link: string;
  /** Hidden from those who have blocked the actor. */
  blockable?: boolean;
  /** Pushed whatever the preferences say. */
  urgent?: boolean;
}

export interface NewNotice extends NewPush {
  /** A person is notified at most once for each source. */
  sourceId: string;
  /** The item whose deletion removes the notification. */
  itemId: string;
  /** Notices with the same one share a row in the inbox. */
  threadId?: string;
}

export function describePush(
  { kind, actorId, preview, window, moreTimes, link }: NewPush,
  estate: EstateView,
): Push {
  const { text, standIns } = readPlainText(preview, estate);
  return {
    kind,
    actor: actorId ? estate.person(actorId) : null,
    preview: text,
    standIns,
    window: window ? estate.zone.formatWindow(window) : null,
    ...(moreTimes ? { moreTimes } : {}),
    link,
  };
}

/** Pushes to active members' devices after the commit, leaving nothing in their inboxes. */
export function push(ctx: EstateContext, audience: Audience, news: NewPush): void {
  const { actorId } = news;
  const preference = news.urgent ? null : newsRules[news.kind].preference;
  if ('only' in audience && audience.only.length === 0) return;

  const filter = { estateId: ctx.estate.id, preference, actorId, blockable: news.blockable ?? false };

  afterCommit(ctx, async (committed) => {
    const { services } = committed;
    const targets = await findTargets(committed, audience, filter);
    if (targets.length > 0)
      await services.pushSender.send(
        targets,
        describePush({ ...news, preview: previewOf(news.preview) }, ctx.estate),
      );
  });
}

/** With `paths`, only those replies have changed. */
export function emitInboxChange(ctx: Context, rows: { userId: string }[], paths?: EndpointPath[]): void {
  const userIds = rows.map(({ userId }) => userId);
  emitToUsers(ctx, userIds, 'changed', {
    topic: 'notifications',
    paths,
    spread: spreadAmong(userIds.length) || undefined,
  });
}

type SharedColumns = Omit<NoticeRow, 'id' | 'userId'>;

export function columnsOf(tx: EstateTx, notice: NewNotice): SharedColumns {
  const { kind, actorId, link, sourceId, itemId, threadId = null, moreTimes = 0 } = notice;
  return {
    ...{ kind, actorId, link, sourceId, itemId, threadId, moreTimes },
    ...{ read: 0, withdrawn: 0, toldAs: null, mailState: null, firstId: null, lastId: null },
    awaitsAnswer: toFlag(newsRules[kind].awaitsAnswer),
    urgent: toFlag(notice.urgent ?? false),
    blockable: toFlag(notice.blockable ?? false),
    estateId: tx.estate.id,
    createdAt: tx.now,
    preview: previewOf(notice.preview),
    from: notice.window?.from ?? null,
    to: notice.window?.to ?? null,
  };
}

export type RowsToInsert = SharedColumns & { idsByUser: string };

export function newIdsFor({ now }: Tx, userIds: string[]): string {
  return JSON.stringify(Object.fromEntries(userIds.map((userId) => [userId, newId(now)])));
}

export function insertForEach(
  db: Db,
  { idsByUser, ...shared }: RowsToInsert,
): InsertQueryBuilder<Tables, 'notifications', InsertResult> {
  return (
    db
      .insertInto('notifications')
      .columns(['userId', 'id', ...(Object.keys(shared) as (keyof NoticeRow)[])])
      // Without a `where`, SQLite would read the `on` of a conflict clause as a join's.
      .expression(
        sql`select key, value, ${sql.join(Object.values(shared))} from ${entriesOf(db, idsByUser)} where true`,
      )
  );
}

const insertNotices = precompiled((db, rows: RowsToInsert) =>
  insertForEach(db, rows)
    .onConflict((conflict) => conflict.columns(['sourceId', 'userId']).doNothing())
    .returning('userId'),
);

export function recipientsOf(
  { estate }: EstateTx,
  userIds: Iterable<string>,
  { actorId }: NewPush,
): string[] {
  return [...new Set(userIds)].filter((userId) => userId !== actorId && estate.isActive(userId));
}

/** Writes to each person's inbox in this transaction, then pushes and mails. Never to the actor, and never twice. */
export async function notify(tx: EstateTx, userIds: Iterable<string>, notice: NewNotice): Promise<void> {
  const shared = columnsOf(tx, notice);
  for (const batch of batches(recipientsOf(tx, userIds, notice))) {
    const told = await insertNotices(tx, { ...shared, idsByUser: newIdsFor(tx, batch) });
    emitInboxChange(tx, told);
    // The caller's order is kept, since only the first few may get a mail.
    const isTold = new Set(told.map(({ userId }) => userId));
    const toldIds = batch.filter((userId) => isTold.has(userId));
    push(tx, { only: toldIds }, notice);
    await scheduleMail(tx, toldIds, notice);
  }
}

/** For a change to an item that its notices show, but do not store. */
export async function emitToHolders(tx: Tx, itemId: string): Promise<void> {
  const holders = tx.db.selectFrom('notifications').select('userId').distinct().where('itemId', '=', itemId);
  emitInboxChange(tx, await holders.execute());
}

/** After an edit, no inbox keeps the old words. */
export async function reviseNotices(tx: Tx, sourceId: string, stored: string): Promise<void> {
  const notices = tx.db.updateTable('notifications').where('sourceId', '=', sourceId);
  emitInboxChange(
    tx,
    await notices
      .set({ preview: previewOf(stored) })
      .returning('userId')
      .execute(),
  );
}

export async function retractNotices(tx: Tx, by: 'sourceId' | 'itemId', id: string): Promise<void> {
  emitInboxChange(
    tx,
    await tx.db.deleteFrom('notifications').where(by, '=', id).returning('userId').execute(),
  );
}

/** For news that stays on record but no longer needs anyone, so that it is not mailed either. */
export async function markNoticesRead(tx: Tx, by: 'sourceId' | 'itemId', id: string): Promise<void> {
  const waiting = tx.db
    .updateTable('notifications')
    .where(by, '=', id)
    .where((eb) => eb('read', '=', 0).or('awaitsAnswer', '=', 1));
  emitInboxChange(tx, await waiting.set({ read: 1, awaitsAnswer: 0 }).returning('userId').execute());
}
