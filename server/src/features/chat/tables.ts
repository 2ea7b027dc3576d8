import type { Message } from '@estate/contract';
import type { ChatSubjectKind } from '../../platform/feature';

export interface ConversationRow {
  id: string;
  estateId: string;
  kind: 'direct' | 'group';
  name: string | null;
  creatorId: string;
  /** In a direct chat, the person who did not start it. */
  inviteeId: string | null;
  /** The pair and the subject, which makes a direct chat unique. */
  directKey: string | null;
  subjectKind: ChatSubjectKind | null;
  subjectId: string | null;
  subjectTitle: string | null;
  lastSeq: number;
  activeAt: number;
}

export interface ParticipantRow {
  conversationId: string;
  userId: string;
  /** The first message that they may read. */
  firstSeq: number;
  readSeq: number;
  unreadCount: number;
  /** The last message that a mail has told them of. */
  mailedSeq?: number;
  /** The last message that came while they wanted such mail. */
  owedSeq?: number;
}

export interface MessageRow {
  conversationId: string;
  seq: number;
  id: string;
  authorId: string;
  clientId: string | null;
  /** Set on a system line, which has no body and concerns its `authorId`. */
  event: Message['event'];
  sentAt: number;
  body: string;
}

declare module '../../platform/database/tables' {
  interface Tables {
    conversations: ConversationRow;
    participants: ParticipantRow;
    messages: MessageRow;
  }
}
