import '@/lib/device/plural-rules';
import { en } from '@estate/contract/src/wording/en';
import { use as install } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { isolate } from './locale';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void install(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React shows every string as text. A resident's words are never read as a further placeholder.
  interpolation: { skipOnVariables: true, escape: isolate },
});
