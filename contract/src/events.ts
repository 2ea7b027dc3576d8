import { z } from 'zod';
import { messageInput, type Message } from './api/chat';
import type { Push } from './api/notifications';
import type { PostCounts } from './api/posts';
import type { EndpointPath, Topic } from './endpoints';
import { clientId, id } from './fields';
import type { ErrorBody } from './refusals';

export const clientEventInputs = {
  /** The chat is on screen, so its messages need no push. */
  join: z.object({ conversationId: id }),
  leave: z.object({ conversationId: id }),
  'message:send': messageInput.extend({ conversationId: id, clientId }),
};

export type ClientEventName = keyof typeof clientEventInputs;

export interface ClientEventReplies {
  join: { conversationId: string };
  leave: { conversationId: string };
  'message:send': { message: Message };
}

export type Acknowledgement<Name extends ClientEventName> =
  ({ ok: true } & ClientEventReplies[Name]) | { ok: false; error: ErrorBody };

export type PostEvent =
  | { change: 'created' | 'edited' | 'deleted'; id: string }
  | { change: 'reacted' | 'commented'; id: string; counts: PostCounts };

/** What the endpoints of this topic return has changed. */
export interface ChangeEvent {
  topic: Topic;
  /** Only these endpoints of the topic. */
  paths?: EndpointPath[];
  /** Many have been told, so each client should fetch at a random moment within this many milliseconds. */
  spread?: number;
}

/** Hints that may be lost or reordered. A client refetches what it may have missed when it connects. */
export interface ServerEvents {
  changed: ChangeEvent;
  post: PostEvent;
  'message:new': Message;
  'conversation:update': { conversationId: string; unreadCount: number };
  /** Sent by the local push sender only. */
  push: Push;
}
