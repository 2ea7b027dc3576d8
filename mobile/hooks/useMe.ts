import { accountApi, type Estate, type Me, type Membership } from '@estate/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Dayjs } from 'dayjs';
import { createContext, use, useMemo, useState } from 'react';
import { useSession } from '@/lib/stores/session.store';
import { wallNow } from '@/lib/time/wall-clock';
import { resourceQuery } from './useApi';
import { useClock } from './useClock';

/** The socket announces an approval. This is for when it cannot connect. */
const WAITING_POLL = 15_000;

export function useMe(): UseQueryResult<Me> {
  const signedIn = useSession(({ session }) => Boolean(session));
  return useQuery({
    ...resourceQuery(accountApi.me, {}),
    enabled: signedIn,
    refetchInterval: ({ state }) => (state.data?.membership?.status === 'pending' ? WAITING_POLL : false),
  });
}

export interface Resident {
  user: Me['user'];
  membership: Membership;
  estate: Estate;
  isAdmin: boolean;
}

/** Keeps the last member, so that screens on their way out after leaving still have one. */
export function useLastResident(me: Me | undefined): Resident | null {
  const [last, setLast] = useState<Me>();
  if (me?.estate && me !== last) setLast(me);
  return useMemo(() => {
    if (!last?.estate || !last.membership) return null;
    const { user, membership, estate } = last;
    return { user, membership, estate, isAdmin: membership.role === 'admin' };
  }, [last]);
}

export const ResidentContext = createContext<Resident | null>(null);

/** For the screens behind the members' guard. */
export function useResident(): Resident {
  const resident = use(ResidentContext);
  if (!resident) throw new Error('This screen is for members only');
  return resident;
}

/** The estate's wall clock. The component renders again each minute. */
export function useEstateNow(): Dayjs {
  useClock();
  return wallNow(useResident().estate.utcOffsetMinutes);
}

/** The first screen for whoever is using the app now. */
export function useHome(): string {
  const signedIn = useSession(({ session }) => Boolean(session));
  const me = useMe().data;
  if (!signedIn) return '/sign-in';
  if (me?.estate) return '/';
  return me?.membership?.status === 'pending' ? '/waiting' : '/join';
}
