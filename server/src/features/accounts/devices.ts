import type { accountApi, DeviceDescription, Received, Reply } from '@estate/contract';
import { lastUseOf, openSession } from '../../platform/access/sessions';
import {
  afterCommit,
  type Context,
  type MemberContext,
  type Tx,
  type UserContext,
} from '../../platform/context';
import type { Job } from '../../platform/jobs';
import { idCursor, mapPage, toPage } from '../../platform/paging';
import { emitToUsers, rooms } from '../../platform/realtime/realtime';

type ListSessions = typeof accountApi.sessions;

/** Newest first. */
export async function listSessions(
  { db, now, userId, sessionId, estate }: MemberContext,
  { cursor, limit }: Received<ListSessions>,
): Promise<Reply<ListSessions>> {
  const before = idCursor(cursor);
  let query = db.selectFrom('sessions').selectAll().where('userId', '=', userId).where('expiresAt', '>', now);
  if (before) query = query.where('id', '<', before);
  const rows = await query
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return mapPage(
    toPage(rows, limit, ({ id }) => id),
    ({ id, system, browser, expiresAt }) => ({
      id,
      system: system ?? null,
      browser: browser ?? null,
      lastUsedAt: estate.zone.format(lastUseOf(expiresAt)),
      current: id === sessionId,
    }),
  );
}

/** Returns the new session's token. */
export function startSession(tx: Tx, userId: string, device?: DeviceDescription): Promise<string> {
  emitToUsers(tx, [userId], 'changed', { topic: 'sessions' });
  return openSession(tx, userId, device);
}

function disconnect(ctx: Context, sessionId: string): void {
  afterCommit(ctx, ({ services }) =>
    services.realtime.io.in(rooms.session(sessionId)).disconnectSockets(true),
  );
}

/** For sessions that a command has ended, since it cannot reach the server's sockets. */
export const disconnectSessions: Job<{ sessionIds: string[] }> = {
  kind: 'disconnect-sessions',
  async run(tx, { sessionIds }) {
    for (const id of sessionIds) disconnect(tx, id);
  },
};

/** The session's push token and socket go with it. */
export async function endSession(ctx: UserContext, id: string): Promise<boolean> {
  const ended = await ctx.db
    .deleteFrom('sessions')
    .where('id', '=', id)
    .where('userId', '=', ctx.userId)
    .executeTakeFirst();
  if (ended.numDeletedRows === 0n) return false;
  disconnect(ctx, id);
  emitToUsers(ctx, [ctx.userId], 'changed', { topic: 'sessions' });
  return true;
}
