// For the server and the tests. The index does not export it, or the app would bundle every language.
import type { Language } from '../languages';
import { ar } from './ar';
import { de } from './de';
import { es } from './es';
import { fr } from './fr';
import { headlines } from './headlines';
import { mailWording } from './mail';
import { pl } from './pl';

export const en = {
  mail: mailWording,
  alerts: headlines,
  common: { formerResident: 'Former resident' },
} as const;

export const catalogues: Record<Language, object> = { en, pl, de, es, fr, ar };
