import { cleanCode, type accountApi, type Received, type Reply } from '@estate/contract';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { networkOf } from '../../platform/http/client-address';
import type { Call } from '../../platform/http/route';

type Invitation = typeof accountApi.invitation;

/** Nobody is signed in yet, so wrong codes count against the caller's network. */
export async function describeInvitation(
  { db, services }: Context,
  { code }: Received<Invitation>,
  { address }: Call,
): Promise<Reply<Invitation>> {
  await services.limiter.spend('codeGuess', networkOf(address));
  const estate = await db
    .selectFrom('estates')
    .select('name as estateName')
    .where('joinCode', '=', cleanCode(code))
    .executeTakeFirstOrThrow(() => new Refusal('code_not_recognised'));
  await services.limiter.refund('codeGuess', networkOf(address));
  return estate;
}
