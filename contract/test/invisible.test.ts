import fc from 'fast-check';
import { expect, test } from 'vitest';
import { line, paragraph, verbatim } from '../src';

const name = line(1, 60);
const HIDDEN = [
  ...'\u200b\u200c\u200d\u200e\u202e\u2060\u2066\u3164\u115f\uffa0\u2800\u00ad\ufeff\ufe0f\u0007\u{e0041}',
];

test.each([...HIDDEN, ' \u200b\n\u3164 '].map((text) => [escape(text), text]))(
  '%s alone is empty',
  (_, text) => {
    for (const field of [name, paragraph(1, 60), verbatim(1, 60)])
      expect(field.safeParse(text).error.issues).toMatchObject([{ params: { problem: 'required' } }]);
    expect(paragraph(0, 60).parse(text)).toBe('');
  },
);

test('invisible characters, wherever they are put, leave a name the same', () => {
  const insertions = fc.array(fc.tuple(fc.nat(8), fc.constantFrom(...HIDDEN)), { maxLength: 6 });
  fc.assert(
    fc.property(insertions, (hidden) => {
      const letters = [...'Ola Ba\u0328k'];
      for (const [at, character] of hidden) letters.splice(at, 0, character);
      expect(name.parse(letters.join(''))).toBe('Ola Bąk');
    }),
  );
});

test.each([
  ['Persian', 'علی\u200cرضا'],
  ['Sinhala', 'ශ්\u200dරී'],
  ['Malayalam', 'രാമന്\u200d'],
  ['Japanese', '葛\u{e0100}城'],
  ['a family', 'Nowaks 👨\u200d👩\u200d👧'],
  ['a skin tone', 'Ola 👩🏽\u200d🌾'],
  ['a rainbow flag', 'Jo 🏳\ufe0f\u200d🌈'],
  ['a keycap', 'Flat 7\ufe0f\u20e3'],
  ['the flag of Wales', 'Rhys 🏴\u{e0067}\u{e0062}\u{e0077}\u{e006c}\u{e0073}\u{e007f}'],
])('what %s needs stays', (_, typed) => expect(name.parse(typed)).toBe(typed));

test('a joiner that joins nothing is dropped', () => {
  expect(['علی\u200c', 'Ola 🌾\u200d'].map((typed) => name.parse(typed))).toEqual(['علی', 'Ola 🌾']);
});

test('longer text keeps its direction marks', () => {
  expect(paragraph(1, 60).parse('שלום \u200eC++')).toBe('שלום \u200eC++');
});
