import type { Feature } from '../platform/feature';
import { accounts } from './accounts';
import { chat } from './chat';
import { feed } from './feed';
import { greetings } from './greetings';
import { market } from './market';
import { memberships } from './memberships';
import { notifications } from './notifications';
import { parking } from './parking';
import { people } from './people';
import { places } from './places';
import { reports } from './reports';
import { reservations } from './reservations';
import { structure } from './structure';
import { uploads } from './uploads';
import { votes } from './votes';

export const features: readonly Feature[] = [
  accounts,
  memberships,
  people,
  uploads,
  notifications,
  reports,
  feed,
  chat,
  parking,
  greetings,
  market,
  reservations,
  places,
  structure,
  votes,
];
