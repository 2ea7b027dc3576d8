import { z } from 'zod';
import { endpoint, type Refusals } from '../endpoint';
import { limits } from '../limits';
import { conversationDetailSchema, otherMemberIds } from './chat';

export const groupRefusals = {
  not_a_group: [409, 'A direct chat stays between two people. Start a group instead'],
  group_full: [409, `A group holds at most ${limits.groupMembers} people`],
  creator_only: [403, 'Only the person who manages this group can remove others'],
} as const satisfies Refusals;

export const groupApi = {
  add: endpoint('POST /conversations/:id/members', 'member', {
    summary: 'Add people to a group. They see its messages from now on',
    input: z.object({ userIds: otherMemberIds }),
    example: { userIds: ['a-neighbour'] },
    output: conversationDetailSchema,
  }),
  remove: endpoint('DELETE /conversations/:id/members/:userId', 'member', {
    summary: 'Leave a group or, as its manager, remove someone',
  }),
};
