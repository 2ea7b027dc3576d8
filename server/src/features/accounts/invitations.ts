import { cleanCode, rates, type accountApi, type Received, type Reply } from '@estate/contract';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { networkOf } from '../../platform/http/client-address';
import type { Call } from '../../platform/http/route';

type Invitation = typeof accountApi.invitation;

/** The codes that each network has lately tried. Trying one again is no new guess. */
const tried = new LRUCache<string, true>({ max: 10_000, ttl: rates.codeGuess.seconds * 1000 });

/**
 * Nobody is signed in yet, so wrong codes count against the caller's network. Each counts once, since a
 * whole meeting may scan one old poster on one Wi-Fi.
 */
export async function findInvitingEstate(
  { db, services }: Context,
  code: string,
  address: string,
): Promise<Reply<Invitation> | undefined> {
  const [network, joinCode] = [networkOf(address), cleanCode(code)];
  const isGuess = !tried.has(`${network} ${joinCode}`);
  if (isGuess) await services.limiter.spend('codeGuess', network);
  tried.set(`${network} ${joinCode}`, true);
  const estate = await db
    .selectFrom('estates')
    .select('name as estateName')
    .where('joinCode', '=', joinCode)
    .executeTakeFirst();
  if (estate && isGuess) await services.limiter.refund('codeGuess', network);
  return estate;
}

export async function describeInvitation(
  ctx: Context,
  { code }: Received<Invitation>,
  { address }: Call,
): Promise<Reply<Invitation>> {
  const estate = await findInvitingEstate(ctx, code, address);
  if (!estate) throw new Refusal('code_not_recognised');
  return estate;
}
