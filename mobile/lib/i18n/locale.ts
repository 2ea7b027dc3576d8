// The language is settled once, before the first screen. Choosing another starts the app again.
import { directionOf, isolateValue, keepOrder, languageOf, type Language } from '@estate/contract';
import i18next from 'i18next';
import { deviceLanguageTags } from '@/lib/device/language';

export const currentLanguage = (): Language => i18next.language as Language;

export const isRightToLeft = (): boolean => directionOf(currentLanguage()) === 'rtl';

/** For one part of a line whose parts may be in different scripts. */
export const isolate = (text: string): string => isolateValue(text, currentLanguage());

/** Starts a line that is mostly this text, so that it runs the text's way and is cut at the text's end. */
export function directionMark(text: string): string {
  if (!isRightToLeft()) return '';
  return /^\P{L}*[\u0590-\u08ff\u200f]/u.test(text) ? '\u200f' : '\u200e';
}

/** For codes, phone numbers and spans of hours that stand outside a sentence. */
export const leftToRight = (text: string): string => keepOrder(text, currentLanguage());

const locales: Partial<Record<Language, string>> = {};

/** How numbers are written: by the device's variant of the language, if it has one, and always in 0 to 9. */
export function currentLocale(): string {
  const language = currentLanguage();
  const variant = (): string | undefined =>
    deviceLanguageTags()
      .find((tag) => languageOf(tag) === language)
      ?.match(/^[a-z]{2}-([A-Z]{2}|\d{3})\b/)?.[0];
  return (locales[language] ??= `${variant() ?? language}-u-nu-latn`);
}
