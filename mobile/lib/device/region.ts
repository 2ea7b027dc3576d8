import { getCalendars, getLocales } from 'expo-localization';

/** The phone's own settings, as a first guess for a new estate. */
export function deviceRegion(): { timeZone: string; currency: string } {
  return { timeZone: getCalendars()[0].timeZone ?? '', currency: getLocales()[0].currencyCode ?? 'EUR' };
}
