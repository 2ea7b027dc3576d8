import { languageOf, matchLanguage, type Language } from '@estate/contract';
import { MONTH_FIRST_LOCALES, monthFirst } from '@estate/contract/src/wording/en/month-first';
import dayjs from 'dayjs';
import { reloadAppAsync } from 'expo';
import i18next, { changeLanguage, t } from 'i18next';
import { create } from 'zustand';
import { applyLanguage, deviceLanguageTags } from '@/lib/device/language';
import { deviceStorage } from '@/lib/device/storage';
import { downloadScript } from '@/lib/scripts/download';
import { ExplainedFailure, OutdatedApp } from './failures';
import { currentLanguage, currentLocale } from './locale';

export type LanguageChoice = Language | 'device';

/** Each is a file of its own in a browser. The build and the service worker know them by the name `catalogue-`. */
const CATALOGUES: Record<Exclude<Language, 'en'>, () => Promise<{ catalogue: object }>> = {
  pl: () => import('./catalogues/catalogue-pl'),
  de: () => import('./catalogues/catalogue-de'),
  es: () => import('./catalogues/catalogue-es'),
  fr: () => import('./catalogues/catalogue-fr'),
  ar: () => import('./catalogues/catalogue-ar'),
};

const STORED = 'language';

/** Belongs to the device, so it outlasts signing out. */
export const useLanguageChoice = create<LanguageChoice>(() => 'device');

export const languageFor = (choice: LanguageChoice): Language =>
  choice === 'device' ? matchLanguage(deviceLanguageTags()) : choice;

async function loadCatalogue(language: Language): Promise<void> {
  if (language === 'en') return;
  const { catalogue } = await CATALOGUES[language]();
  i18next.addResourceBundle(language, 'translation', catalogue);
}

/** A browser that is offline and has never had the language shows English. */
export async function restoreLanguage(): Promise<void> {
  const choice = languageOf((await deviceStorage.getItem(STORED).catch(() => null)) ?? '') ?? 'device';
  const wanted = languageFor(choice);
  const language = await loadCatalogue(wanted).then(
    () => wanted,
    () => 'en' as const,
  );
  await changeLanguage(language);
  if (MONTH_FIRST_LOCALES.test(currentLocale()))
    i18next.addResourceBundle('en', 'translation', monthFirst, true, true);
  dayjs.locale(language);
  applyLanguage(language);
  useLanguageChoice.setState(choice);
}

/** Starts the app again, since a phone turns its navigation round only then. */
export async function chooseLanguage(choice: LanguageChoice): Promise<void> {
  const language = languageFor(choice);
  await downloadScript(() => loadCatalogue(language)).catch((error: unknown) => {
    throw error instanceof OutdatedApp ? error : new ExplainedFailure(t('language.notLoaded'));
  });
  await deviceStorage.setItem(STORED, choice);
  useLanguageChoice.setState(choice);
  if (language === currentLanguage()) return;
  applyLanguage(language);
  await reloadAppAsync();
}
