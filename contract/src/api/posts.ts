import { z } from 'zod';
import { endpoint, type Refusals } from '../endpoint';
import { clientId, distinct, id, line, pageOf, paging, queryFlag, time, verbatim } from '../fields';
import { limits } from '../limits';
import { asProblem } from '../problems';
import { hasSoundRanges, splitAtMentions, type RichText } from '../rules/rich-text';
import { countCharacters } from '../rules/text';
import { personSchema } from './people';
import { photoSchema, photoUrl } from './uploads';
import { version } from './writes';

export const postRefusals = {
  mention_not_member: [400, 'Someone you mention is not a member of the estate. Remove the mention'],
  not_resolvable: [409, 'Only help and lost-and-found posts can be resolved'],
} as const satisfies Refusals;

export const postCategories = ['general', 'help', 'lost_found', 'event', 'announcement'] as const;
export type PostCategory = (typeof postCategories)[number];

export const reactionKinds = ['like', 'love', 'laugh', 'wow'] as const;
export type ReactionKind = (typeof reactionKinds)[number];

export function isResolvable(category: PostCategory): boolean {
  return category === 'help' || category === 'lost_found';
}

const mentionSchema = z.object({ userId: id, start: z.int().min(0), end: z.int().min(0) });
const mentionsInput = z.array(mentionSchema).max(limits.mentions);

function checkRanges({ text = '', mentions = [] }: Partial<RichText>): boolean {
  return hasSoundRanges({ text, mentions });
}
const badRanges = { ...asProblem('bad_mention'), path: ['mentions'] };

const writingFields = {
  id,
  author: personSchema,
  text: z.string(),
  mentions: z.array(mentionSchema),
  createdAt: time,
  editedAt: time.nullable(),
  editedByAdmin: z.boolean(),
  version,
};

const postCountsSchema = z.object({
  /** Rises with every change, so that a late hint can be told from a new one. */
  revision: z.int(),
  commentCount: z.int(),
  reactions: z.record(z.enum(reactionKinds), z.int()),
});
export type PostCounts = z.output<typeof postCountsSchema>;

const postSchema = postCountsSchema.extend({
  ...writingFields,
  category: z.enum(postCategories),
  hashtags: z.array(z.string()),
  photoUrls: z.array(z.string()),
  photos: z.array(photoSchema),
  important: z.boolean(),
  resolved: z.boolean(),
  myReaction: z.enum(reactionKinds).nullable(),
});
export type Post = z.output<typeof postSchema>;

const commentSchema = z.object({
  ...writingFields,
  postId: id,
  parentId: id.nullable(),
  /** Null, with no text, where a deleted or blocked comment only holds its replies together. */
  author: personSchema.nullable(),
  deleted: z.boolean(),
});
export type PostComment = z.output<typeof commentSchema>;

const postFields = {
  text: verbatim(1, limits.postText),
  mentions: mentionsInput,
  category: z.enum(postCategories),
  photoUrls: distinct(z.array(photoUrl).max(limits.postPhotos)),
  important: z.boolean(),
};

/** An edit leaves its mentions out of the count, since a name that has grown since must not make it fail. */
const revisedText = (limit: number): z.ZodString =>
  verbatim(1, limit, limits.mentions * (limits.displayName + 1));

function checkRevision(limit: number): (rich: Partial<RichText>, ctx: z.RefinementCtx) => void {
  return ({ text = '', mentions = [] }, ctx) => {
    const ownWords = splitAtMentions({ text, mentions })
      .filter(({ kind }) => kind === 'plain')
      .map((part) => part.text);
    if (!checkRanges({ text, mentions }))
      ctx.addIssue({ code: 'custom', path: ['mentions'], params: { problem: 'bad_mention' } });
    else if (countCharacters(ownWords.join('')) > limit)
      ctx.addIssue({ code: 'custom', path: ['text'], ...asProblem('too_long', limit) });
  };
}

const revisedPostFields = z.object({ ...postFields, text: revisedText(limits.postText) });

