import { accountApi, type Me } from '@estate/contract';
import { ApiFailure, onSessionExpired, request } from '@/lib/api/http';
import { forgetStoredCache, restoreCache, storeCacheNow } from '@/lib/api/persistence';
import { keyOf, queryClient } from '@/lib/api/query-client';
import { forgetSeenPhotos } from '@/lib/device/image-cache';
import { vault } from '@/lib/device/vault';
import { closeForms } from '@/lib/forms/open-forms';
import { forgetPhotosExcept } from '@/lib/photos/draft-photos';
import { photosIn } from '@/lib/photos/form-photos';
import { useDrafts } from '@/lib/stores/drafts.store';
import { resetFeedFilter } from '@/lib/stores/feed-filter.store';
import { useOutbox } from '@/lib/stores/outbox.store';
import { useSession, type Session } from '@/lib/stores/session.store';
import { closePersonalStorage, eraseOtherPersonalData, openPersonalStorage } from './personal-storage';

interface StoredSession extends Session {
  estateId: string | null;
}

const SESSION = 'session';
/** A token that was signed out of while offline, and that the server has yet to revoke. */
const UNREVOKED = 'unrevoked';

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

async function revokeLeftover(): Promise<void> {
  const token = await vault.read(UNREVOKED).catch(() => null);
  if (!token) return;
  try {
    await request(accountApi.signOut, {}, { token });
  } catch (error) {
    if (!(error instanceof ApiFailure && error.code === 'unauthorized')) return;
  }
  await vault.erase(UNREVOKED);
}

/** Opens the stored session with its cache, and waits for no request. */
export async function restoreSession(): Promise<void> {
  // A keystore that cannot be read, as after a restore to another phone, means signing in again.
  const stored = JSON.parse((await vault.read(SESSION).catch(() => null)) ?? 'null') as StoredSession | null;
  if (stored) await open(stored);
  useSession.setState({ session: stored });
  void revokeLeftover();
}

export async function startSession(idToken: string, nonce?: string): Promise<void> {
  const { token, user } = await request(accountApi.signIn, { idToken, nonce });
  const me = await request(accountApi.me, {}, { token });
  await forgetSeenPhotos();
  await open({ token, userId: user.id, estateId: me.estate?.id ?? null });
  queryClient.setQueryData(keyOf(accountApi.me, {}), me);
  await storeCacheNow();
  useSession.setState({ session: current });
  void revokeLeftover();
}

/** What was kept for one estate goes when its member leaves it or joins another. */
export async function followEstate(me: Me): Promise<void> {
  const estateId = me.estate?.id ?? null;
  if (current?.userId !== me.user.id || current.estateId === estateId) return;
  clearStores();
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'me' });
  await Promise.all([open({ ...current, estateId }), forgetSeenPhotos()]);
}

/** Drafts and unsent messages stay on the device, for the same person signing in again. */
async function closeSession(): Promise<void> {
  current = null;
  const forgetting = forgetStoredCache();
  clearStores();
  useSession.setState({ session: null });
  queryClient.clear();
  await Promise.all([forgetting, vault.erase(SESSION), forgetSeenPhotos()]);
}

onSessionExpired(() => void closeSession());

export async function endSession(): Promise<void> {
  if (current) await vault.write(UNREVOKED, current.token);
  await closeSession();
  await Promise.all([eraseOtherPersonalData(), forgetPhotosExcept([])]);
  await revokeLeftover();
}
