import {
  limits,
  offerApi,
  parkingRequestApi,
  parsePrice,
  spotDetailsInput,
  typedPrice,
  type Currency,
  type Offer,
  type OwnSpot,
  type Sent,
  type SpotDetails,
  type TimeWindow,
} from '@estate/contract';
import type { Dayjs } from 'dayjs';
import { z } from 'zod';
import { toWallTime, wall } from '@/lib/time/wall-clock';
import { failField } from '@/lib/utils/form-schemas';
import { presetWindow } from './presets';

export interface SpotValues extends Required<Omit<SpotDetails, 'heightLimitCm'>> {
  height: string;
}

export function spotValues(spot?: OwnSpot): SpotValues {
  const {
    location = '',
    directions = '',
    covered = false,
    charger = false,
    accessible = false,
    heightLimitCm,
  } = spot ?? {};
  return {
    location,
    directions,
    covered,
    charger,
    accessible,
    height: heightLimitCm ? String(heightLimitCm / 100) : '',
  };
}

/** `2.1`, `2,10 m` and `210` are all 210 cm, since no garage is 6 cm or 100 m high. */
function toSpotDetails(
  { height, ...details }: SpotValues,
  ctx: z.RefinementCtx,
): z.input<typeof spotDetailsInput> {
  if (!height.trim()) return { ...details, heightLimitCm: null };
  const value = Number(height.replace(',', '.').replace(/\s*c?m\s*$/i, ''));
  const heightLimitCm = Math.round(value < 10 ? value * 100 : value);
  if (!spotDetailsInput.shape.heightLimitCm.safeParse(heightLimitCm).success)
    return failField(ctx, ['spot', 'height'], { problem: 'bad_height' });
  return { ...details, heightLimitCm };
}

export interface SpotChoice {
  spotLabel: string;
  /** Whether the label is being typed. A saved spot keeps its details. */
  isNewSpot: boolean;
  spot: SpotValues;
}

export function firstSpotChoice(spots: OwnSpot[]): SpotChoice {
  return { spotLabel: spots[0]?.label ?? '', isNewSpot: spots.length === 0, spot: spotValues() };
}

function toSpotInput(
  { spotLabel, isNewSpot, spot }: SpotChoice,
  ctx: z.RefinementCtx,
): Pick<Sent<typeof offerApi.create>, 'spotLabel' | 'spot'> {
  // Retyping a saved spot's label must not blank its details.
  const hasDetails = isNewSpot && Object.values(spot).some(Boolean);
  return { spotLabel, spot: hasDetails ? toSpotDetails(spot, ctx) : {} };
}

export const spotFormSchema = z
  .custom<{ spot: SpotValues }>()
  .transform(({ spot }, ctx) => ({ spot: toSpotDetails(spot, ctx) }))
  .pipe(z.object({ spot: spotDetailsInput }));

export interface OfferValues extends SpotChoice, TimeWindow {
  repeats: boolean;
  weekly: { days: number[]; start: string; end: string };
  firstDay: string;
  lastDay: string;
  shared: boolean;
  instant: boolean;
  free: boolean;
  pricePerDayMinor: string;
}

/** From the first day's start to the last day's end, which for a night is the morning after. */
function weeklySpan({ weekly: { start, end }, firstDay, lastDay }: OfferValues): TimeWindow {
  return {
    from: `${firstDay}T${start}`,
    to: toWallTime(wall(`${lastDay}T${end}`).add(end <= start ? 1 : 0, 'day')),
  };
}

export function offerFormSchema(
  money: Currency,
): z.ZodType<z.output<typeof offerApi.create.input>, OfferValues> {
  return z
    .custom<OfferValues>()
    .transform((values, ctx): z.input<typeof offerApi.create.input> => {
      const { repeats, from, to, shared, instant, free } = values;
      const price = free ? { minor: null } : parsePrice(values.pricePerDayMinor, money);
      return {
        ...toSpotInput(values, ctx),
        ...(repeats ? { ...weeklySpan(values), weekly: values.weekly } : { from, to, shared }),
        instant,
        free,
        pricePerDayMinor: 'minor' in price ? price.minor : failField(ctx, ['pricePerDayMinor'], price),
      };
    })
    .pipe(offerApi.create.input);
}

export const lendFormSchema = z
  .custom<SpotChoice>()
  .transform((choice, ctx): z.input<typeof parkingRequestApi.lend.input> => toSpotInput(choice, ctx))
  .pipe(parkingRequestApi.lend.input);

const WORKING_WEEK = { days: [1, 2, 3, 4, 5], start: '08:00', end: '17:00' };

/** A blank offer or, given one that is running out, its continuation. */
export function offerValues(spots: OwnSpot[], now: Dayjs, money: Currency, before?: Offer): OfferValues {
  // It goes on from the first day whose hours the old offer does not hold.
  const end = before ? wall(before.to) : now;
  const holdsLastDay = before?.weekly && end.format('HH:mm') > before.weekly.start;
  const firstDay = end.isAfter(now) ? end.add(holdsLastDay ? 1 : 0, 'day') : now;
  return {
    ...firstSpotChoice(spots),
    ...(before && { spotLabel: before.spotLabel }),
    ...presetWindow('tomorrow', now),
    repeats: Boolean(before?.weekly),
    weekly: before?.weekly ?? WORKING_WEEK,
    firstDay: firstDay.format('YYYY-MM-DD'),
    // One short of the limit, since the last night may end on the day after.
    lastDay: firstDay.add(limits.parkingWindowDays - 1, 'day').format('YYYY-MM-DD'),
    shared: false,
    instant: before?.instant ?? false,
    free: before?.free ?? true,
    pricePerDayMinor: before?.pricePerDayMinor ? typedPrice(before.pricePerDayMinor, money) : '',
  };
}
