import type { Greeting } from '@estate/contract';
import { transact, type MemberContext } from '../../platform/context';
import { emitToUsers } from '../../platform/realtime/realtime';
import { openDirectChat } from '../chat/opening';
import { sendMessage } from '../chat/sending';
import type { GreetingRow } from './tables';

const WAVE = '👋';

export function describeGreeting({ fromId, conversationId }: GreetingRow, viewerId: string): Greeting {
  return { mine: fromId === viewerId, conversationId };
}

export function greet(ctx: MemberContext, toId: string): Promise<Greeting> {
  return transact(ctx, async (tx) => {
    // Opening the chat also holds it, so greetings between one pair take turns.
    const conversationId = await openDirectChat(tx, toId);
    const earlier = await tx.db
      .selectFrom('greetings')
      .selectAll()
      .where('conversationId', '=', conversationId)
      .executeTakeFirst();
    if (earlier) return describeGreeting(earlier, tx.userId);

    const row = { conversationId, estateId: tx.estate.id, fromId: tx.userId, toId, createdAt: tx.now };
    await tx.db.insertInto('greetings').values(row).execute();
    await sendMessage(tx, conversationId, { body: WAVE });
    emitToUsers(tx, [tx.userId, toId], 'changed', { topic: 'members' });
    return describeGreeting(row, tx.userId);
  });
}
