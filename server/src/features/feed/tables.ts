import type { PostCategory, ReactionKind } from '@estate/contract';
import type { Flag, Versioned } from '../../platform/database/tables';

export interface WritingRow extends Versioned {
  id: string;
  authorId: string;
  /** In the form that `storeText` gives. */
  body: string;
  createdAt: number;
  editedAt: number | null;
  editedByAdmin: Flag;
}

/** It carries its own counts, one column for each kind of reaction, so a feed page is one query. */
export interface PostRow extends WritingRow, Record<ReactionKind, number> {
  estateId: string;
  category: PostCategory;
  important: Flag;
  resolved: Flag;
  revision: number;
  /** In lowercase, with spaces between. `postTags` serves the search. */
  hashtags: string;
  photoCount: number;
  commentCount: number;
}

export interface CommentRow extends WritingRow {
  postId: string;
  /** The top-level comment's id: its own, or its parent's. */
  threadId: string;
  deleted: Flag;
}

declare module '../../platform/database/tables' {
  interface Tables {
    posts: PostRow;
    comments: CommentRow;
    /** `tag` is in lowercase, and `key` is also without accents. */
    postTags: { estateId: string; key: string; postId: string; tag: string };
    estateTags: { estateId: string; key: string; tag: string; uses: number };
    postMentions: { estateId: string; userId: string; postId: string };
    reactions: { postId: string; userId: string; kind: ReactionKind };
  }
}
