// Typed prices, read with the words that the server sends for each currency.
import { formatMoney, limits, parsePrice, typedPrice } from '@estate/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { currencyWords } from '../src/platform/currency';
import { startServer } from './support/server';

const inCents = (currency) => ({ currency, currencyDigits: 2, ...currencyWords(currency) });
const euros = inCents('EUR');
const yen = { ...inCents('JPY'), currencyDigits: 0 };
const dinars = { ...inCents('KWD'), currencyDigits: 3 };

test("an estate comes with its currency's sign and names", async () => {
  const { admin } = await (await startServer()).foundEstate({ currency: 'PLN' });
  const { estate } = await admin.get('/me');
  expect(estate.currencySign).toBe('zł');
  expect(parsePrice('15 zloty', estate)).toEqual({ minor: 1500 });
});

test('in every currency, a price can be pasted as the app shows it, or typed with its sign', () => {
  for (const money of Intl.supportedValuesOf('currency').map(inCents))
    for (const typed of [formatMoney(1250, money), `12,50 ${money.currencySign}`])
      expect(parsePrice(typed, money), typed).toEqual({ minor: 1250 });
});

test.each([
  '1500',
  '1,500',
  '1 500',
  '1\u00a0500',
  '1.500,00',
  '1,500.00',
  '1500.00',
  '€1500',
  "1'500 eur",
  '1500,-',
])('%j is 1,500 euros', (typed) => expect(parsePrice(typed, euros)).toEqual({ minor: 150000 }));

test.each([
  ['12,50', euros, 1250],
  ['12.5', euros, 1250],
  ['.5', euros, 50],
  ['0', euros, 0],
  ['1500', yen, 1500],
  ['1.500.000', yen, 1500000],
  ['1.500', dinars, 1500],
  [' 12,50 € ', euros, 1250],
  ['€.50', euros, 50],
  ['$1,500', inCents('CAD'), 150000],
  ['49,99 zł', inCents('PLN'), 4999],
  ['1 500,- Kč', inCents('CZK'), 150000],
  ['kr. 15', inCents('DKK'), 1500],
  ['20 zl', inCents('PLN'), 2000],
  ['20 złotych', inCents('PLN'), 2000],
  ['15 euro', euros, 1500],
  ['15 Euros', euros, 1500],
  ['15 US dollars', inCents('USD'), 1500],
  ['15.–', euros, 1500],
  ['Fr. 15.—', inCents('CHF'), 1500],
  ['15:-', inCents('SEK'), 1500],
  ['Free', euros, 0],
  ['１２．５０', euros, 1250],
  ['￥１，５００', yen, 1500],
  ['1500円', yen, 1500],
  ['١٢٫٥', euros, 1250],
  ['۱۵', euros, 1500],
  ['\u200f15\u00a0€', euros, 1500],
])('%j', (typed, money, minor) => expect(parsePrice(typed, money)).toEqual({ minor }));

test.each([
  ['1.500', 'ambiguous_price'],
  ['1500,000', 'ambiguous_price'],
  ['', 'required'],
  ['-5', 'bad_price'],
  ['5k', 'bad_price'],
  ['1,50,0', 'bad_price'],
  ['1,500,00', 'bad_price'],
  ['15 00', 'bad_price'],
  ['12€50', 'bad_price'],
  ['50¢', 'bad_price'],
  ['$15', 'bad_price'],
  ['20 zl', 'bad_price'],
  ['15 cents', 'bad_price'],
  ['15²', 'bad_price'],
  ['15-20', 'bad_price'],
  ['not free', 'bad_price'],
  ['\u200b', 'required'],
  ['0,125', 'price_too_precise'],
  ['100000.01', 'price_too_high'],
])('%j is refused as %s', (typed, problem) => expect(parsePrice(typed, euros).problem).toBe(problem));

test('1,500 is ambiguous where the currency has three decimal places', () => {
  expect(parsePrice('1,500', dinars)).toEqual({ problem: 'ambiguous_price' });
});

test('a price as the app shows it can be pasted back', () => {
  const currencies = fc.constantFrom(euros, yen, ...['USD', 'GBP', 'PLN', 'SEK', 'CHF'].map(inCents));
  fc.assert(
    fc.property(fc.nat(limits.priceMinor), currencies, (minor, money) => {
      expect(parsePrice(formatMoney(minor, money), money)).toEqual({ minor });
    }),
  );
});

test('a stored price survives being edited', () => {
  fc.assert(
    fc.property(fc.nat(limits.priceMinor), fc.constantFrom(euros, yen, dinars), (minor, money) => {
      expect(parsePrice(typedPrice(minor, money), money)).toEqual({ minor });
    }),
  );
});
