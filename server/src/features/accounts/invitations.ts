import { cleanCode, type accountApi, type Received, type Reply } from '@estate/contract';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { networkOf } from '../../platform/http/client-address';
import type { Call } from '../../platform/http/route';

type Invitation = typeof accountApi.invitation;

/** Nobody is signed in yet, so wrong codes count against the caller's network. */
export function findInvitingEstate(
  { db, services }: Context,
  code: string,
  address: string,
): Promise<Reply<Invitation> | undefined> {
  return services.limiter.guess('codeGuess', networkOf(address), () =>
    db
      .selectFrom('estates')
      .select('name as estateName')
      .where('joinCode', '=', cleanCode(code))
      .executeTakeFirst(),
  );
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
