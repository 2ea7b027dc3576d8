import type { EstateTx } from '../../platform/context';
import { emitToUsers } from '../../platform/realtime/realtime';
import { lockConversation, partnerOf } from './conversations';
import { removeParticipant } from './groups';

/** They leave each group. A direct chat stays for the other person, who can read it but no longer write. */
export async function leaveChats(tx: EstateTx, userId: string): Promise<void> {
  const theirs = await tx.db
    .selectFrom('participants')
    .innerJoin('conversations', 'conversations.id', 'participants.conversationId')
    .selectAll('conversations')
    .where('userId', '=', userId)
    .where('estateId', '=', tx.estate.id)
    .orderBy('id')
    .execute();

  for (const { id } of theirs.filter(({ kind }) => kind === 'group')) {
    await lockConversation(tx, id);
    await removeParticipant(tx, id, userId);
  }
  const partnerIds = theirs.flatMap((conversation) => partnerOf(conversation, userId) ?? []);
  emitToUsers(tx, partnerIds, 'changed', { topic: 'conversations' });
}
