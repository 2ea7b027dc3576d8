import {
  asciiNumbers,
  offerApi,
  parkingRequestApi,
  spotDetailsInput,
  type OwnSpot,
  type Sent,
  type Spot,
  type SpotDetails,
} from '@estate/contract';
import { t } from 'i18next';
import { z } from 'zod';
import type { FieldLines } from '@/lib/forms/differences';
import { changedFields } from '@/lib/forms/form-state';
import { formatNumber } from '@/lib/i18n/format';
import { failField } from '@/lib/utils/form-schemas';

export interface SpotValues extends Required<Omit<SpotDetails, 'heightLimitCm'>> {
  height: string;
}

export function spotValues(spot?: OwnSpot): SpotValues {
  const { garage = '', access = null, location = '', directions = '', heightLimitCm } = spot ?? {};
  const { covered = false, charger = false, accessible = false } = spot ?? {};
  const height = heightLimitCm ? formatNumber(heightLimitCm / 100) : '';
  return { garage, access, location, directions, covered, charger, accessible, height };
}

/** `2.1`, `2,10 m` and `210` are all 210 cm, since no garage is 6 cm or 100 m high. */
function toSpotDetails(
  { height, ...details }: Partial<SpotValues>,
  ctx: z.RefinementCtx,
): z.input<typeof spotDetailsInput> {
  if (height === undefined) return details;
  if (!height.trim()) return { ...details, heightLimitCm: null };
  const value = Number(
    asciiNumbers(height)
      .replace(',', '.')
      .replace(/\s*(c?m|س?م)\s*$/i, ''),
  );
  const heightLimitCm = Math.round(value < 10 ? value * 100 : value);
  if (!spotDetailsInput.shape.heightLimitCm.safeParse(heightLimitCm).success)
    return failField(ctx, ['spot', 'height'], { problem: 'bad_height' });
  return { ...details, heightLimitCm };
}

export const spotEditSchema = z
  .custom<{ spot: SpotValues }>()
  .transform(({ spot }, ctx) => ({ spot: toSpotDetails(spot, ctx) }))
  .pipe(z.object({ spot: spotDetailsInput }))
  .transform(({ spot }) => spot);

export function describeSpotValues({ spot }: { spot: SpotValues }): FieldLines<{ spot: SpotValues }> {
  return {
    spot: {
      garage: [t('spot.garage'), spot.garage],
      location: [t('spot.location'), spot.location],
      access: [t('spot.access'), spot.access ? t(`spot.accesses.${spot.access}`) : ''],
      covered: [t('spot.covered'), spot.covered],
      charger: [t('spot.charger'), spot.charger],
      accessible: [t('spot.accessible'), spot.accessible],
      height: [t('spot.heightLimit'), spot.height],
      directions: [t('spot.directions'), spot.directions],
    },
  };
}

export interface SpotChoice {
  spotLabel: string;
  /** Whether the label is being typed. A saved spot keeps its details. */
  isNewSpot: boolean;
  spot: SpotValues;
}

export function spotChoice(saved?: Pick<Spot, 'label' | 'garage'>): SpotChoice {
  return {
    spotLabel: saved?.label ?? '',
    isNewSpot: !saved,
    spot: { ...spotValues(), garage: saved?.garage ?? '' },
  };
}

/** A draft's saved spot may have been removed since. Its label then shows as typed. */
export function restoreSpotChoice<Values extends SpotChoice>(values: Values, spots: OwnSpot[]): Values {
  const spot = { ...spotValues(), ...values.spot };
  const isSaved = spots.some(({ label, garage }) => label === values.spotLabel && garage === spot.garage);
  return { ...values, spot, isNewSpot: values.isNewSpot || !isSaved };
}

/** Only what was filled in is sent, so typing a saved spot's label again blanks none of its details. */
export function toSpotInput(
  { spotLabel, spot }: SpotChoice,
  ctx: z.RefinementCtx,
): Pick<Sent<typeof offerApi.create>, 'spotLabel' | 'spot'> {
  return { spotLabel, spot: toSpotDetails(changedFields(spotValues(), spot), ctx) };
}

export const newSpotSchema = z
  .custom<SpotChoice>()
  .transform((choice, ctx): z.input<typeof parkingRequestApi.lend.input> => toSpotInput(choice, ctx))
  .pipe(parkingRequestApi.lend.input);
