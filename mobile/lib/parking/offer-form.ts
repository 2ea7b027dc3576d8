import {
  DAY,
  limits,
  offerApi,
  type Currency,
  type Offer,
  type OwnSpot,
  type TimeWindow,
  type WeeklyHours,
} from '@estate/contract';
import type { Dayjs } from 'dayjs';
import { t } from 'i18next';
import { z } from 'zod';
import type { FieldLine, FieldLines } from '@/lib/forms/differences';
import { toWallTime, wall } from '@/lib/time/wall-clock';
import { failField } from '@/lib/utils/form-schemas';
import { formatDate, formatDatedWindow, formatWeekly } from './format';
import { asWallWindow, presetWindow } from './presets';
import { priceValues, toPrice, type PriceValues } from './price-field';
import { spotChoice, toSpotInput, type SpotChoice } from './spot-form';

export interface TermsValues extends TimeWindow, PriceValues {
  repeats: boolean;
  weekly: WeeklyHours;
  firstDay: string;
  lastDay: string;
  renews: boolean;
  /** The answer for an offer of a day or less. */
  shared: boolean;
  /** The answer for a longer one, where one short loan would otherwise take it all. */
  severalNeighbours: boolean;
  instant: boolean;
}

export type OfferValues = TermsValues & SpotChoice;

const DATE = 'YYYY-MM-DD';
const WORKING_WEEK = { days: [1, 2, 3, 4, 5], start: '08:00', end: '17:00' };

export const isLongerThanADay = ({ from, to }: TimeWindow): boolean => wall(to).diff(wall(from)) > DAY;

/** From the first day's start to the last day's end, which for a night is the morning after. */
function weeklySpan(
  { weekly: { start, end }, firstDay, lastDay }: TermsValues,
  ctx: z.RefinementCtx,
): TimeWindow {
  if (lastDay < firstDay) return failField(ctx, ['lastDay'], { problem: 'window_order' });
  return {
    from: `${firstDay}T${start}`,
    to: toWallTime(wall(`${lastDay}T${end}`).add(end <= start ? 1 : 0, 'day')),
  };
}

function toTerms(values: TermsValues, money: Currency, ctx: z.RefinementCtx) {
  const { repeats, weekly, renews, from, to, instant } = values;
  const shared = isLongerThanADay(values) ? values.severalNeighbours : values.shared;
  return {
    ...(repeats ? { ...weeklySpan(values, ctx), weekly, renews } : { from, to, shared }),
    instant,
    pricePerDayMinor: toPrice(values, money, ctx),
  };
}

export function offerFormSchema(
  money: Currency,
): z.ZodType<z.output<typeof offerApi.create.input>, OfferValues> {
  return z
    .custom<OfferValues>()
    .transform((values, ctx): z.input<typeof offerApi.create.input> => ({
      ...toSpotInput(values, ctx),
      ...toTerms(values, money, ctx),
    }))
    .pipe(offerApi.create.input);
}

export function offerEditSchema(
  money: Currency,
): z.ZodType<z.output<typeof offerApi.edit.input>, TermsValues> {
  return z
    .custom<TermsValues>()
    .transform((values, ctx): z.input<typeof offerApi.edit.input> => toTerms(values, money, ctx))
    .pipe(offerApi.edit.input);
}

/** An offer as it is stored. */
export function termsValues(offer: Offer, money: Currency): TermsValues {
  const { weekly, renews, shared, instant } = offer;
  const end = wall(offer.to);
  const holdsLastDay = end.format('HH:mm') > (weekly?.start ?? '');
  return {
    ...asWallWindow(offer),
    ...priceValues(offer.pricePerDayMinor, money),
    repeats: weekly !== null,
    weekly: weekly ?? WORKING_WEEK,
    firstDay: wall(offer.from).format(DATE),
    lastDay: end.subtract(holdsLastDay ? 0 : 1, 'day').format(DATE),
    renews,
    shared,
    severalNeighbours: shared,
    instant,
  };
}

/** A blank offer or, given one that is over, the same terms from now on. */
export function offerValues(spots: OwnSpot[], now: Dayjs, money: Currency, before?: Offer): OfferValues {
  const terms = before
    ? termsValues(before, money)
    : { ...priceValues(null, money), repeats: false, weekly: WORKING_WEEK, renews: false, instant: false };
  return {
    ...terms,
    ...spotChoice(before?.spot ?? spots[0]),
    ...presetWindow('tomorrow', now),
    shared: false,
    severalNeighbours: true,
    firstDay: now.format(DATE),
    // One short of the limit, since the last night may end on the day after.
    lastDay: now.add(limits.parkingWindowDays - 1, 'day').format(DATE),
  };
}

export function describeTerms(values: TermsValues, { currency }: Currency): FieldLines<TermsValues> {
  const { repeats, weekly, firstDay, lastDay, free, pricePerDayMinor } = values;
  const dates = t('time.between', { start: formatDate(firstDay), end: formatDate(lastDay) });
  const when: FieldLine = [
    t('offerForm.when'),
    repeats ? `${formatWeekly(weekly)}\n${dates}` : formatDatedWindow(values),
  ];
  const who: FieldLine = isLongerThanADay(values)
    ? [t('offerForm.whoBorrows'), t(values.severalNeighbours ? 'offerForm.several' : 'offerForm.one')]
    : [t('offerForm.shared'), values.shared];
  const price: FieldLine = free
    ? [t('offerForm.cost'), t('common.free')]
    : [t('offerForm.price', { currency }), pricePerDayMinor];
  return {
    ...{ repeats: when, from: when, to: when, weekly: when, firstDay: when, lastDay: when },
    renews: [t('offerForm.renews'), values.renews],
    shared: who,
    severalNeighbours: who,
    instant: [t('offerForm.instant'), values.instant],
    free: price,
    pricePerDayMinor: price,
  };
}
