import { offerApi, type Offer, type Reply } from '@estate/contract';
import { problemWith } from '@/lib/parking/presets';
import { canRepeat, standingLoanOf, type RequestValues } from '@/lib/parking/request-form';
import { useResource } from './useApi';
import { useEstateNow } from './useMe';

export interface Quote {
  /** Each week of a standing loan. Null for a single time. */
  weeks: Reply<typeof offerApi.weeks>['items'] | null;
  isAvailable: boolean;
  isInstant: boolean;
  pricePerDayMinor: number | null;
  totalMinor: number | null;
}

/** What the server says of the time that a form holds. Undefined until it has answered for just that time. */
export function useQuote(offer: Offer | undefined, values: Omit<RequestValues, 'note'>): Quote | undefined {
  const { from, to, anotherCar, everyWeek } = values;
  const id = offer?.id ?? '';
  const now = useEstateNow();
  const isStanding = everyWeek && canRepeat(values, offer);
  const standing = standingLoanOf(values);
  const options = {
    transient: true,
    enabled: Boolean(offer) && !problemWith(isStanding ? standing : values, now),
  };
  const first = useResource(offerApi.get, { id, from, to }, options).data;
  const weeks = useResource(
    offerApi.weeks,
    { id, ...standing, anotherCar },
    { ...options, enabled: options.enabled && isStanding },
  ).data?.items;
  if (!first || (isStanding && !weeks)) return undefined;

  const terms = { isInstant: first.instantForMe, pricePerDayMinor: first.pricePerDayMinor };
  if (!isStanding || !weeks)
    return { ...terms, weeks: null, isAvailable: first.match === 'full', totalMinor: first.totalMinor };
  const totalMinor = weeks.reduce((sum, week) => sum + (week.totalMinor ?? 0), 0) || null;
  return { ...terms, weeks, isAvailable: weeks.some(({ free }) => free), totalMinor };
}
