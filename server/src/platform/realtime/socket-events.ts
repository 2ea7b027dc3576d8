import {
  clientEventInputs,
  type Acknowledgement,
  type ClientEventName,
  type ClientEventReplies,
  type RateName,
  type ServerEvents,
} from '@estate/contract';
import type { Socket } from 'socket.io';
import type { z } from 'zod';
import { bearerToken, identify, isMember, requireMember } from '../access/sessions';
import { newContext, type MemberContext, type Services } from '../context';
import { asRefusal, validate } from '../errors';
import { logIfSlow } from '../log';
import { rooms, spreadOf } from './realtime';
import { Turns } from './turns';

export interface SocketEvent<Name extends ClientEventName = ClientEventName> {
  name: Name;
  rate: RateName;
  handle(
    ctx: MemberContext,
    input: z.output<(typeof clientEventInputs)[Name]>,
    socket: Socket,
  ): Promise<ClientEventReplies[Name]>;
}

export function socketEvent<Name extends ClientEventName>(
  name: Name,
  rate: RateName,
  handle: SocketEvent<Name>['handle'],
): SocketEvent {
  return { name, rate, handle };
}

function tokenOf({ handshake }: Socket): string | undefined {
  const { token } = handshake.auth as { token?: unknown };
  return typeof token === 'string' ? token : bearerToken(handshake.headers.authorization);
}

/** Access is checked on every event, since a membership can end while a socket is open. */
async function answer(
  services: Services,
  socket: Socket,
  event: SocketEvent,
  input: unknown,
): Promise<Acknowledgement<ClientEventName>> {
  const startedAt = performance.now();
  try {
    const ctx = requireMember(await identify(newContext(services), tokenOf(socket)));
    return { ok: true, ...(await event.handle(ctx, validate(clientEventInputs[event.name], input), socket)) };
  } catch (error) {
    return { ok: false, error: asRefusal(error, services.log, event.name).body };
  } finally {
    logIfSlow(services.log, event.name, startedAt);
  }
}

function listen(
  services: Services,
  socket: Socket,
  event: SocketEvent,
  inTurn: <T>(work: () => Promise<T>) => Promise<T>,
): void {
  socket.on(event.name, (...args: unknown[]) => {
    const acknowledge = args.find((arg) => typeof arg === 'function');
    services.background.run(async () => {
      const reply = await services.limiter.spend(event.rate, socket.data.userId).then(
        () => inTurn(() => answer(services, socket, event, args[0])),
        (error: unknown) => ({ ok: false, error: asRefusal(error, services.log, event.name).body }),
      );
      acknowledge?.(reply);
    });
  });
}

export function serveSockets(services: Services): void {
  const { io } = services.realtime;
  const events = services.features.flatMap((feature) => feature.socketEvents ?? []);

  // Those who wait for approval connect too, to hear of it.
  io.use((socket, next) => {
    identify(newContext(services), tokenOf(socket)).then(
      (ctx) => {
        socket.data.userId = ctx.userId;
        socket.data.spread = isMember(ctx) ? spreadOf(ctx.estate) : 0;
        socket.data.rooms = [
          rooms.user(ctx.userId),
          rooms.session(ctx.sessionId),
          ...(isMember(ctx) ? [rooms.estate(ctx.estate.id)] : []),
        ];
        next();
      },
      (error: unknown) => {
        const refusal = asRefusal(error, services.log, 'connect');
        next(Object.assign(new Error(refusal.message), { data: refusal.body }));
      },
    );
  });

  const turns = new Turns();
  io.on('connection', (socket) => {
    void socket.join(socket.data.rooms);
    const { userId, spread } = socket.data;
    socket.emit('welcome', {
      wait: turns.waitFor(userId, performance.now()),
      spread,
    } satisfies ServerEvents['welcome']);
    // One socket's events are handled in the order sent, so its messages keep their order.
    let last: Promise<unknown> = Promise.resolve();
    const inTurn = <T>(work: () => Promise<T>): Promise<T> => (last = last.then(work)) as Promise<T>;
    for (const event of events) listen(services, socket, event, inTurn);
  });
}
