import { chatApi, type Sent } from '@estate/contract';
import { z } from 'zod';

interface NewChatValues {
  memberIds: string[];
  name: string;
}

export const BLANK_CHAT: NewChatValues = { memberIds: [], name: '' };

/** Only a group that has been named is a draft. Ticks alone would add people to the next chat by mistake. */
export function restoreNewChat(values: NewChatValues): NewChatValues {
  return values.memberIds.length > 1 && values.name.trim() ? values : BLANK_CHAT;
}

/** One neighbour makes a direct chat, whatever name was typed while several were chosen. */
export const newChatForm = z
  .object({ memberIds: z.array(z.string()), name: z.string() })
  .transform(({ memberIds, name }): Sent<typeof chatApi.open> =>
    memberIds.length > 1 ? { memberIds, name } : { memberIds },
  )
  .pipe(chatApi.open.input);

/** What was typed after the words that have been sent. */
export function withoutSentMessage(sent: { body: string }, now: { body: string }): { body: string } {
  return now.body.startsWith(sent.body) ? { body: now.body.slice(sent.body.length) } : now;
}
