import { directionOf, type Clock, type Language } from '@estate/contract';

/** A first visit loads its language before the worker runs, so the worker is asked to keep it. */
async function keepCatalogueOffline(): Promise<void> {
  const urlsToCache = performance
    .getEntriesByType('resource')
    .map(({ name }) => name)
    .filter((url) => url.includes('/catalogue-'));
  const { active } = await navigator.serviceWorker.ready;
  active?.postMessage({ type: 'CACHE_URLS', payload: { urlsToCache } });
}

export function applyLanguage(language: Language): void {
  document.documentElement.lang = language;
  document.documentElement.dir = directionOf(language);
  if (language !== 'en' && 'serviceWorker' in navigator) void keepCatalogueOffline();
}

/** Some browsers on Linux add a variant, as in `en-US@posix`, which is no valid tag. */
const browserLocale = (): string => navigator.language.replace(/@.*/, '');

let clock: Clock | undefined;

export const deviceClock = (): Clock =>
  (clock ??= new Intl.DateTimeFormat(browserLocale(), { hour: 'numeric' }).resolvedOptions().hour12
    ? '12h'
    : '24h');

/** Monday is 1, and Sunday 7. A browser that cannot tell starts on Monday. */
export function firstWeekday(): number {
  // eslint-disable-next-line no-restricted-properties -- This file never runs on Hermes.
  const locale: Intl.Locale & { getWeekInfo?(): { firstDay: number } } = new Intl.Locale(browserLocale());
  return locale.getWeekInfo?.().firstDay ?? 1;
}

/** The most wanted first. */
export const deviceLanguageTags = (): string[] => [...navigator.languages];
