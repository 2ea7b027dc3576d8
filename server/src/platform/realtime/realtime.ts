import { setImmediate } from 'node:timers/promises';
import { limits, type ChangeEvent, type ServerEvents } from '@estate/contract';
import { Server } from 'socket.io';
import { afterCommit, type Context, type EstateContext } from '../context';

export const rooms = {
  session: (sessionId: string): string => `session:${sessionId}`,
  user: (userId: string): string => `user:${userId}`,
  /** Hears only ids and counts. Anything private goes to its recipients' own rooms. */
  estate: (estateId: string): string => `estate:${estateId}`,
  /** Those with this chat on screen. */
  watching: (conversationId: string): string => `watching:${conversationId}`,
};

export class Realtime {
  readonly io = new Server({
    serveClient: false,
    maxHttpBufferSize: limits.socketMessageBytes,
    cors: { origin: '*' },
  });

  private hasPeers = false;

  /** Call once the server has an adapter that reaches other processes. */
  relayToPeers(): void {
    this.hasPeers = true;
    this.io.on('relay', (to: string[], name: string, payload: unknown) =>
      this.io.local.to(to).emit(name, payload),
    );
  }

  /** The adapter would hold each event until the database had taken it, and so reorder them for this process's own sockets too. */
  emit<Name extends keyof ServerEvents>(to: string[], name: Name, payload: ServerEvents[Name]): void {
    // To Socket.IO, no rooms means everyone.
    if (to.length === 0) return;
    this.io.local.to(to).emit<string>(name, payload);
    if (this.hasPeers) this.io.serverSideEmit('relay', to, name, payload);
  }

  /** Takes the sockets of some rooms into another, or out of it: at once here, and then on every process. */
  move(from: string[], move: 'socketsJoin' | 'socketsLeave', room: string): void {
    this.io.local.in(from)[move](room);
    if (this.hasPeers) this.io.in(from)[move](room);
  }

  /** The users with a socket in this room, on any process. If one has died and cannot answer, on this one. */
  async usersIn(room: string): Promise<string[]> {
    const sockets = await this.io
      .in(room)
      .fetchSockets()
      .catch(() => this.io.local.in(room).fetchSockets());
    return sockets.map((socket) => (socket.data as { userId: string }).userId);
  }
}

export function emitToUsers<Name extends keyof ServerEvents>(
  ctx: Context,
  userIds: readonly string[],
  name: Name,
  payload: ServerEvents[Name],
): void {
  afterCommit(ctx, () => ctx.services.realtime.emit(userIds.map(rooms.user), name, payload));
}

export function emitToEstate<Name extends keyof ServerEvents>(
  ctx: EstateContext,
  name: Name,
  payload: ServerEvents[Name],
): void {
  afterCommit(ctx, async () => {
    // Writing to thousands of sockets takes a while, so the caller's own reply goes first.
    await setImmediate();
    ctx.services.realtime.emit([rooms.estate(ctx.estate.id)], name, payload);
  });
}

const SPREAD_PER_MEMBER = 10;
const LONGEST_SPREAD = 10_000;
const MOST_AT_ONCE = 20;

/** Tells the whole estate what to fetch again. The more members it has, the longer their apps take turns. */
export function emitChangeToEstate(ctx: EstateContext, change: Omit<ChangeEvent, 'spread'>): void {
  const { length } = ctx.estate.members;
  const spread = length > MOST_AT_ONCE ? Math.min(LONGEST_SPREAD, length * SPREAD_PER_MEMBER) : undefined;
  emitToEstate(ctx, 'changed', { ...change, spread });
}
