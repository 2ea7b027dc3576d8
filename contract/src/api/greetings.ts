import { z } from 'zod';
import { endpoint } from '../endpoint';
import { id, pageOf, paging } from '../fields';
import { memberSchema } from './people';

const greetingSchema = z.object({
  /** False where the other person said hi first. */
  mine: z.boolean(),
  conversationId: id,
});
export type Greeting = z.output<typeof greetingSchema>;

const newcomerSchema = memberSchema.extend({ greeting: greetingSchema.nullable() });
export type Newcomer = z.output<typeof newcomerSchema>;

export const greetingApi = {
  newcomers: endpoint('GET /members/new', 'member', {
    summary: "Neighbours who joined lately: the caller's building first, then the newest",
    input: z.object(paging),
    output: pageOf(newcomerSchema),
  }),
  greet: endpoint('POST /members/:id/greeting', 'member', {
    summary: 'Say hi with a direct message. A pair has one greeting, and a repeat returns it',
    rate: 'message',
    output: greetingSchema,
  }),
};
