import { directionOf, type Clock, type Language } from '@estate/contract';
import { getCalendars, getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

/** Turns the system's own parts, such as the swipe back, from the next start on. */
export function applyLanguage(language: Language): void {
  const isRightToLeft = directionOf(language) === 'rtl';
  I18nManager.allowRTL(isRightToLeft);
  I18nManager.forceRTL(isRightToLeft);
}

export const deviceClock = (): Clock => (getCalendars()[0].uses24hourClock === false ? '12h' : '24h');

/** Monday is 1, and Sunday 7. The library counts from Sunday. */
export const firstWeekday = (): number => (getCalendars()[0].firstWeekday ?? 2) - 1 || 7;

/** The most wanted first. */
export const deviceLanguageTags = (): string[] => getLocales().map(({ languageTag }) => languageTag);
