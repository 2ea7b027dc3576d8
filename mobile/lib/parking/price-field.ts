import { parkingRequestApi, parsePrice, typedPrice, type Currency } from '@estate/contract';
import { z } from 'zod';
import { currentLocale } from '@/lib/i18n/locale';
import { failField } from '@/lib/utils/form-schemas';
import { toSpotInput, type SpotChoice } from './spot-form';

export interface PriceValues {
  free: boolean;
  /** As typed, in major units. It has the API's name so that the server's error lands on it. */
  pricePerDayMinor: string;
}

export function priceValues(pricePerDayMinor: number | null, money: Currency): PriceValues {
  return {
    free: pricePerDayMinor === null,
    pricePerDayMinor: pricePerDayMinor ? typedPrice(pricePerDayMinor, money, currentLocale()) : '',
  };
}

export function toPrice(
  { free, pricePerDayMinor: typed }: PriceValues,
  money: Currency,
  ctx: z.RefinementCtx,
): number | null {
  if (free) return null;
  const price = parsePrice(typed, money, currentLocale());
  if ('minor' in price && price.minor > 0) return price.minor;
  return failField(ctx, ['pricePerDayMinor'], 'minor' in price ? { problem: 'price_needed' } : price);
}

export type LendValues = SpotChoice & PriceValues;

const lendInput = parkingRequestApi.lend.input.extend({ pricePerDayMinor: z.number().nullable() });

export function lendFormSchema(money: Currency): z.ZodType<z.output<typeof lendInput>, LendValues> {
  return z
    .custom<LendValues>()
    .transform((values, ctx): z.input<typeof lendInput> => ({
      ...toSpotInput(values, ctx),
      pricePerDayMinor: toPrice(values, money, ctx),
    }))
    .pipe(lendInput);
}
