// What the form for a new estate offers. The app cannot work it out, since Hermes lacks most of `Intl`.
import {
  fold,
  type Language,
  type membershipApi,
  type Received,
  type Reply,
  type ZoneChoice,
} from '@estate/contract';
import { rawTimeZones } from '@vvo/tzdb';
import countryToCurrency from 'country-to-currency';
import type { Context } from '../../platform/context';

type EstateOptions = typeof membershipApi.estateOptions;

const CURRENCIES: Record<string, string | undefined> = countryToCurrency;

/** `New York` for `America/New_York`. */
const cityIn = (timeZone: string): string => timeZone.replace(/.*\//, '').replaceAll('_', ' ');

function listZones(language: Language): ZoneChoice[] {
  const countries = new Intl.DisplayNames(language, { type: 'region' });
  const { compare } = new Intl.Collator(language);
  return rawTimeZones
    .map(({ name, group, countryCode, countryName, mainCities }) => {
      const city = cityIn(name);
      const others = mainCities.filter((other) => other && !fold(other).startsWith(fold(city)));
      return {
        timeZone: name,
        country: countries.of(countryCode) ?? countryName,
        cities: [city, ...others],
        keywords: [...new Set([countryName, name, ...group.map(cityIn)])].join(' '),
      };
    })
    .sort((a, b) => compare(`${a.country} ${a.cities[0]}`, `${b.country} ${b.cities[0]}`));
}

const zonesByLanguage: Partial<Record<Language, ZoneChoice[]>> = {};

/** A tag with no region, such as `pl`, stands for its likeliest one. */
function countryOfLocale(locale: string): string {
  try {
    return new Intl.Locale(locale).maximize().region ?? '';
  } catch {
    return '';
  }
}

export async function estateOptions(
  _ctx: Context,
  { language, timeZone, locale }: Received<EstateOptions>,
): Promise<Reply<EstateOptions>> {
  const zone =
    rawTimeZones.find(({ name }) => name === timeZone) ??
    rawTimeZones.find(({ group }) => group.includes(timeZone));
  // The zone tells the country better than the language does, since many keep their browser in English.
  const country = zone?.countryCode ?? countryOfLocale(locale);
  return {
    zones: (zonesByLanguage[language] ??= listZones(language)),
    suggested: { timeZone: zone?.name ?? timeZone, currency: CURRENCIES[country] ?? 'EUR' },
  };
}
