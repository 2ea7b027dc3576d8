import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  cleanCode,
  clockInput,
  formatMoney,
  labelKey,
  limits,
  parsePosition,
  parsePrice,
  splitNames,
  timeInput,
  typedPrice,
} from '../src';

const euros = { currency: 'EUR', currencyDigits: 2 };
const yen = { currency: 'JPY', currencyDigits: 0 };
const dinars = { currency: 'KWD', currencyDigits: 3 };
const inCents = (currency) => ({ currency, currencyDigits: 2 });

describe('prices', () => {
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
});

test.each([' ab3d-k7mq ', 'AB3D K7MQ', 'https://estate.example/invite/AB3DK7MQ?from=poster'])(
  'the code in %j',
  (typed) => {
    expect(cleanCode(typed)).toBe('AB3DK7MQ');
  },
);

test('spot labels ignore case, spaces and dashes', () => {
  expect(['B-12', 'b 12', 'B – 12'].map(labelKey)).toEqual(['b12', 'b12', 'b12']);
});

test('pasted building names come out clean', () => {
  expect(splitNames('\ufeff Alder  House \r\n\r\nBirch, rear\t\r\nalder house\n')).toEqual([
    'Alder House',
    'Birch, rear',
  ]);
});

test.each([
  ['52.2297, 21.0122', { lat: 52.2297, lng: 21.0122 }],
  ['52,2297 21,0122', { lat: 52.2297, lng: 21.0122 }],
  ['(33.9° S, 70.6° W)', { lat: -33.9, lng: -70.6 }],
  ['52,2297', null],
  ['52,22', null],
  ['95, 10', null],
])('the position in %j', (typed, position) => expect(parsePosition(typed)).toEqual(position));

test('times of day are padded', () => {
  expect(['8:00', ' 08.30'].map((typed) => clockInput.parse(typed))).toEqual(['08:00', '08:30']);
});

test.each(['2027-02-30T08:00', '2027-03-28', '2027-03-28T25:00', '03/04/2027 08:00'])(
  '%j is not a time',
  (typed) => {
    expect(timeInput.safeParse(typed).success).toBe(false);
  },
);
