// A query holds one reply, the pages of a list, or a chat's transcript. This turns each into replies and back.
import {
  chatApi,
  endpoints,
  isCheckable,
  limits,
  type Endpoint,
  type Message,
  type Page,
} from '@estate/contract';
import type { QueryKey } from '@tanstack/react-query';
import type { Pages } from './cache';

/** The part of a conversation that has been loaded: in order, with no gaps. */
export interface Transcript {
  messages: Message[];
  olderCursor: string | null;
}

/** A reply, and the input that gives it. Each after the first is the next page of the one before. */
export interface HeldReply {
  input: object;
  reply: unknown;
}

/** What is not on screen is kept up to this many pages. */
export const PAGES_KEPT = 3;

const READS = new Map(endpoints.filter(isCheckable).map((endpoint) => [endpoint.path, endpoint]));

/** Undefined for a query that holds something other than a member's own replies. */
export const endpointOf = ([, path]: QueryKey): Endpoint | undefined => READS.get(path as string);

/** Newest first, as the server pages them. Its cursor is the number of a page's first message. */
function repliesInTranscript(input: object, { messages, olderCursor }: Transcript): HeldReply[] {
  const items = messages.slice(-limits.largestPage);
  const older = messages.slice(0, -limits.largestPage);
  const nextCursor = older.length > 0 ? String(items[0]?.seq) : olderCursor;
  const limit = nextCursor ? items.length : limits.largestPage;
  return [
    { input: { ...input, limit }, reply: { items, nextCursor } },
    ...(older.length > 0 ? repliesInTranscript(input, { messages: older, olderCursor }) : []),
  ];
}

export function repliesIn([, path, shape, given]: QueryKey, data: unknown): HeldReply[] {
  const input = given as object;
  if (path === chatApi.messages.path) return repliesInTranscript(input, data as Transcript);
  return (shape === 'pages' ? (data as Pages<unknown>).pages : [data]).map((reply) => ({ input, reply }));
}

/** A list that has become shorter ends at its new last page. */
export function dataOf([, path, shape]: QueryKey, replies: unknown[]): unknown {
  if (shape !== 'pages' && path !== chatApi.messages.path) return replies[0];
  const all = replies as Page<unknown>[];
  const pages = all.slice(0, all.findIndex(({ nextCursor }) => !nextCursor) + 1 || all.length);
  if (shape === 'pages')
    return { pages, pageParams: [undefined, ...pages.slice(0, -1).map(({ nextCursor }) => nextCursor)] };
  const olderCursor = pages.at(-1)?.nextCursor ?? null;
  return { olderCursor, messages: pages.reverse().flatMap(({ items }) => items) };
}
