import { isolateValue, languages, type Language } from '@estate/contract';
import { catalogues } from '@estate/contract/src/wording/catalogues';
import type { en } from '@estate/contract/src/wording/en';
import { createInstance, type TFunction } from 'i18next';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = Object.fromEntries(languages.map((each) => [each, { translation: catalogues[each] }]));

function createTranslator(language: Language): TFunction {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources,
    initAsync: false,
    // The mail's layout escapes HTML. A resident's words are never read as a further placeholder.
    interpolation: { skipOnVariables: true, escape: (value) => isolateValue(value, language) },
  });
  return instance.t;
}

/** For mail and its pages. The API itself answers in English. */
export const translators = Object.fromEntries(
  languages.map((language) => [language, createTranslator(language)]),
) as Record<Language, TFunction>;
