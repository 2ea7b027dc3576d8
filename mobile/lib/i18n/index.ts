import '@/lib/device/plural-rules';
import { interpolationFor } from '@estate/contract';
import { en } from '@estate/contract/src/wording/en';
import { use as install } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { currentLanguage } from './locale';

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
  interpolation: {
    ...interpolationFor('en'),
    escape: (value) => interpolationFor(currentLanguage()).escape(value),
  },
});
