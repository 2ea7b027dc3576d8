import { z } from 'zod';

/** Each language under its own name. Its catalogue is the folder of the same code in `wording`. */
export const languageNames = {
  en: 'English',
  pl: 'Polski',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  ar: 'العربية',
} as const;

export type Language = keyof typeof languageNames;
export const languages = Object.keys(languageNames) as Language[];
export const languageSchema = z.enum(languages);

/** The language of a tag such as `de-AT`, if we have it. */
export function languageOf(tag: string): Language | undefined {
  const [code] = tag.toLowerCase().split(/[-_]/);
  return languages.find((language) => language === code);
}

/** The first of someone's preferred tags that we speak, or English. */
export const matchLanguage = (tags: string[]): Language => tags.map(languageOf).find(Boolean) ?? 'en';

export const directionOf = (language: Language): 'ltr' | 'rtl' => (language === 'ar' ? 'rtl' : 'ltr');

/**
 * Sets a value apart in a right-to-left sentence, so that a plate or a number keeps its order. The mark before it
 * stops a Latin name from turning the whole sentence round.
 */
export const isolateValue = (value: string, language: Language): string =>
  directionOf(language) === 'rtl' && value ? `\u200f\u2068${value}\u2069` : value;

/** Keeps text such as `08:00–18:00` left to right, and whole at its dash, in a language that runs the other way. */
export const keepOrder = (text: string, language: Language): string =>
  directionOf(language) === 'rtl' ? `\u2066${text.replace('–', '–\u2060')}\u2069` : text;
