import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readNames, splitAtCommas, splitNames } from '../src';

test.each([
  ['"Block C"\r\n"Block D"', ['Block C', 'Block D']],
  ['"Block C","Block D"; “Block E”\t„Blok F“', ['Block C', 'Block D', 'Block E', 'Blok F']],
  ['"The ""Old"" Mill, rear"', ['The "Old" Mill, rear']],
  ['"Old" Mill\nThe "Lodge"', ['"Old" Mill', 'The "Lodge"']],
  ['"Open\nBirch', ['"Open', 'Birch']],
])('%j loses only the quotes around its cells', (pasted, names) => {
  expect(splitNames(pasted)).toEqual(names);
  expect(splitAtCommas(pasted)).toBeNull();
});

test.each([
  ['Block C, Block D, Block E', 'Block C\nBlock D\nBlock E'],
  ['Block C;Block D;\nblock c', 'Block C\nBlock D'],
  ['Block C,"Linden Street, rear"', 'Block C\n"Linden Street, rear"'],
])('%j is offered split at its commas', (pasted, split) => {
  expect(splitAtCommas(pasted)).toBe(split);
  expect(splitAtCommas(split)).toBeNull();
});

test('a name keeps the number of its line, past blanks, repeats and cells of two lines', () => {
  expect(readNames('A\r\n\r\na\n"B\nrear"\tC\nD')).toEqual([
    { text: 'A', line: 1 },
    { text: 'B rear', line: 4 },
    { text: 'C', line: 5 },
    { text: 'D', line: 6 },
  ]);
});

test('any names come back whole from quoted cells', () => {
  const names = fc.uniqueArray(fc.stringMatching(/^[a-c",;]+( [a-c",;]+)?$/));
  fc.assert(
    fc.property(names, fc.constantFrom(',', ';', '\t', '\r\n'), (list, separator) => {
      const pasted = list.map((name) => `"${name.replaceAll('"', '""')}"`).join(separator);
      expect(splitNames(pasted)).toEqual(list);
    }),
  );
});
