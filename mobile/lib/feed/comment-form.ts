import { commentApi, type RichText } from '@estate/contract';
import { z } from 'zod';

export interface CommentValues extends RichText {
  replyTo: { id: string; name: string } | null;
}

export const BLANK_COMMENT: CommentValues = { text: '', mentions: [], replyTo: null };

export const commentEditSchema = commentApi.edit.input as z.ZodType<RichText, RichText>;

export const commentFormSchema = z
  .custom<CommentValues>()
  .transform(({ replyTo, ...rich }): z.input<typeof commentApi.create.input> => ({
    ...rich,
    parentId: replyTo?.id,
  }))
  .pipe(commentApi.create.input);

/** What was typed after the words that have been sent. A text that was rewritten meanwhile stays whole. */
export function withoutSentComment(sent: CommentValues, now: CommentValues): CommentValues {
  if (!now.text.startsWith(sent.text)) return now;
  const text = now.text.slice(sent.text.length).trimStart();
  const cut = now.text.length - text.length;
  const mentions = now.mentions
    .filter(({ start }) => start >= cut)
    .map(({ userId, start, end }) => ({ userId, start: start - cut, end: end - cut }));
  return { ...now, text, mentions };
}
