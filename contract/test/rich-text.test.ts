import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hashtagsOf, hasSoundRanges, segmentsOf, splitAtLinks, tagKey } from '../src';

const plain = (text) => ({ text, mentions: [] });

test.each([
  ['Lost cat #pets #Pets', ['pets']],
  ['#Sprzątanie!', ['sprzątanie']],
  ['#Sprza\u0328tanie', ['sprzątanie']],
  ['#हिन्दी #猫咪 #flat_12', ['हिन्दी', '猫咪', 'flat_12']],
  ['#a #️⃣ # none', []],
  [`#${'x'.repeat(30)} #${'y'.repeat(31)}`, ['x'.repeat(30)]],
  ['https://example.org/a#section and www.example.org/#top, #real', ['real']],
  ['example.com/#top', []],
  ['#lost_cat.it is grey', ['lost_cat']],
  ['#می\u200cخواهم #end\u200c', ['می\u200cخواهم', 'end']],
])('the tags of %j', (text, tags) => expect(hashtagsOf(plain(text))).toEqual(tags));

test("a # in a mentioned person's name is no tag", () => {
  expect(hashtagsOf({ text: '@Flat #12', mentions: [{ userId: 'u', start: 0, end: 9 }] })).toEqual([]);
});

test('a search ignores case, accents and the #', () => {
  expect([' #SPRZĄTANIE ', 'sprzatanie', 'sprzątanie'].map(tagKey)).toEqual(Array(3).fill('sprzatanie'));
});

test('a tag with a joiner is found with or without it', () => {
  expect(tagKey('#می\u200cخواهم')).toBe(tagKey('میخواهم'));
});

test('outside the feed, a tag is plain text', () => {
  expect(splitAtLinks('#bike at example.com').map(({ kind }) => kind)).toEqual(['plain', 'link']);
});

test.each([
  ['see https://example.org/a.', ['https://example.org/a']],
  ['(https://example.org/a)', ['https://example.org/a']],
  ['https://example.org/wiki/Ash_(tree)', ['https://example.org/wiki/Ash_(tree)']],
  ['www.example.org!', ['https://www.example.org']],
  [
    '„https://a.example/p“ «https://a.example/q» ‘https://a.example/r’',
    ['p', 'q', 'r'].map((end) => `https://a.example/${end}`),
  ],
  ['https://a.example/p… or https://a.example/q...', ['https://a.example/p', 'https://a.example/q']],
  ['(https://a.example/x_(y))', ['https://a.example/x_(y)']],
  ['menu.example.com/pizza', ['https://menu.example.com/pizza']],
  ['example.com/#top', ['https://example.com/#top']],
  ['Try Example.com, or t.me/estate', ['https://Example.com', 'https://t.me/estate']],
  ['Write to board@example.org.', ['mailto:board@example.org']],
  ['https://pl.example/wiki/Łódź', ['https://pl.example/wiki/Łódź']],
  [
    '请看example.com，还有https://a.example/猫a.png。谢谢',
    ['https://example.com', 'https://a.example/猫a.png'],
  ],
  ['https://a.example/\u202egpj.exe', ['https://a.example/']],
  ['All done.It works, m.in. 12.50 at 8.30, see plan.pdf', []],
  ['javascript:alert(1) ftp://example.org file:///etc/passwd ftp://ola@example.org', []],
])('the links of %j', (text, urls) => {
  expect(segmentsOf(plain(text)).flatMap((segment) => segment.url ?? [])).toEqual(urls);
});

test('segments join back into the text', () => {
  const unit = fc.constantFrom(
    '#',
    'ab',
    ' ',
    'http://',
    'www.',
    '.com',
    '„',
    '猫',
    '@',
    '.',
    ')',
    '🎉',
    '\n',
    '\u0301',
  );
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
