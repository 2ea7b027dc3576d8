import { accountApi, type Me, type Reply } from '@estate/contract';
import { onSessionExpired, request } from '@/lib/api/http';
import { keyOf, queryClient, storedReplies } from '@/lib/api/query-client';
import { ASKS_FOR_SERVER, BUILT_IN_SERVER, lacksServer, useServer } from '@/lib/api/server-address';
import { forgetSeenPhotos } from '@/lib/device/image-cache';
import { vault } from '@/lib/device/vault';
import { closeForms } from '@/lib/forms/open-forms';
import { restoreLanguage } from '@/lib/i18n/language';
import { clearAlerts } from '@/lib/notifications/phone-alerts';
import { forgetPhotosExcept } from '@/lib/photos/draft-photos';
import { photosIn } from '@/lib/photos/form-photos';
import { drafts } from '@/lib/stores/drafts.store';
import { resetFeedFilter } from '@/lib/stores/feed-filter.store';
import { outbox } from '@/lib/stores/outbox.store';
import { useSession, type Session } from '@/lib/stores/session.store';
import { forgetKeptValues } from './kept-value';
import { restoreInvitation } from './opened-links';
import { closePersonalStorage, eraseOtherPersonalData, openPersonalStorage } from './personal-storage';
import { forgetLeftover, queueRevocation, revokeLeftover } from './revocation';
import { upgradeStorage } from './upgrade-storage';

interface StoredSession extends Session {
  estateId: string | null;
}

const SESSION = 'session';
const SERVER = 'server';

let current: StoredSession | null = null;

/** Drafts and unsent messages stay on the device, for the same person signing in again. */
function closeStores(): Promise<void> {
  closeForms();
  for (const store of [storedReplies, drafts, outbox]) store.close();
  resetFeedFilter();
  return closePersonalStorage();
}

async function openStores(session: StoredSession): Promise<void> {
  current = session;
  openPersonalStorage(session.userId, session.estateId);
  // On a device that is full or cannot be read the app still opens, and what is stored waits for the next start.
  const upgrade = await Promise.allSettled([eraseOtherPersonalData(), upgradeStorage()]);
  const loading = await Promise.allSettled([storedReplies.open(), drafts.load(), outbox.load()]);
  if ([...upgrade, ...loading].some(({ status }) => status === 'rejected')) return;
  void forgetPhotosExcept(Object.values(drafts.useAll.getState()).flatMap(({ values }) => photosIn(values)));
}

const storeSession = (session: StoredSession): Promise<void> => vault.write(SESSION, JSON.stringify(session));

async function readSession(): Promise<StoredSession | null> {
  // A keystore that cannot be read, as after a restore to another phone, means signing in again.
  return JSON.parse((await vault.read(SESSION).catch(() => null)) ?? 'null') as StoredSession | null;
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
  const stored = await readSession();
  if (stored) await openStores(stored);
  await restoreInvitation();
  useSession.setState({ session: stored });
}

export async function adoptSession({ token, user }: Reply<typeof accountApi.signIn>): Promise<void> {
  const me = await request(accountApi.me, {}, { token });
  await forgetSeenPhotos();
  const session = { token, userId: user.id, estateId: me.estate?.id ?? null };
  await storeSession(session);
  await openStores(session);
  queryClient.setQueryData(keyOf(accountApi.me, {}), me);
  await storedReplies.writeNow();
  useSession.setState({ session, isFromOtherTab: false });
}

/** What was kept for one estate goes when its member leaves it or joins another. */
async function changeEstate(session: StoredSession): Promise<void> {
  const closing = closeStores();
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[1] !== accountApi.me.path });
  await Promise.all([closing, storeSession(session), openStores(session), forgetSeenPhotos(), clearAlerts()]);
}

queryClient.getQueryCache().subscribe(({ type, query: { queryKey, state } }) => {
  if (type !== 'updated' || queryKey[1] !== accountApi.me.path || !state.data) return;
  const { user, estate } = state.data as Me;
  const estateId = estate?.id ?? null;
  if (current?.userId === user.id && current.estateId !== estateId)
    void changeEstate({ ...current, estateId });
});

async function closeSession(): Promise<void> {
  current = null;
  const closing = closeStores();
  useSession.setState({ session: null });
  queryClient.clear();
  await Promise.all([closing, forgetSeenPhotos(), clearAlerts()]);
}

/** The stored session goes first, which tells other tabs to stop writing. */
async function forgetSession(): Promise<void> {
  await Promise.all([vault.erase(SESSION), closeSession()]);
}

onSessionExpired(() => void forgetSession());

/** All tabs share one session, so one that signs in or out takes the others along, also with no signal. */
async function followOtherTab(): Promise<void> {
  const stored = await readSession();
  if (stored && stored.token === current?.token) {
    if (stored.estateId !== current.estateId)
      await queryClient.invalidateQueries({ queryKey: keyOf(accountApi.me) });
    return;
  }
  if (current) await closeSession();
  if (!stored) return;
  await openStores(stored);
  useSession.setState({ session: stored, isFromOtherTab: true });
}

vault.onChange(SESSION, () => void followOtherTab());

async function eraseEverything(): Promise<void> {
  await forgetSession();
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
