import { accountApi, type Me, type Reply } from '@estate/contract';
import { onSessionExpired, request } from '@/lib/api/http';
import { forgetStoredCache, restoreCache, storeCacheNow } from '@/lib/api/persistence';
import { keyOf, queryClient } from '@/lib/api/query-client';
import { ASKS_FOR_SERVER, BUILT_IN_SERVER, lacksServer, useServer } from '@/lib/api/server-address';
import { forgetSeenPhotos } from '@/lib/device/image-cache';
import { vault } from '@/lib/device/vault';
import { closeForms } from '@/lib/forms/open-forms';
import { restoreLanguage } from '@/lib/i18n/language';
import { clearAlerts } from '@/lib/notifications/phone-alerts';
import { forgetPhotosExcept } from '@/lib/photos/draft-photos';
import { photosIn } from '@/lib/photos/form-photos';
import { useDrafts } from '@/lib/stores/drafts.store';
import { resetFeedFilter } from '@/lib/stores/feed-filter.store';
import { useOutbox } from '@/lib/stores/outbox.store';
import { useSession, type Session } from '@/lib/stores/session.store';
import { forgetKeptValues } from './kept-value';
import { restoreInvitation } from './opened-links';
import { closePersonalStorage, eraseOtherPersonalData, openPersonalStorage } from './personal-storage';
import { forgetLeftover, queueRevocation, revokeLeftover } from './revocation';

interface StoredSession extends Session {
  estateId: string | null;
}

const SESSION = 'session';
const SERVER = 'server';

let current: StoredSession | null = null;

function clearStores(): void {
  closeForms();
  closePersonalStorage();
  useDrafts.setState({}, true);
  useOutbox.setState({ unsent: [], sending: [] });
  resetFeedFilter();
}

async function open(session: StoredSession): Promise<void> {
  current = session;
  await vault.write(SESSION, JSON.stringify(session));
  await openPersonalStorage(session.userId, session.estateId);
  await Promise.all([restoreCache(), useDrafts.persist.rehydrate(), useOutbox.persist.rehydrate()]);
  void forgetPhotosExcept(Object.values(useDrafts.getState()).flatMap(({ values }) => photosIn(values)));
}

async function restoreServer(): Promise<void> {
  const stored = await vault.read(SERVER).catch(() => null);
  if (ASKS_FOR_SERVER) useServer.setState({ url: stored ?? '' });
  else if (stored === null) await vault.write(SERVER, BUILT_IN_SERVER).catch(() => {});
  // An update of the app has brought another address.
  else if (stored !== BUILT_IN_SERVER) await switchServer(BUILT_IN_SERVER);
}

/** Opens the stored session with its cache, and waits for no request. */
export async function restoreSession(): Promise<void> {
  await Promise.all([restoreServer(), restoreLanguage()]);
  if (lacksServer()) return useSession.setState({ session: null });
  // A keystore that cannot be read, as after a restore to another phone, means signing in again.
  const stored = JSON.parse((await vault.read(SESSION).catch(() => null)) ?? 'null') as StoredSession | null;
  if (stored) await open(stored);
  await restoreInvitation();
  useSession.setState({ session: stored });
}

export async function adoptSession({ token, user }: Reply<typeof accountApi.signIn>): Promise<void> {
  const me = await request(accountApi.me, {}, { token });
  await forgetSeenPhotos();
  await open({ token, userId: user.id, estateId: me.estate?.id ?? null });
  queryClient.setQueryData(keyOf(accountApi.me, {}), me);
  await storeCacheNow();
  useSession.setState({ session: current });
}

/** What was kept for one estate goes when its member leaves it or joins another. */
export async function followEstate(me: Me): Promise<void> {
  const estateId = me.estate?.id ?? null;
  if (current?.userId !== me.user.id || current.estateId === estateId) return;
  clearStores();
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'me' });
  await Promise.all([open({ ...current, estateId }), forgetSeenPhotos(), clearAlerts()]);
}

/** Drafts and unsent messages stay on the device, for the same person signing in again. */
async function closeSession(): Promise<void> {
  current = null;
  const forgetting = forgetStoredCache();
  clearStores();
  useSession.setState({ session: null });
  queryClient.clear();
  await Promise.all([forgetting, vault.erase(SESSION), forgetSeenPhotos(), clearAlerts()]);
}

onSessionExpired(() => void closeSession());

async function eraseEverything(): Promise<void> {
  await closeSession();
  await Promise.all([eraseOtherPersonalData(), forgetPhotosExcept([])]);
  useSession.setState({ invitation: null });
  await forgetKeptValues();
}

export async function endSession(): Promise<void> {
  if (current) await queueRevocation(current.token);
  await eraseEverything();
  await revokeLeftover();
}

/** All that the device holds belongs to one server, and the next must see none of it. */
export async function switchServer(url: string): Promise<void> {
  await forgetLeftover();
  await eraseEverything();
  await vault.write(SERVER, url);
  useServer.setState({ url });
}
