import type { Post } from '@estate/contract';
import { t } from 'i18next';
import { wordAge } from '@/lib/time/wording';

/** When a post or a comment was written, and whether it was edited. */
export function wordHistory({
  createdAt,
  editedAt,
  editedByAdmin,
}: Pick<Post, 'createdAt' | 'editedAt' | 'editedByAdmin'>): string[] {
  return editedAt
    ? [wordAge(createdAt), t(editedByAdmin ? 'feed.editedByAdmin' : 'feed.edited')]
    : [wordAge(createdAt)];
}
