import { z } from 'zod';
import { endpoint, type Refusals } from '../endpoint';
import { clientId, distinct, id, line, pageOf, paging, queryFlag, timeInput, verbatim } from '../fields';
import { limits } from '../limits';
import { personSchema } from './people';
import {
  badRanges,
  checkRanges,
  checkRevision,
  groupMentionsInput,
  mentionsInput,
  postCategories,
  postSchema,
  reactionKinds,
  revisedText,
} from './post-shapes';
import { photoUrl } from './uploads';
import { version } from './writes';

export const postRefusals = {
  mention_not_member: [
    400,
    'You cannot mention someone who is not in the estate: {{names}}. Remove the mention',
  ],
  not_your_building: [403, 'You can mention your own building, but not another'],
  too_many_building_mentions: [
    429,
    'You can mention your building {{limit}} times a day. Remove the mention, or wait until tomorrow',
  ],
  not_resolvable: [409, 'Only help and lost-and-found posts can be resolved'],
  not_an_event: [409, 'This post is not an event with a time'],
  comments_closed: [409, 'Comments on this post are closed'],
  posting_paused: [403, 'An admin has paused your posting: {{reason}}'],
  cannot_pause_admin: [409, 'An admin cannot be paused. Make them a resident first'],
} as const satisfies Refusals;

const postFields = {
  text: verbatim(1, limits.postText),
  mentions: mentionsInput,
  groupMentions: groupMentionsInput,
  category: z.enum(postCategories),
  photoUrls: distinct(z.array(photoUrl).max(limits.postPhotos)),
  important: z.boolean(),
};

/** What only an announcement or an event has. */
const detailFields = {
  buildingIds: distinct(z.array(id).max(limits.buildings)).optional(),
  startsAt: timeInput.nullish(),
  endsAt: timeInput.nullish(),
  place: line(0, limits.eventPlace).optional(),
};

const revisedPostFields = z.object({ ...postFields, ...detailFields, text: revisedText(limits.postText) });

/** A whole post, as its editor holds it. */
export const revisedPostInput = revisedPostFields.superRefine(checkRevision(limits.postText));

export const postApi = {
  list: endpoint('GET /posts', 'member', {
    summary:
      'The feed, newest first. Filters combine. `q` finds all of its words, by their starts, in a post and its comments',
    searchesBy: 'q',
    input: z.object({
      category: z.enum(postCategories).optional(),
      q: line(0, limits.searchText).optional(),
      tag: line(0, 100).optional(),
      mentionsMe: queryFlag.optional(),
      myBuilding: queryFlag.optional(),
      saved: queryFlag.optional(),
      authorId: id.optional(),
      ...paging,
    }),
    output: pageOf(postSchema),
  }),
  important: endpoint('GET /posts/important', 'member', {
    summary: `Important announcements for the caller's building, for ${limits.importantDays} days or until their end`,
    input: z.object(paging),
    output: pageOf(postSchema),
  }),
  mailForecast: endpoint('GET /admin/announcement-mail', 'admin', {
    summary: 'Whom an important announcement would reach by mail, if it were published now',
    input: z.object({
      /** Separated by commas. With none, it is for the whole estate. */
      buildingIds: z
        .string()
        .transform((list) => list.split(','))
        .pipe(z.array(id).max(limits.buildings))
        .optional(),
      /** Where the post is someone else's. */
      authorId: id.optional(),
    }),
    output: z.object({
      /** Null where no mail is set up. `today` is a lower bound, and `later` is the rest of those who get mail. */
      forecast: z.object({ audience: z.int(), today: z.int(), later: z.int() }).nullable(),
    }),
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
        groupMentions: postFields.groupMentions.default([]),
        category: postFields.category.default('general'),
        photoUrls: postFields.photoUrls.default([]),
        important: postFields.important.default(false),
        ...detailFields,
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
  close: endpoint('PUT /posts/:id/closed', 'member', {
    summary:
      "Close or reopen the comments, as the post's author or an admin. What an admin closed, only an admin reopens",
    input: z.object({ closed: z.boolean() }),
    example: { closed: true },
    output: postSchema,
  }),
  follow: endpoint('PUT /posts/:id/following', 'member', {
    summary: 'Follow a post, or mute it. A mention of the caller still gets through a mute',
    input: z.object({ following: z.boolean() }),
    example: { following: true },
    output: postSchema,
  }),
  save: endpoint('PUT /posts/:id/saved', 'member', {
    summary: "Add a post to the caller's saved ones, or take it out",
    input: z.object({ saved: z.boolean() }),
    example: { saved: true },
    output: postSchema,
  }),
  go: endpoint('PUT /posts/:id/going', 'member', {
    summary: 'Say whether the caller is going to an event',
    input: z.object({ going: z.boolean() }),
    example: { going: true },
    output: postSchema,
  }),
  read: endpoint('PUT /posts/:id/read', 'member', {
    summary:
      'Say that the caller has read a post, and its comments up to one. This reads its row in the inbox. With `shownIds`, the comments that were on screen, a mention or a reply in any other stays unread',
    input: z.object({ upTo: id.optional(), shownIds: z.array(id).max(limits.largestPage).optional() }),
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
