import type { Feature } from '../platform/feature';
import { accounts } from './accounts';
import { chat } from './chat';
import { feed } from './feed';
import { memberships } from './memberships';
import { notifications } from './notifications';
import { parking } from './parking';
import { people } from './people';
import { reports } from './reports';
import { uploads } from './uploads';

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
];
