// For the server and the tests. The index does not export it, or the app would bundle every language.
import type { Language } from '../languages';
import { headlines } from './headlines';
import { mailWording } from './mail';

export const en = {
  mail: mailWording,
  alerts: headlines,
  common: { formerResident: 'Former resident' },
} as const;

export const catalogues: Record<Language, object> = { en, pl: {}, de: {}, es: {}, fr: {}, ar: {} };
