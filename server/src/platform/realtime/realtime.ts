import { setImmediate } from 'node:timers/promises';
import { limits, type ChangeEvent, type ServerEvents } from '@estate/contract';
import { Server } from 'socket.io';
import type { EstateView } from '../access/directory';
import { afterCommit, type Context, type EstateContext } from '../context';
import { SendQueue } from './send-queue';

export const rooms = {
  session: (sessionId: string): string => `session:${sessionId}`,
  user: (userId: string): string => `user:${userId}`,
  /** Hears only what every member may see. Anything private goes to its recipients' own rooms. */
  estate: (estateId: string): string => `estate:${estateId}`,
  /** Those with this chat on screen. */
  watching: (conversationId: string): string => `watching:${conversationId}`,
};

type Relayed = [to: string[], name: string, payload: unknown, except: string[]];

/** Each message to the other processes is a query, so events wait this long to share one. */
const RELAY_MILLISECONDS = 10;

export class Realtime {
  readonly io = new Server({
    serveClient: false,
    maxHttpBufferSize: limits.socketMessageBytes,
    cors: { origin: '*' },
  });

  readonly sendQueue = new SendQueue();
  private readonly toRelay: Relayed[] = [];
  private hasPeers = false;

  /** Call once the server has an adapter that reaches other processes. */
  relayToPeers(): void {
    this.hasPeers = true;
    this.io.on('relay', (events: string) => {
      for (const event of JSON.parse(events) as Relayed[]) this.emitHere(...event);
    });
    this.io.on('usersIn', (room: string, answer: (userIds: string[]) => void) =>
      answer(this.localUsersIn(room)),
    );
  }

  /** This process's own sockets are told directly, since the adapter waits for the database and so reorders events. */
  emit<Name extends keyof ServerEvents>(
    to: string[],
    name: Name,
    payload: ServerEvents[Name],
    except: string[] = [],
  ): void {
    if (to.length === 0) return;
    this.emitHere(to, name, payload, except);
    if (this.hasPeers && this.toRelay.push([to, name, payload, except]) === 1)
      setTimeout(() => void this.relayNow(), RELAY_MILLISECONDS);
  }

  /** Takes the sockets of some rooms into another, or out of it: at once here, and then on every process. */
  move(from: string[], move: 'socketsJoin' | 'socketsLeave', room: string): void {
    this.io.local.in(from)[move](room);
    if (this.hasPeers) this.io.in(from)[move](room);
  }

  /**
   * The users with a socket in this room, on every process that answers. Only their ids travel:
   * `fetchSockets` would send each handshake, with its token and address, through the database.
   */
  async usersIn(room: string): Promise<string[]> {
    const here = this.localUsersIn(room);
    if (!this.hasPeers) return here;
    const elsewhere = await new Promise<string[][]>((resolve) =>
      this.io.serverSideEmit('usersIn', room, (_timeout: Error | null, answers: string[][]) =>
        resolve(answers),
      ),
    );
    return here.concat(...elsewhere);
  }

  async close(): Promise<void> {
    await this.relayNow();
    await this.io.close();
  }

  /**
   * A push can name thousands of rooms and is only a banner, so it goes only once another process has been heard.
   * The events go as one string, which the adapter encodes much faster.
   */
  private async relayNow(): Promise<void> {
    const isAlone = (await this.io.sockets.adapter.serverCount()) === 1;
    const events = this.toRelay.splice(0).filter(([, name]) => !isAlone || name !== 'push');
    if (events.length > 0) this.io.serverSideEmit('relay', JSON.stringify(events));
  }

  private emitHere(to: string[], name: string, payload: unknown, except: string[]): void {
    const socketIds = this.localSocketsIn(to);
    for (const id of this.localSocketsIn(except)) socketIds.delete(id);
    this.sendQueue.add([...socketIds], (batch) => this.io.local.to(batch).emit(name, payload));
  }

  private localSocketsIn(names: string[]): Set<string> {
    const open = this.io.sockets.adapter.rooms;
    const socketIds = new Set<string>();
    for (const room of names) open.get(room)?.forEach((id) => socketIds.add(id));
    return socketIds;
  }

  private localUsersIn(room: string): string[] {
    const { sockets } = this.io.sockets;
    return [...this.localSocketsIn([room])].flatMap((id) => sockets.get(id)?.data.userId ?? []);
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
  exceptUserIds: readonly string[] = [],
): void {
  afterCommit(ctx, async () => {
    // Writing to thousands of sockets takes a while, so the caller's own reply goes first.
    await setImmediate();
    ctx.services.realtime.emit([rooms.estate(ctx.estate.id)], name, payload, exceptUserIds.map(rooms.user));
  });
}

const SPREAD_PER_MEMBER = 10;
const LONGEST_SPREAD = 10_000;
const MOST_AT_ONCE = 20;

/** The milliseconds over which this many people's apps spread a fetch that all of them make. */
export function spreadAmong(people: number): number {
  return people > MOST_AT_ONCE ? Math.min(LONGEST_SPREAD, people * SPREAD_PER_MEMBER) : 0;
}

export const spreadOf = ({ standings }: EstateView): number => spreadAmong(standings.size);

/** Tells the whole estate what to fetch again. The more members it has, the longer their apps take turns. */
export function emitChangeToEstate(ctx: EstateContext, change: Omit<ChangeEvent, 'spread'>): void {
  emitToEstate(ctx, 'changed', { ...change, spread: spreadOf(ctx.estate) || undefined });
}
