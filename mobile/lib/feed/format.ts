import {
  joinMentions,
  translateMentions,
  type Post,
  type RichText,
  type WrittenText,
} from '@estate/contract';
import { t } from 'i18next';
import { formatAge } from '@/lib/time/format';

/** A post's or a comment's text as this reader sees it. */
export const readWritten = (written: WrittenText): RichText => translateMentions(joinMentions(written), t);

/** When a post or a comment was written, and whether it was edited. */
export function formatWrittenAt({
  createdAt,
  editedAt,
  editedByAdmin,
}: Pick<Post, 'createdAt' | 'editedAt' | 'editedByAdmin'>): string[] {
  return editedAt
    ? [formatAge(createdAt), t(editedByAdmin ? 'feed.editedByAdmin' : 'feed.edited')]
    : [formatAge(createdAt)];
}