/** A whole post, as its editor holds it. */
export const revisedPostInput = revisedPostFields.superRefine(checkRevision(limits.postText));

const commentFields = { text: verbatim(1, limits.commentText), mentions: mentionsInput.default([]) };

export const postApi = {
  list: endpoint('GET /posts', 'member', {
    summary: 'The feed, newest first. Filters combine',
    input: z.object({
      category: z.enum(postCategories).optional(),
      tag: line(0, 100).optional(),
      mentionsMe: queryFlag.optional(),
      authorId: id.optional(),
      ...paging,
    }),
    output: pageOf(postSchema),
  }),
  important: endpoint('GET /posts/important', 'member', {
    summary: `Important announcements of the last ${limits.importantDays} days`,
    input: z.object(paging),
    output: pageOf(postSchema),
  }),
  tags: endpoint('GET /tags', 'member', {
    summary: "The estate's most used hashtags that start with a prefix",
    input: z.object({ prefix: line(0, 100).default(''), limit: paging.limit }),
    output: pageOf(z.object({ tag: z.string(), uses: z.int() })),
  }),
  create: endpoint('POST /posts', 'member', {
    summary: 'Write a post',
    input: z
      .object({
        text: postFields.text,
        mentions: postFields.mentions.default([]),
        category: postFields.category.default('general'),
        photoUrls: postFields.photoUrls.default([]),
        important: postFields.important.default(false),
        clientId: clientId.optional(),
      })
      .refine(checkRanges, badRanges),
    output: postSchema,
  }),
  get: endpoint('GET /posts/:id', 'member', { summary: 'One post', output: postSchema }),
  edit: endpoint('PATCH /posts/:id', 'member', {
    summary: 'Edit a post, as its author or an admin. New text replaces the mentions too',
    input: revisedPostFields.extend({ version }).partial().superRefine(checkRevision(limits.postText)),
    output: postSchema,
  }),
  remove: endpoint('DELETE /posts/:id', 'member', { summary: 'Delete a post, as its author or an admin' }),
  resolve: endpoint('PUT /posts/:id/resolved', 'member', {
    summary: 'Mark a help or lost-and-found post as resolved, or not',
    input: z.object({ resolved: z.boolean().default(true) }),
    output: postSchema,
  }),
  react: endpoint('PUT /posts/:id/reaction', 'member', {
    summary: "Set the caller's reaction, replacing any other",
    input: z.object({ kind: z.enum(reactionKinds) }),
    example: { kind: 'love' },
    output: postSchema,
  }),
  unreact: endpoint('DELETE /posts/:id/reaction', 'member', {
    summary: "Remove the caller's reaction",
    output: postSchema,
  }),
  reactions: endpoint('GET /posts/:id/reactions', 'member', {
    summary: 'Who reacted',
    input: z.object(paging),
    output: pageOf(z.object({ person: personSchema, kind: z.enum(reactionKinds) })),
  }),
};

export const commentApi = {
  list: endpoint('GET /posts/:id/comments', 'member', {
    summary: 'Comments, oldest first, each followed by its replies',
    input: z.object(paging),
    output: pageOf(commentSchema),
  }),
  create: endpoint('POST /posts/:id/comments', 'member', {
    summary: 'Comment or reply. A reply to a reply joins the same thread',
    input: z
      .object({ ...commentFields, parentId: id.nullish(), clientId: clientId.optional() })
      .refine(checkRanges, badRanges),
    example: { text: 'I have a ladder you can borrow' },
    output: commentSchema,
  }),
  get: endpoint('GET /comments/:id', 'member', { summary: 'One comment', output: commentSchema }),
  edit: endpoint('PATCH /comments/:id', 'member', {
    summary: 'Edit a comment, as its author or an admin',
    input: z
      .object({ ...commentFields, text: revisedText(limits.commentText), version: version.optional() })
      .superRefine(checkRevision(limits.commentText)),
    example: { text: 'I have two ladders' },
    output: commentSchema,
  }),
  remove: endpoint('DELETE /comments/:id', 'member', {
    summary: 'Delete a comment, as its author or an admin',
  }),
};
