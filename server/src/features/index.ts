import type { Feature } from '../platform/feature';
import { accounts } from './accounts';
import { chat } from './chat';
import { feed } from './feed';
import { greetings } from './greetings';
import { market } from './market';
import { memberships } from './memberships';
import { mail } from '../shared/mail';
import { notifications } from '../shared/notifications';
import { parking } from './parking';
import { people } from '../shared/people';
import { places } from './places';
import { reads } from './reads';
import { reports } from './reports';
import { reservations } from './reservations';
import { serverStatus } from './server-status';
import { structure } from './structure';
import { uploads } from '../shared/uploads';
import { votes } from './votes';
import { writes } from './writes';

export const features: readonly Feature[] = [
  accounts,
  memberships,
  people,
  uploads,
  notifications,
  mail,
  reports,
  feed,
  chat,
  parking,
  greetings,
  market,
  reservations,
  places,
  serverStatus,
  structure,
  votes,
  reads,
  writes,
];
