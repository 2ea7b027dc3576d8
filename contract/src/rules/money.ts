import { limits } from '../limits';
import type { FieldProblem } from '../problems';
import { asciiDigits } from './digits';
import { dropInvisible } from './invisible';
import { fold } from './text';

export interface Currency {
  currency: string;
  /** Decimal places: 2 for euros, 0 for yen. */
  currencyDigits: number;
  /** What else a typed price may call it. These come from the server. */
  currencySign?: string;
  currencyNames?: string[];
}

export function formatMoney(minor: number, { currency, currencyDigits }: Currency, locale = 'en'): string {
  const major = minor / 10 ** currencyDigits;
  const places = Number.isInteger(major) ? 0 : currencyDigits;
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: places,
    maximumFractionDigits: places,
  }).format(major);
}

interface Separators {
  group: string;
  decimal: string;
}

/** Some locales, such as Austria's, group money differently from other numbers. */
function separatorsOf(locale: string): Separators {
  const sample = formatMoney(12_345_678, { currency: 'EUR', currencyDigits: 2 }, locale);
  const [group = ',', decimal = '.'] = sample.match(/\D(?=456|78)/g) ?? [];
  return { group, decimal };
}

/** A stored price as it stands in a field being edited. */
export function typedPrice(minor: number, { currencyDigits }: Currency, locale = 'en'): string {
  const major = minor / 10 ** currencyDigits;
  return Number.isInteger(major)
    ? String(major)
    : major.toFixed(currencyDigits).replace('.', separatorsOf(locale).decimal);
}

const GROUPED = /^[1-9]\d{0,2}([ .,'’])\d{3}(\1\d{3})*$/;

/** Splits off the decimals. A lone separator before three digits is read as the locale uses it, or is null if in doubt. */
function splitDecimals(
  amount: string,
  digits: number,
  { group, decimal }: Separators,
): [whole: string, decimals: string] | null {
  const at = Math.max(amount.lastIndexOf('.'), amount.lastIndexOf(','));
  if (at < 0) return [amount, ''];
  const split: [string, string] = [amount.slice(0, at), amount.slice(at + 1)];
  if (digits < 3 && /^[1-9]\d{3,}[.,]\d{3}$/.test(amount)) return null;
  if (!GROUPED.test(amount)) return split;
  if (!/^\d+[.,]\d+$/.test(amount)) return [amount, ''];
  if (amount.includes(group)) return digits === 3 ? null : [amount, ''];
  return digits === 3 && amount.includes(decimal) ? split : null;
}

const escapeForPattern = (text: string): string => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');

/** Drops the currency's own code, sign or name from either end. Any other, or one among the digits, changes the meaning. */
function withoutCurrency(
  typed: string,
  { currency, currencySign = currency, currencyNames = [] }: Currency,
): string {
  const spellings = [currency, currencySign, ...currencyNames]
    .map((name) => fold(dropInvisible(name)))
    .sort((a, b) => b.length - a.length)
    // A word may end in a point or be cut short by one, as in "kr. 15" and "Fr. 15".
    .map((name) => (/^[a-z]+$/.test(name) ? `${name}\\.?|${name.slice(0, 2)}\\.` : escapeForPattern(name)));
  const name = `(?:${spellings.join('|')})`;
  return typed.replace(new RegExp(`^(?:${name} ?){1,3}|(?: ?${name}){1,3}$`, 'g'), '');
}

/** The digits of any script become ASCII ones, and letters lose their case and accents. */
function inAscii(typed: string, { decimal }: Separators): string {
  return asciiDigits(fold(dropInvisible(typed)))
    .replace(/\u066b/g, decimal)
    .replace(/[\s\u066c]+/g, ' ')
    .trim();
}

const FREE =
  /^(free|for free|free of charge|gratis|za darmo|bezplatnie|kostenlos|zu verschenken|gratuit|مجان(\u064b?ا\u064b?|ي))[.!]?$/;
const DASH_FOR_NO_CENTS = /[.,:] ?[-–—−]{1,2}$/;

/** Reads a price in major units as people write it in a locale, or says why it cannot. */
export function parsePrice(typed: string, money: Currency, locale = 'en'): { minor: number } | FieldProblem {
  const { currencyDigits } = money;
  const separators = separatorsOf(locale);
  const plain = inAscii(typed, separators);
  if (!plain) return { problem: 'required' };
  if (FREE.test(plain)) return { minor: 0 };
  const amount = withoutCurrency(plain, money).replace(DASH_FOR_NO_CENTS, '');
  // Folding would make 152 of 15².
  if (!/\d/.test(amount) || /\p{No}/u.test(typed)) return { problem: 'bad_price' };

  const parts = splitDecimals(amount, currencyDigits, separators);
  if (!parts) return { problem: 'ambiguous_price' };
  const [whole, decimals] = parts;
  const reusesSeparator = decimals !== '' && whole.includes(amount.charAt(whole.length));
  if (!(/^\d*$/.test(whole) || GROUPED.test(whole)) || !/^\d*$/.test(decimals) || reusesSeparator) {
    return { problem: 'bad_price' };
  }
  if (/[1-9]/.test(decimals.slice(currencyDigits)))
    return { problem: 'price_too_precise', limit: currencyDigits };

  const minor = Number(
    whole.replace(/\D/g, '') + decimals.padEnd(currencyDigits, '0').slice(0, currencyDigits),
  );
  if (minor > limits.priceMinor)
    return { problem: 'price_too_high', limit: formatMoney(limits.priceMinor, money, locale) };
  return { minor };
}
