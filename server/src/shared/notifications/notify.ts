import { preferenceOf, type NotificationKind, type Push, type Interval } from '@estate/contract';
import { sql, type Insertable } from 'kysely';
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
import { toFlag, type Tables } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { emitToUsers } from '../../platform/realtime/realtime';
import { scheduleMail } from '../mail/news-mail';
import { previewOf, readPlainText } from '../people/stored-text';
import './tables';
import { findTargets, type Audience } from './targets';

export interface NewPush {
  kind: NotificationKind;
  actorId: string | null;
  /** In the form that `storeText` gives. Its start is shown. */
  preview: string;
  /** The time that it is about, such as a loan's. */
  window?: Interval;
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

/** They stay on top of the inbox until they are retracted, marked by `markNoticesRead`, or their time is over. */
const AWAITING_ANSWER: NotificationKind[] = [
  'parking_asked',
  'parking_asked_weekly',
  'parking_more_time',
  'parking_proposed',
  'join_requested',
  'reported',
];

export function describePush({ kind, actorId, preview, window, link }: NewPush, estate: EstateView): Push {
  const { text, standIns } = readPlainText(preview, estate);
  return {
    kind,
    actor: actorId ? estate.person(actorId) : null,
    preview: text,
    standIns,
    window: window ? estate.zone.formatWindow(window) : null,
    link,
  };
}

/** Pushes to active members' devices after the commit, leaving nothing in their inboxes. */
export function push(ctx: EstateContext, audience: Audience, news: NewPush): void {
  const { actorId } = news;
  const preference = news.urgent ? null : preferenceOf[news.kind];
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

export function emitInboxChange(ctx: Context, rows: { userId: string }[]): void {
  emitToUsers(
    ctx,
    rows.map(({ userId }) => userId),
    'changed',
    { topic: 'notifications' },
  );
}

type SharedColumns = Omit<Insertable<Tables['notifications']>, 'id' | 'userId'>;

const insertNotices = precompiled((db, { idsByUser, ...shared }: SharedColumns & { idsByUser: string }) =>
  db
    .insertInto('notifications')
    .columns(['userId', 'id', ...(Object.keys(shared) as (keyof Tables['notifications'])[])])
    // Without a `where`, SQLite would read the `on` as a join's.
    .expression(
      sql`select key, value, ${sql.join(Object.values(shared))} from ${entriesOf(db, idsByUser)} where true`,
    )
    .onConflict((conflict) => conflict.columns(['sourceId', 'userId']).doNothing())
    .returning('userId'),
);

/** Writes to each person's inbox in this transaction, then pushes and mails. Never to the actor, and never twice. */
export async function notify(tx: EstateTx, userIds: Iterable<string>, notice: NewNotice): Promise<void> {
  const { kind, actorId, link, sourceId, itemId } = notice;
  const recipients = [...new Set(userIds)].filter(
    (userId) => userId !== actorId && tx.estate.isActive(userId),
  );
  const shared = {
    kind,
    actorId,
    link,
    sourceId,
    itemId,
    threadId: notice.threadId ?? null,
    awaitsAnswer: toFlag(AWAITING_ANSWER.includes(kind)),
    urgent: toFlag(notice.urgent ?? false),
    withdrawn: 0 as const,
    estateId: tx.estate.id,
    createdAt: tx.now,
    preview: previewOf(notice.preview),
    from: notice.window?.from ?? null,
    to: notice.window?.to ?? null,
    blockable: toFlag(notice.blockable ?? false),
    read: 0 as const,
  };

  for (const batch of batches(recipients)) {
    const idsByUser = JSON.stringify(Object.fromEntries(batch.map((userId) => [userId, newId(tx.now)])));
    const told = await insertNotices(tx, { ...shared, idsByUser });
    emitInboxChange(tx, told);
    const toldIds = told.map(({ userId }) => userId);
    push(tx, { only: toldIds }, notice);
    await scheduleMail(tx, toldIds, notice);
  }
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
