import type { ReportableKind } from '@estate/contract';
import type { Context, EstateContext, EstateTx, MemberContext, MemberTx, Tx } from './context';
import type { ServerPage } from './http/pages';
import type { Route } from './http/route';
import type { Job } from './jobs';
import type { MailKind } from './mail/deliveries';
import type { News, ReaderContext } from './mail/news';
import type { SocketEvent } from './realtime/socket-events';

/** How the report queue shows and removes one kind of content. */
export interface Reportable {
  /** Undefined where the item is gone or in another estate. */
  describe(ctx: MemberContext, id: string): Promise<ReportedContent | undefined>;
  remove(tx: MemberTx, id: string): Promise<void>;
}

export interface ReportedContent {
  authorId: string;
  /** In the form that `storeText` gives. */
  preview: string;
  link: string;
  /** The item whose deletion takes this one along, such as a comment's post. */
  containerId: string;
}

export type ChatSubjectKind = 'listing' | 'parkingOffer';

/** Something that a direct chat can be about. */
export interface ChatSubject {
  /** Undefined where it is gone or in another estate. */
  describe(ctx: MemberContext, id: string): Promise<{ title: string; ownerId: string } | undefined>;
  /** Whether the caller and the partner may talk about it although one has blocked the other. */
  outlastsBlock?(ctx: MemberContext, id: string, partnerId: string): Promise<boolean>;
}

/** A thread in someone's inbox, with the run of comments that its row stands for. */
export interface InboxThread {
  threadId: string;
  run?: { firstId: string; lastId: string };
}

export interface ThreadFacts {
  threadId: string;
  /** The post's whole text, in the form that `storeText` gives. */
  text: string;
  /** The path of the run's first comment that the reader is shown, and how many people wrote in the run. */
  run?: { link: string; writers: number };
}

/** All that a feature hands to the platform. The hooks let features meet without importing each other. */
export interface Feature {
  routes: Route[];
  pages?: ServerPage[];
  socketEvents?: SocketEvent[];
  jobs?: Job<never>[];
  mails?: MailKind<never>[];
  reportables?: Partial<Record<ReportableKind, Reportable>>;
  chatSubjects?: Partial<Record<ChatSubjectKind, ChatSubject>>;
  /** News with no row in the inbox, to be gathered into one mail with mentions and replies. */
  unmailedNews?(reader: ReaderContext): Promise<News[]>;
  /** Those of these threads that this reader can open. */
  describeThreads?(ctx: EstateContext & { userId: string }, threads: InboxThread[]): Promise<ThreadFacts[]>;
  /** Paragraphs for the weekly mail of someone who has been away. None, where nothing has happened since. */
  missedSince?(reader: ReaderContext, since: number): Promise<string[]>;
  /** In the transaction in which the caller blocks someone. */
  onBlock?(tx: MemberTx, blockedId: string): Promise<void>;
  /** In the transaction in which a member leaves, is removed or deletes their account. */
  onDeparture?(tx: EstateTx, userId: string): Promise<void>;
  /** In the transaction that deletes an account, after any departure. */
  onErasure?(tx: Tx, userId: string): Promise<void>;
  /** Hourly clean-up, outside any transaction. It must be safe to repeat. */
  sweep?(ctx: Context): Promise<void>;
}
