import type { Migration } from '../platform/database/migrate';
import { accounts } from './001-accounts';
import { feed } from './002-feed';
import { chat } from './003-chat';
import { parking } from './004-parking';
import { greetings } from './005-greetings';
import { market } from './006-market';
import { reservations } from './007-reservations';
import { places } from './008-places';
import { votes } from './009-votes';
import { erasedVoters } from './010-erased-voters';
import { noticeWindows } from './011-notice-windows';
import { versions } from './012-versions';
import { estateAddress } from './013-estate-address';
import { cleanUpIndexes } from './014-clean-up-indexes';
import { membershipEndings } from './015-membership-endings';
import { outbox } from './016-outbox';
import { signIn } from './017-sign-in';
import { preferences } from './018-preferences';
import { lendingHabits } from './019-lending-habits';
import { feedDepth } from './020-feed-depth';
import { wordSearch } from './021-word-search';
import { language } from './022-language';
import { clock } from './023-clock';
import { phoneOwner } from './024-phone-owner';
import { estateLockCount } from './025-estate-lock-count';
import { commentWords } from './026-comment-words';
import { news } from './027-news';
import { codeShares } from './028-code-shares';

/** A database's version is how many of these it has had. Add to the end, and never edit a released one. */
export const migrations: readonly Migration[] = [
  accounts,
  feed,
  chat,
  parking,
  greetings,
  market,
  reservations,
  places,
  votes,
  erasedVoters,
  noticeWindows,
  versions,
  estateAddress,
  cleanUpIndexes,
  membershipEndings,
  outbox,
  signIn,
  preferences,
  lendingHabits,
  feedDepth,
  wordSearch,
  language,
  clock,
  phoneOwner,
  estateLockCount,
  commentWords,
  news,
  codeShares,
];
