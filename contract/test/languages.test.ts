import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, limits, matchLanguage, parsePrice, typedPrice } from '../src';

const EUROS = { currency: 'EUR', currencyDigits: 2, currencySign: '€' };
const DINARS = { currency: 'KWD', currencyDigits: 3 };
const AMBIGUOUS = { problem: 'ambiguous_price' };

test.each([
  [['de-AT'], 'de'],
  [['cs-CZ', 'PL_pl', 'en'], 'pl'],
  [['en-GB', 'fr'], 'en'],
  [['es-419'], 'es'],
  [['arn-CL'], 'en'],
  [[], 'en'],
])('%j is served in %s', (tags, language) => {
  expect(matchLanguage(tags)).toBe(language);
});

test.each([
  ['1.500', 'de', EUROS, { minor: 150_000 }],
  ['1.500,50', 'de', EUROS, { minor: 150_050 }],
  ['1.50', 'de', EUROS, { minor: 150 }],
  ['1,500', 'de', EUROS, AMBIGUOUS],
  ['1.500', 'de-CH', EUROS, AMBIGUOUS],
  ['1.500', 'es-ES', EUROS, { minor: 150_000 }],
  ['1,500', 'es-MX', EUROS, { minor: 150_000 }],
  ['1 500', 'fr', EUROS, { minor: 150_000 }],
  ['1.500', 'pl', EUROS, AMBIGUOUS],
  ['1,500', 'pl', EUROS, AMBIGUOUS],
  ['1,500', 'fr', DINARS, { minor: 1500 }],
  ['1.500', 'de', DINARS, AMBIGUOUS],
  ['١٫٥٠٠', 'ar-MA-u-nu-latn', DINARS, { minor: 1500 }],
  ['مجانًا', 'ar-u-nu-latn', EUROS, { minor: 0 }],
])('the price %j in %s', (typed, locale, money, expected) => {
  expect(parsePrice(typed, money, locale)).toEqual(expected);
});

test('a price reads back as it is shown or edited, in every locale', () => {
  const locales = ['en', 'pl', 'de', 'de-AT', 'de-CH', 'es', 'es-MX', 'fr', 'fr-CA', 'ar-EG', 'ar-MA'];
  fc.assert(
    fc.property(fc.nat(limits.priceMinor), fc.constantFrom(...locales), (minor, tag) => {
      const locale = `${tag}-u-nu-latn`;
      for (const money of [EUROS, DINARS])
        expect(parsePrice(typedPrice(minor, money, locale), money, locale)).toEqual({ minor });
      expect(parsePrice(formatMoney(minor, EUROS, locale), EUROS, locale)).toEqual({ minor });
    }),
    { seed: 1, numRuns: 300 },
  );
});
