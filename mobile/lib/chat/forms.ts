import { chatApi, type Sent } from '@estate/contract';
import { z } from 'zod';

/** One neighbour makes a direct chat, whatever name was typed while several were chosen. */
export const newChatForm = z
  .object({ memberIds: z.array(z.string()), name: z.string() })
  .transform(({ memberIds, name }): Sent<typeof chatApi.open> =>
    memberIds.length > 1 ? { memberIds, name } : { memberIds },
  )
  .pipe(chatApi.open.input);
