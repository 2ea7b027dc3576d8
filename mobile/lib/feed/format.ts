import type { Post } from '@estate/contract';
import { t } from 'i18next';
import { formatAge } from '@/lib/time/format';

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
