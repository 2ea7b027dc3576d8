import { z } from 'zod';
import { id, time, verbatim } from '../fields';
import { limits } from '../limits';
import { asProblem } from '../problems';
import { joinMentions, type WrittenText } from '../rules/group-mentions';
import { hasSoundRanges, splitAtMentions } from '../rules/rich-text';
import { countCharacters } from '../rules/text';
import { personSchema, standInsSchema } from './people';
import { photoSchema } from './uploads';
import { version } from './writes';

export const postCategories = ['general', 'help', 'lost_found', 'event', 'announcement'] as const;
export type PostCategory = (typeof postCategories)[number];

export const reactionKinds = ['like', 'love', 'laugh', 'wow'] as const;
export type ReactionKind = (typeof reactionKinds)[number];

export function isResolvable(category: PostCategory): boolean {
  return category === 'help' || category === 'lost_found';
}

const range = { start: z.int().min(0), end: z.int().min(0) };
const mentionSchema = z.object({ userId: id, ...range });
/** `group` is a building's id, or `board`. */
const groupMentionSchema = z.object({ group: id, ...range });

export const mentionsInput = z.array(mentionSchema).max(limits.mentions);
export const groupMentionsInput = z.array(groupMentionSchema).max(limits.mentions);

export function checkRanges(written: Partial<WrittenText>): boolean {
  return hasSoundRanges(joinMentions(written));
}
export const badRanges = { ...asProblem('bad_mention'), path: ['mentions'] };

/** An edit leaves its mentions out of the count, since a name that has grown since must not make it fail. */
export const revisedText = (limit: number): z.ZodString =>
  verbatim(1, limit, limits.mentions * (limits.displayName + 1));

export function checkRevision(limit: number): (written: Partial<WrittenText>, ctx: z.RefinementCtx) => void {
  return (written, ctx) => {
    const ownWords = splitAtMentions(joinMentions(written))
      .filter(({ kind }) => kind === 'plain')
      .map((part) => part.text);
    if (!checkRanges(written)) ctx.addIssue({ code: 'custom', ...badRanges });
    else if (countCharacters(ownWords.join('')) > limit)
      ctx.addIssue({ code: 'custom', path: ['text'], ...asProblem('too_long', limit) });
  };
}

const writingFields = {
  id,
  author: personSchema,
  text: z.string(),
  mentions: z.array(mentionSchema),
  groupMentions: z.array(groupMentionSchema),
  createdAt: time,
  editedAt: time.nullable(),
  editedByAdmin: z.boolean(),
  version,
};

/** They leave out whomever the reader has blocked. */
const postCountsSchema = z.object({
  /** Rises with every change, so that a late hint can be told from a new one. */
  revision: z.int(),
  commentCount: z.int(),
  reactions: z.record(z.enum(reactionKinds), z.int()),
  goingCount: z.int(),
  /** `text` is its start, on one line. */
  latestComment: z
    .object({ id, author: personSchema, text: z.string(), standIns: standInsSchema })
    .nullable(),
});
export type PostCounts = z.output<typeof postCountsSchema>;

const matchSchema = z.object({
  /** Null where the line is in the post itself. */
  commentId: id.nullable(),
  author: personSchema,
  line: z.string(),
  ranges: z.array(z.object(range)),
  standIns: standInsSchema,
});
export type PostMatch = z.output<typeof matchSchema>;

export const postSchema = postCountsSchema.extend({
  ...writingFields,
  category: z.enum(postCategories),
  hashtags: z.array(z.string()),
  photoUrls: z.array(z.string()),
  photos: z.array(photoSchema),
  important: z.boolean(),
  /** Until when an important announcement stays above the Feed. */
  pinnedUntil: time.nullable(),
  /** The buildings that an announcement is for. None means the whole estate. */
  buildingIds: z.array(id),
  buildingNames: z.array(z.string()),
  /** When an event starts. */
  startsAt: time.nullable(),
  /** When an event or an announcement ends. */
  endsAt: time.nullable(),
  place: z.string(),
  resolved: z.boolean(),
  /** Who has closed the comments, if anyone. */
  closedBy: z.enum(['author', 'admin']).nullable(),
  myReaction: z.enum(reactionKinds).nullable(),
  following: z.boolean(),
  saved: z.boolean(),
  going: z.boolean(),
  /** Others' comments since the caller last read it. Null if they have never opened it, and do not follow it. */
  newComments: z.int().nullable(),
  /** In search results only. */
  match: matchSchema.optional(),
});
export type Post = z.output<typeof postSchema>;

export const commentSchema = z.object({
  ...writingFields,
  postId: id,
  parentId: id.nullable(),
  /** Null, with no text, where a deleted or blocked comment only holds its replies together. */
  author: personSchema.nullable(),
  photo: photoSchema.nullable(),
  deleted: z.boolean(),
});
export type PostComment = z.output<typeof commentSchema>;
