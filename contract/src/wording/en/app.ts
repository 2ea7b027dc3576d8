import { problems } from '../../problems';
import { refusals, type RefusalCode } from '../../refusals';
import { admin } from './admin';
import { alerts, demoMails, inbox, switches } from './alerts';
import { chat } from './chat';
import { common, language, tabs, time } from './common';
import { deviceAlerts, install } from './device';
import { email } from './email';
import { estate } from './estate';
import { comments, editor, feed, mentions, neighbour, photos, report } from './feed';
import { consequences, forms } from './forms';
import { greetings } from './greetings';
import { devices, founding, join, signIn } from './joining';
import { market } from './market';
import { loan, offer, offerForm, parking, parkingRequest } from './parking';
import { places } from './places';
import { profile } from './profile';
import { reservations } from './reservations';
import { services } from './services';
import { spot } from './spots';
import { firstSteps, poster } from './starting';
import { votes } from './votes';

// Problems and refusals are worded where they are declared, since the API sends their English too.
const refusalWords = Object.fromEntries(Object.entries(refusals).map(([code, [, words]]) => [code, words]));

export const enInApp = {
  problems,
  refusals: { ...(refusalWords as Record<RefusalCode, string>), offline: "You're offline" },
  common,
  forms,
  consequences,
  language,
  tabs,
  time,
  signIn,
  devices,
  email,
  firstSteps,
  poster,
  join,
  founding,
  feed,
  editor,
  comments,
  mentions,
  photos,
  neighbour,
  report,
  alerts,
  inbox,
  switches,
  demoMails,
  deviceAlerts,
  install,
  chat,
  services,
  parking,
  offer,
  offerForm,
  parkingRequest,
  loan,
  spot,
  greetings,
  market,
  reservations,
  places,
  estate,
  votes,
  admin,
  profile,
} as const;
