import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findTerms, indexKeysOf, keyPrefixesOf, matchedLine, termsOf } from '../src';

const piece = fc.constantFrom(
  ...'Żółć plumber PLUMBERS announcement 水道 屋さん が ｶﾞ ไฟฟ้า 수도 سَبَّاك ½ ⑴ ŉ # #Pets _ 🎉 " \' * : ( - e\u0301'.split(
    ' ',
  ),
  ' ',
  '\n',
);
const text = fc.oneof(
  fc.array(piece).map((pieces) => pieces.join('')),
  fc.string({ unit: 'binary' }),
);
const find = (written, typed) => findTerms({ text: written, mentions: [] }, termsOf(typed));

test('the index never misses a text that has the terms', () => {
  fc.assert(
    fc.property(text, fc.nat(), fc.nat(12), (written, at, length) => {
      const start = at % (written.length + 1);
      const typed = written.slice(start, start + length).toWellFormed();
      fc.pre(find(written, typed).every((ranges) => ranges.length > 0));
      const keys = indexKeysOf(written);
      for (const prefix of keyPrefixesOf(termsOf(typed)))
        expect(keys.some((key) => key.startsWith(prefix))).toBe(true);
    }),
  );
});

test('no key is empty, or holds anything that an engine would read as syntax', () => {
  fc.assert(
    fc.property(text, (written) => {
      for (const key of [...indexKeysOf(written), ...keyPrefixesOf(termsOf(written))])
        expect(key).toMatch(/^[\p{L}\p{M}\p{N}#_]+$/u);
    }),
  );
});

test('a text is found by itself, on one whole line with ordered ranges', () => {
  fc.assert(
    fc.property(text, (written) => {
      const found = find(written, written.split(/\s/)[0].replaceAll('#', ' '));
      const { line, ranges } = matchedLine(written, found.flat());
      expect(found.filter((each) => each.length === 0)).toEqual([]);
      expect([line.includes('\n'), line.isWellFormed()]).toEqual([false, written.isWellFormed()]);
      const edges = [0, ...ranges.flatMap(({ start, end }) => [start, end]), line.length];
      expect(edges).toEqual(edges.toSorted((a, b) => a - b));
    }),
  );
});

test('a long line is cut around its match', () => {
  const written = `First line\n${'before '.repeat(30)}Plumber ${'after '.repeat(50)}`;
  const { line, ranges } = matchedLine(written, find(written, 'plumb').flat());
  expect(line).toMatch(/^…before .* Plumber after .*…$/);
  expect(ranges.map(({ start, end }) => line.slice(start, end))).toEqual(['Plumber']);
});
