import '@/lib/device/plural-rules';
import { enInApp } from '@estate/contract/src/wording/en/app';
import { t, use as install, type TFunction } from 'i18next';
import { createContext, createElement, use, type ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- This is the one place that uses it.
import { initReactI18next, useTranslation as useI18next } from 'react-i18next';
import { isolate } from './locale';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof enInApp };
  }
}

void install(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: enInApp } },
  initAsync: false,
  // React shows every string as text. A resident's words are never read as a further placeholder.
  interpolation: { skipOnVariables: true, escape: isolate },
});

const Translation = createContext({ t });

/** Calls the library's hook once for the whole app, since each caller of it gets its own copy of i18next. */
export function TranslationProvider({ children }: { children: ReactNode }): ReactNode {
  return createElement(Translation, { value: useI18next() }, children);
}

export const useTranslation = (): { t: TFunction } => use(Translation);
