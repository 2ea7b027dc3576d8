import { hash, randomBytes } from 'node:crypto';
import { DAY, HOUR, limits, type Access, type DeviceDescription } from '@estate/contract';
import {
  isTx,
  type Context,
  type MemberContext,
  type MemberTx,
  type UserContext,
  type UserTx,
} from '../context';
import { precompiled } from '../database/precompiled';
import { Refusal } from '../errors';
import { newId } from '../ids';

const LIFETIME = limits.sessionDays * DAY;

export const hashSecret = (secret: string): string => hash('sha256', secret, 'base64url');

export function bearerToken(authorization: string | undefined): string | undefined {
  return /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
}

export const lastUseOf = (expiresAt: number): number => expiresAt - LIFETIME;

export async function openSession(
  { db, now }: Context,
  userId: string,
  device?: DeviceDescription,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ id: newId(now), tokenHash: hashSecret(token), userId, expiresAt: now + LIFETIME, ...device })
    .execute();
  return token;
}

const findCaller = precompiled((db, { tokenHash }: { tokenHash: string }) =>
  db
    .selectFrom('sessions')
    .leftJoin('memberships', (join) =>
      join.onRef('memberships.userId', '=', 'sessions.userId').on('status', '=', 'active'),
    )
    .leftJoin('estates', 'estates.id', 'memberships.estateId')
    .select(['sessions.id', 'sessions.userId', 'expiresAt', 'role', 'estateId', 'directoryStamp'])
    .where('tokenHash', '=', tokenHash),
);

/** Who holds this token, and their estate if they are an active member of one. */
export async function identify(
  ctx: Context,
  token: string | undefined,
): Promise<UserContext | MemberContext> {
  const [session] = token ? await findCaller(ctx, { tokenHash: hashSecret(token) }) : [];
  if (!session || session.expiresAt <= ctx.now) throw new Refusal('unauthorized');

  const { id: sessionId, userId, role, estateId, directoryStamp } = session;
  // Use renews a session, with at most one write an hour. A failure to renew must not fail a read.
  if (lastUseOf(session.expiresAt) < ctx.now - HOUR) {
    await ctx.db
      .updateTable('sessions')
      .set({ expiresAt: ctx.now + LIFETIME })
      .where('id', '=', sessionId)
      .execute()
      .catch((err: unknown) => ctx.services.log.warn({ err }, 'session not renewed'));
  }
  // Spelt out, since a spread costs every request several times as much.
  const { services, db, now, guard } = ctx;
  const estate = estateId && directoryStamp && (await services.directories.get(db, estateId, directoryStamp));
  const caller =
    role && estate
      ? { services, db, now, guard, userId, sessionId, role, estate }
      : { services, db, now, guard, userId, sessionId };
  return isTx(ctx) ? { ...ctx, ...caller } : caller;
}

export function isMember<Ctx extends UserContext>(ctx: Ctx): ctx is Ctx & MemberContext {
  return 'estate' in ctx;
}

export function requireMember<Ctx extends UserContext>(ctx: Ctx): Ctx & MemberContext {
  if (!isMember(ctx)) throw new Refusal('not_member');
  return ctx;
}

export function requireAdmin(ctx: MemberContext): void {
  if (ctx.role !== 'admin') throw new Refusal('admins_only');
}

export function requireOwner(ctx: UserContext, ownerId: string): void {
  if (ctx.userId !== ownerId) throw new Refusal('not_yours');
}

export function requireOwnerOrAdmin(ctx: MemberContext, ownerId: string): void {
  if (ctx.role !== 'admin') requireOwner(ctx, ownerId);
}

export async function authorise(
  ctx: Context,
  access: Exclude<Access, 'public'>,
  token: string | undefined,
): Promise<UserContext> {
  const caller = await identify(ctx, token);
  if (access === 'user') return caller;
  const member = requireMember(caller);
  if (access === 'admin') requireAdmin(member);
  return member;
}

/** Locks the caller's session until the transaction ends, so that nothing is written behind a sign-out or an erasure. */
export async function lockSession(tx: UserTx): Promise<void> {
  await tx.db
    .updateTable('sessions')
    .set({ userId: tx.userId })
    .where('id', '=', tx.sessionId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('unauthorized'));
}

/**
 * Locks the caller's membership until the transaction ends. Their own writes then take turns, so a limit
 * per member cannot be raced, and nothing is created behind the clean-up of their departure.
 */
export async function lockMembership(tx: MemberTx): Promise<void> {
  const locked = await tx.db
    .updateTable('memberships')
    .set({ status: 'active' })
    .where('userId', '=', tx.userId)
    .where('estateId', '=', tx.estate.id)
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (locked.numUpdatedRows === 0n) throw new Refusal('not_member');
}
