import type { PostCategory, ReactionKind } from '@estate/contract';
import type { Generated } from 'kysely';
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
export interface PostRow extends WritingRow, LatestComment, Record<ReactionKind, number> {
  estateId: string;
  category: PostCategory;
  important: Flag;
  /** Set while it is important. */
  pinnedUntil: number | null;
  /** The buildings that an announcement is for, with spaces between. */
  buildingIds: string;
  startsAt: number | null;
  endsAt: number | null;
  place: string;
  closedBy: 'author' | 'admin' | null;
  resolved: Flag;
  revision: number;
  /** In lowercase, with spaces between. `postTags` serves the search. */
  hashtags: string;
  photoCount: number;
  commentCount: number;
  goingCount: number;
}

/** A post's newest comment, kept on its row. */
export interface LatestComment {
  latestId: string | null;
  latestAuthorId: string | null;
  latestPreview: string | null;
}

/** What one person has to do with one post. */
export interface ReaderRow {
  userId: string;
  postId: string;
  /**
   * With none, the author and those whom the post mentions follow it. `mentioned` follows too, but only for
   * as long as a comment mentions them.
   */
  interest: 'following' | 'mentioned' | 'muted' | null;
  saved: Generated<Flag>;
  going: Generated<Flag>;
  /** The id of the newest comment that they have read, or the post's own. */
  readUpTo: string | null;
}

export interface CommentRow extends WritingRow {
  postId: string;
  /** The top-level comment's id: its own, or its parent's. */
  threadId: string;
  hasPhoto: Flag;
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
    commentMentions: { postId: string; userId: string; commentId: string };
    /** The buildings whose "My building" lists the post. */
    postBuildings: { buildingId: string; postId: string };
    /** The search keys of one comment, with spaces between. With an empty `commentId`, they are the post's own. */
    postWords: { postId: string; commentId?: string; words: string };
    postReaders: ReaderRow;
    /** A row for each time that a resident has mentioned their building, for the daily limit. */
    buildingMentions: { id: string; userId: string };
    reactions: { postId: string; userId: string; kind: ReactionKind };
  }
}
