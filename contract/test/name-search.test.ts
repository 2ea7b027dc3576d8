import fc from 'fast-check';
import { expect, test } from 'vitest';
import { indexNames, searchNames } from '../src';

const named = (names) => indexNames(names.map((displayName) => ({ displayName })));
const index = named([
  'Anna Kowal',
  'Anna Nowak',
  'Jiří Novák',
  'Łucja Bąk',
  'Søren Holm',
  "Ann-Marie O'Neil",
  'Sean O’Brien',
  'Eva Müller',
  'Tim Schroeder',
  'Piet van der Berg',
  '王小明',
  '김민수',
]);

test.each([
  ['Anna K', ['Anna Kowal']],
  ['kow an', ['Anna Kowal']],
  ['jiri', ['Jiří Novák']],
  ['lucja', ['Łucja Bąk']],
  ['SOREN ', ['Søren Holm']],
  ['marie oneil', ["Ann-Marie O'Neil"]],
  ['brien', ['Sean O’Brien']],
  ["o'bri", ['Sean O’Brien']],
  ['mueller', ['Eva Müller']],
  ['muller', ['Eva Müller']],
  ['schröder', ['Tim Schroeder']],
  ['soeren', ['Søren Holm']],
  ['vanderberg', ['Piet van der Berg']],
  ['berg piet', ['Piet van der Berg']],
  ['小明', ['王小明']],
  ['민수', ['김민수']],
  ['anna anna', []],
  ['owal', []],
])('%j finds %j', (typed, names) => {
  expect(searchNames(index, typed).map(({ displayName }) => displayName)).toEqual(names);
});

test('prefixes of its words, in any order, find a name', () => {
  const word = fc.string({ unit: fc.constantFrom('a', 'B', 'ł', 'é'), minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(fc.array(fc.tuple(word, fc.nat(3), fc.nat()), { minLength: 1, maxLength: 4 }), (words) => {
      const typed = [...words].sort((a, b) => a[2] - b[2]).map(([text, length]) => text.slice(0, length + 1));
      expect(searchNames(named([words.map(([text]) => text).join(' ')]), typed.join(' '))).toHaveLength(1);
    }),
  );
});
