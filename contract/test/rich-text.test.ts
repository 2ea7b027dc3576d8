import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hashtagsOf, hasSoundRanges, segmentsOf, tagKey } from '../src';

const plain = (text) => ({ text, mentions: [] });

test.each([
  ['Lost cat #pets #Pets', ['pets']],
  ['#Sprzątanie!', ['sprzątanie']],
  ['#Sprza\u0328tanie', ['sprzątanie']],
  ['#हिन्दी #猫咪 #flat_12', ['हिन्दी', '猫咪', 'flat_12']],
  ['#a #️⃣ # none', []],
  [`#${'x'.repeat(30)} #${'y'.repeat(31)}`, ['x'.repeat(30)]],
  ['https://example.org/a#section and www.example.org/#top, #real', ['real']],
])('the tags of %j', (text, tags) => expect(hashtagsOf(plain(text))).toEqual(tags));

test("a # in a mentioned person's name is no tag", () => {
  expect(hashtagsOf({ text: '@Flat #12', mentions: [{ userId: 'u', start: 0, end: 9 }] })).toEqual([]);
});

test('a search ignores case, accents and the #', () => {
  expect([' #SPRZĄTANIE ', 'sprzatanie', 'sprzątanie'].map(tagKey)).toEqual(Array(3).fill('sprzatanie'));
});

test.each([
  ['see https://example.org/a.', ['https://example.org/a']],
  ['(https://example.org/a)', ['https://example.org/a']],
  ['https://example.org/wiki/Ash_(tree)', ['https://example.org/wiki/Ash_(tree)']],
  ['www.example.org!', ['https://www.example.org']],
  ['javascript:alert(1) ftp://example.org', []],
])('the links of %j', (text, urls) => {
  expect(segmentsOf(plain(text)).flatMap((segment) => segment.url ?? [])).toEqual(urls);
});

test('segments join back into the text', () => {
  const unit = fc.constantFrom('#', 'ab', ' ', 'http://', 'www.', '.', ')', '🎉', '\n', '\u0301');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(
        segmentsOf(plain(text))
          .map((segment) => segment.text)
          .join(''),
      ).toBe(text);
    }),
  );
});

test.each([
  ['past the end', '@Ola', [[0, 5]]],
  ['not on an @', 'x Ola', [[2, 5]]],
  [
    'overlapping',
    '@O@la',
    [
      [0, 4],
      [2, 5],
    ],
  ],
  ['the @ alone', '@Ola', [[0, 1]]],
  ['through an emoji', '@O🎉', [[0, 3]]],
])('a range %s is unsound', (_, text, ranges) => {
  expect(
    hasSoundRanges({ text, mentions: ranges.map(([start, end]) => ({ userId: 'u', start, end })) }),
  ).toBe(false);
});
