import type { OperandValueExpressionOrList } from 'kysely';
import type { EstateTx } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { emitToUsers } from '../../platform/realtime/realtime';

/** The chats about an item follow its title. Once the item is gone they stay, with none. */
export async function retitleChats(
  tx: EstateTx,
  subjectIds: OperandValueExpressionOrList<Tables, 'conversations', 'subjectId'>,
  subjectTitle: string | null,
): Promise<void> {
  const chats = await tx.db
    .updateTable('conversations')
    .set({ subjectTitle })
    .where('subjectId', 'in', subjectIds)
    .returning(['creatorId', 'inviteeId'])
    .execute();
  const talkerIds = chats.flatMap(({ creatorId, inviteeId }) => [creatorId, inviteeId ?? creatorId]);
  emitToUsers(tx, talkerIds, 'changed', { topic: 'conversations' });
}
