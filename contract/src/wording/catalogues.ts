// For the server and the tests. The index does not export it, or the app would bundle every language.
import type { Language } from '../languages';
import { ar } from './ar';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { pl } from './pl';

export const catalogues: Record<Language, object> = { en, pl, de, es, fr, ar };
