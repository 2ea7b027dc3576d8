import { limits } from '../limits';
import type { FieldProblem } from '../problems';

export interface Currency {
  currency: string;
  /** Decimal places: 2 for euros, 0 for yen. */
  currencyDigits: number;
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

/** A stored price as it stands in a field being edited. */
export function typedPrice(minor: number, { currencyDigits }: Currency): string {
  const major = minor / 10 ** currencyDigits;
  return Number.isInteger(major) ? String(major) : major.toFixed(currencyDigits);
}

const GROUPED = /^[1-9]\d{0,2}([ .,'’])\d{3}(\1\d{3})*$/;

/** Splits off the decimals. Null where a lone separator before three digits could be either. */
function splitDecimals(amount: string, digits: number): [whole: string, decimals: string] | null {
  const at = Math.max(amount.lastIndexOf('.'), amount.lastIndexOf(','));
  if (at < 0) return [amount, ''];
  const split: [string, string] = [amount.slice(0, at), amount.slice(at + 1)];
  if (digits < 3 && /^[1-9]\d{3,}[.,]\d{3}$/.test(amount)) return null;
  if (!GROUPED.test(amount)) return split;
  if (!/^\d+[.,]\d+$/.test(amount)) return [amount, ''];
  if (amount.includes(',')) return digits === 3 ? null : [amount, ''];
  return digits === 3 ? split : null;
}

/** Drops the currency's own code or sign from either end. Any other, or one among the digits, changes the meaning. */
function withoutCurrency(typed: string, currency: string): string {
  const sign = new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' })
    .format(0)
    .replace(/[\d.]/g, '')
    .trim();
  // A sign of letters may end in a point, as in "kr. 15".
  const name = `(${currency}|${sign.replace('$', '\\$$')}${/[a-z]$/i.test(sign) ? '\\.?' : ''})`;
  return typed.replace(new RegExp(`^${name} ?| ?${name}$`, 'giu'), '');
}

/** Reads a price in major units as an English reader writes it, or says why it cannot. */
export function parsePrice(typed: string, money: Currency): { minor: number } | FieldProblem {
  const { currency, currencyDigits } = money;
  const amount = withoutCurrency(typed.replace(/\s+/g, ' ').trim(), currency).replace(/[.,]-$/, '');
  if (!typed.trim()) return { problem: 'required' };
  if (!/\d/.test(amount)) return { problem: 'bad_price' };

  const parts = splitDecimals(amount, currencyDigits);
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
    return { problem: 'price_too_high', limit: formatMoney(limits.priceMinor, money) };
  return { minor };
}
