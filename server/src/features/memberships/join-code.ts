import { JOIN_CODE_LENGTH, links, type membershipApi, type Reply } from '@estate/contract';
import { touchDirectory } from '../../platform/access/directory';
import { transact, type Context, type MemberContext, type Tx } from '../../platform/context';
import { newCode } from '../../platform/ids';
import { publicUrlOf } from '../../platform/settings';
import { emitToAdmins } from './changes';

type JoinCode = Reply<typeof membershipApi.joinCode>;

export function describeJoinCode({ services }: Context, joinCode: string): JoinCode {
  return { joinCode, link: publicUrlOf(services.settings) + links.invite(joinCode) };
}

/** Call after `touchDirectory`. */
export async function replaceJoinCode(tx: Tx, estateId: string): Promise<string> {
  const joinCode = newCode(JOIN_CODE_LENGTH);
  await tx.db.updateTable('estates').set({ joinCode }).where('id', '=', estateId).execute();
  return joinCode;
}

export function renewJoinCode(ctx: MemberContext): Promise<JoinCode> {
  return transact(ctx, async (tx) => {
    await touchDirectory(tx, tx.estate.id);
    await emitToAdmins(tx, tx.estate.id);
    return describeJoinCode(tx, await replaceJoinCode(tx, tx.estate.id));
  });
}
