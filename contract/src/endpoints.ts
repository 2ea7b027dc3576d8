import { accountApi } from './api/accounts';
import { chatApi } from './api/chat';
import { commentApi } from './api/comments';
import { emailApi } from './api/email';
import { greetingApi } from './api/greetings';
import { groupApi } from './api/groups';
import { listingApi } from './api/listings';
import { membershipApi } from './api/memberships';
import { notificationApi } from './api/notifications';
import { loanApi, offerApi, parkingRequestApi, spotApi } from './api/parking';
import { pauseApi } from './api/pauses';
import { peopleApi } from './api/people';
import { placeApi } from './api/places';
import { postApi } from './api/posts';
import { readApi } from './api/reads';
import { reportApi } from './api/reports';
import { bookingApi, spaceApi } from './api/reservations';
import { serverStatusApi } from './api/server-status';
import { structureApi } from './api/structure';
import { uploadApi } from './api/uploads';
import { voteApi } from './api/votes';
import { writeApi } from './api/writes';
import type { Endpoint } from './endpoint';

const groups = [
  accountApi,
  chatApi,
  emailApi,
  greetingApi,
  groupApi,
  listingApi,
  membershipApi,
  notificationApi,
  loanApi,
  offerApi,
  parkingRequestApi,
  spotApi,
  pauseApi,
  peopleApi,
  placeApi,
  commentApi,
  postApi,
  readApi,
  reportApi,
  bookingApi,
  spaceApi,
  serverStatusApi,
  structureApi,
  uploadApi,
  voteApi,
  writeApi,
] as const;

/** Every endpoint of the API. */
export const endpoints: Endpoint[] = groups.flatMap((group) => Object.values<Endpoint>(group));

type PathsOf<Group> = Group extends Record<string, Endpoint> ? Group[keyof Group]['path'] : never;
type FirstSegment<Path> = Path extends `/${infer First}/${string}`
  ? First
  : Path extends `/${infer Only}`
    ? Only
    : never;

export type EndpointPath = PathsOf<(typeof groups)[number]>;

/** The first segment of a path. Socket events and the app's cache keys group endpoints by it. */
export type Topic = FirstSegment<EndpointPath>;

export function topicOf({ path }: Pick<Endpoint, 'path'>): Topic {
  return path.split('/')[1] as Topic;
}
