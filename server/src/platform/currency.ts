import type { Estate } from '@estate/contract';

type CurrencyWords = Pick<Estate, 'currencySign' | 'currencyNames'>;

/** Enough to bring out a language's singular and its plurals. */
const AMOUNTS = [1, 2, 5];

function lookUp(currency: string): CurrencyWords {
  const written = (locale: string, currencyDisplay: 'narrowSymbol' | 'symbol' | 'name', amount = 1): string =>
    new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay, maximumFractionDigits: 0 })
      .formatToParts(amount)
      .find(({ type }) => type === 'currency')?.value ?? currency;
  // A currency's code starts with its country's.
  const home = new Intl.Locale('und', { region: currency.slice(0, 2) }).maximize().baseName;
  const names = ['en', home].flatMap((locale) => [
    written(locale, 'symbol'),
    ...AMOUNTS.flatMap((amount) => written(locale, 'name', amount).split(/\s/)),
  ]);
  return { currencySign: written('en', 'narrowSymbol'), currencyNames: [...new Set(names)] };
}

const known = new Map<string, CurrencyWords>();

/** What people write beside a price. The app cannot work it out, since Hermes ignores `narrowSymbol`. */
export function currencyWords(currency: string): CurrencyWords {
  if (!known.has(currency)) known.set(currency, lookUp(currency));
  return known.get(currency) as CurrencyWords;
}
