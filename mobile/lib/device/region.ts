import { getCalendars, getLocales } from 'expo-localization';

/** The device's own settings, as a first guess for a new estate. A browser names no currency. */
export function deviceRegion(): { timeZone: string; locale: string; currency: string | null } {
  const [{ languageTag: locale, currencyCode: currency }] = getLocales();
  return { timeZone: getCalendars()[0].timeZone ?? '', locale, currency };
}
