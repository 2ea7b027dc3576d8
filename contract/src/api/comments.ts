import { z } from 'zod';
import { endpoint } from '../endpoint';
import { clientId, id, pageOf, paging, verbatim } from '../fields';
import { limits } from '../limits';
import { asProblem } from '../problems';
import {
  badRanges,
  checkRanges,
  checkRevision,
  commentSchema,
  groupMentionsInput,
  mentionsInput,
  revisedText,
} from './post-shapes';
import { photoUrl } from './uploads';
import { version } from './writes';

const mentionFields = { mentions: mentionsInput.default([]), groupMentions: groupMentionsInput.default([]) };

const wordsOfComment = verbatim(1, limits.commentText);

export const commentApi = {
  list: endpoint('GET /posts/:id/comments', 'member', {
    summary: 'Comments, oldest first, each followed by its replies',
    input: z.object(paging),
    output: pageOf(commentSchema),
  }),
  create: endpoint('POST /posts/:id/comments', 'member', {
    summary: 'Comment or reply, and follow the post. A reply to a reply joins the same thread',
    input: z
      .object({
        text: verbatim(0, limits.commentText).default(''),
        ...mentionFields,
        photoUrl: photoUrl.nullish(),
        parentId: id.nullish(),
        clientId: clientId.optional(),
      })
      .refine(({ text, photoUrl: photo }) => Boolean(photo) || wordsOfComment.safeParse(text).success, {
        ...asProblem('required'),
        path: ['text'],
      })
      .refine(checkRanges, badRanges),
    example: { text: 'I have a ladder you can borrow' },
    output: commentSchema,
  }),
  get: endpoint('GET /comments/:id', 'member', { summary: 'One comment', output: commentSchema }),
  edit: endpoint('PATCH /comments/:id', 'member', {
    summary: "Edit a comment's text, as its author or an admin",
    input: z
      .object({ text: revisedText(limits.commentText), ...mentionFields, version: version.optional() })
      .superRefine(checkRevision(limits.commentText)),
    example: { text: 'I have two ladders' },
    output: commentSchema,
  }),
  remove: endpoint('DELETE /comments/:id', 'member', {
    summary: 'Delete a comment, as its author or an admin',
  }),
};
