import { z } from 'zod';
import { messageInput, type Message } from './api/chat';
import type { Push } from './api/notifications';
import type { ParkingSummary } from './api/parking-shapes';
import type { Member, Person } from './api/people';
import type { PostCounts } from './api/post-shapes';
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
  | { change: 'reacted' | 'commented'; id: string; counts: PostCounts }
  /** In place of the counts, to a reader whose own differ because of a block. */
  | { change: 'responded'; id: string };

/** What the endpoints of this topic return has changed. */
export interface ChangeEvent {
  topic: Topic;
  /** Only these endpoints of the topic. Without them the app checks all that it holds, so name them for what is frequent. */
  paths?: EndpointPath[];
  /** Many have been told, so each client should fetch at a random moment within this many milliseconds. */
  spread?: number;
}

export interface PeopleEvent {
  /** How these people appear from now on, wherever a reply names them. */
  changed: Person[];
  /** New members, who belong in everyone's lists. */
  joined: Member[];
}

/** Events may be lost or reordered. A client checks what it may have missed when it connects. */
export interface ServerEvents {
  /** Catch up after `wait`, and fetch what a `post` event concerns within `spread`. Both are milliseconds. */
  welcome: { wait: number; spread: number };
  changed: ChangeEvent;
  post: PostEvent;
  /** The reply that `GET /parking/summary` would now give. */
  'parking:summary': ParkingSummary;
  people: PeopleEvent;
  'message:new': Message;
  /** `lastSeq` is the latest message that the count takes in. */
  'conversation:update': { conversationId: string; unreadCount: number; lastSeq: number };
  /** Sent by the local push sender only. */
  push: Push;
}
