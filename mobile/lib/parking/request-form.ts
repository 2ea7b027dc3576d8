import { limits, parkingRequestApi, type Offer, type TimeWindow } from '@estate/contract';
import type { Dayjs } from 'dayjs';
import { z } from 'zod';
import { toWallTime, wall } from '@/lib/time/wall-clock';
import { failField } from '@/lib/utils/form-schemas';
import { isLongerThanADay } from './offer-form';
import { asWallWindow } from './presets';

export interface RequestValues extends TimeWindow {
  note: string;
  anotherCar: boolean;
  /** The same hours every week, until `lastDay`. */
  everyWeek: boolean;
  lastDay: string;
}

const MOST_WEEKS = 12;

export function requestValues(window: TimeWindow, anotherCar: boolean, offer?: Offer): RequestValues {
  const furthest = wall(window.from).add(MOST_WEEKS, 'week');
  const last = offer && wall(offer.to).isBefore(furthest) ? wall(offer.to) : furthest;
  return {
    ...asWallWindow(window),
    note: '',
    anotherCar,
    everyWeek: false,
    lastDay: last.format('YYYY-MM-DD'),
  };
}

/** Only a time of a day or less can repeat, and only in an offer that lasts into the next week. */
export function canRepeat(window: TimeWindow, offer: Offer | undefined): boolean {
  return Boolean(
    offer?.shared && !isLongerThanADay(window) && wall(offer.to).diff(wall(window.from), 'day') >= 7,
  );
}

/** The span and the hours of a standing loan whose first week is this window. */
export function standingLoanOf({
  from,
  to,
  lastDay,
}: Pick<RequestValues, 'from' | 'to' | 'lastDay'>): TimeWindow & { day: number; start: string; end: string } {
  const weeks = Math.floor(wall(lastDay).diff(wall(from).startOf('day'), 'day') / 7);
  return {
    from,
    to: toWallTime(wall(to).add(weeks, 'week')),
    day: wall(from).day() || 7,
    start: from.slice(11),
    end: to.slice(11),
  };
}

export function requestFormSchema(
  offer: Offer | undefined,
): z.ZodType<z.output<typeof parkingRequestApi.create.input>, RequestValues> {
  return z
    .custom<RequestValues>()
    .transform((values, ctx): z.input<typeof parkingRequestApi.create.input> => {
      const { from, to, note, anotherCar, everyWeek, lastDay } = values;
      const once = { from, to, note, anotherCar, offerId: offer?.id };
      if (!everyWeek || !canRepeat(values, offer)) return once;
      if (lastDay < from.slice(0, 10)) return failField(ctx, ['lastDay'], { problem: 'window_order' });
      const { day, start, end, ...span } = standingLoanOf(values);
      if (wall(span.to).diff(wall(from), 'day') >= limits.parkingWindowDays)
        return failField(ctx, ['lastDay'], { problem: 'window_too_long', limit: limits.parkingWindowDays });
      return { ...once, ...span, weekly: { days: [day], start, end } };
    })
    .pipe(parkingRequestApi.create.input);
}

/** The same weekday and hours, in the first week that is still to come. */
export function sameTimeAgain({ from, to }: TimeWindow, now: Dayjs): TimeWindow {
  const weeks = Math.max(1, Math.ceil(now.diff(wall(from), 'week', true)));
  const later = (time: string): string => toWallTime(wall(time).add(weeks, 'week'));
  return { from: later(from), to: later(to) };
}
