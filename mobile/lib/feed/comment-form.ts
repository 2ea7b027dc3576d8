import { commentApi, separateMentions, type RichText } from '@estate/contract';
import { z } from 'zod';
import type { DraftPhoto } from '@/lib/photos/form-photos';

export interface CommentValues extends RichText {
  replyTo: { id: string; name: string } | null;
  photos: DraftPhoto[];
}

export const BLANK_COMMENT: CommentValues = { text: '', mentions: [], replyTo: null, photos: [] };

export const commentEditSchema = z
  .custom<RichText>()
  .transform((rich): z.input<typeof commentApi.edit.input> => separateMentions(rich))
  .pipe(commentApi.edit.input);

export const commentFormSchema = z
  .custom<CommentValues>()
  .transform(({ replyTo, photos, ...rich }): z.input<typeof commentApi.create.input> => ({
    ...separateMentions(rich),
    // A stand-in until it is uploaded, so that a photo with no words passes.
    photoUrl: photos[0]?.key,
    parentId: replyTo?.id,
  }))
  .pipe(commentApi.create.input);

/** What was typed after the words that have been sent. A text that was rewritten meanwhile stays whole. */
export function withoutSentComment(sent: CommentValues, now: CommentValues): CommentValues {
  const photos = now.photos.filter(({ key }) => key !== sent.photos[0]?.key);
  if (!now.text.startsWith(sent.text)) return { ...now, photos };
  const text = now.text.slice(sent.text.length).trimStart();
  const cut = now.text.length - text.length;
  const mentions = now.mentions
    .filter(({ start }) => start >= cut)
    .map(({ userId, start, end }) => ({ userId, start: start - cut, end: end - cut }));
  return { ...now, text, mentions, photos };
}
