import { expect, test } from 'vitest';
import {
  asciiDigits,
  cleanCode,
  clockInput,
  dateInput,
  emailAddress,
  mailedCode,
  labelKey,
  parsePosition,
  splitNames,
  timeInput,
} from '../src';

test.each([' ab3d-k7mq ', 'AB3D K7MQ', 'AB٣D-K۷MQ', 'https://estate.example/invite/AB3DK7MQ?from=poster'])(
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
  ['\u200f٣٠٫٠٤٤٤، ٣١٫٢٣٥٧', { lat: 30.0444, lng: 31.2357 }],
  ['٥٢،٢٢', null],
  ['52,2297', null],
  ['52,22', null],
  ['95, 10', null],
])('the position in %j', (typed, position) => expect(parsePosition(typed)).toEqual(position));

test('times of day are padded', () => {
  expect(['8:00', ' 08.30', '٩:٤٥'].map((typed) => clockInput.parse(typed))).toEqual([
    '08:00',
    '08:30',
    '09:45',
  ]);
});

test.each(['2027-02-30T08:00', '2027-03-28', '2027-03-28T25:00', '03/04/2027 08:00'])(
  '%j is not a time',
  (typed) => {
    expect(timeInput.safeParse(typed).success).toBe(false);
  },
);

test('the digits of every numbering system are read', () => {
  const written = Intl.supportedValuesOf('numberingSystem')
    .map((numberingSystem) => (9876543210).toLocaleString('en', { numberingSystem, useGrouping: false }))
    .filter((digits) => /^\p{Nd}+$/u.test(digits));
  expect(written).toContain('٩٨٧٦٥٤٣٢١٠');
  expect(new Set(written.map(asciiDigits))).toEqual(new Set(['9876543210']));
  expect(mailedCode.parse('\u200f٦٠١ ٤٤٠')).toBe('601440');
  expect(dateInput.parse('٢٠٢٧-٠٦-٠٧')).toBe('2027-06-07');
  expect(timeInput.parse('٢٠٢٧-٠٦-٠٧T٠٨:٠٠')).toBe('2027-06-07T08:00');
});

test.each([
  ['o’neill@example.org', "o'neill@example.org"],
  ['o´neill@example.org', "o'neill@example.org"],
  ['mailto:o%27neill@example.org', "o'neill@example.org"],
  ['ola١٢@example.org', 'ola12@example.org'],
  ['ola+estate@bücher.example', 'ola+estate@bücher.example'],
  ...[
    'Ola Berg <ola@example.org>',
    '"Berg, Ola" <Ola@Example.org>;',
    'ola@example.org<mailto:ola@example.org>',
    'Ola Berg [mailto:ola@example.org]',
    'MAILTO:ola@example.org?subject=Hello',
    'ola@example.org.',
    'ola@example.org,\r\n',
    '“ola@example.org”.',
    "'ola@example.org'",
    '(ola@example.org)',
    '\ufeffola ＠ example. org\u00a0',
  ].map((typed) => [typed, 'ola@example.org']),
])('the address in %j', (typed, address) => {
  expect(emailAddress.parse(typed)).toBe(address);
  // The app sends what it has read, and the server reads that again.
  expect(emailAddress.parse(address)).toBe(address);
});

test.each([
  'Ola <ola@example.org>, Jan <jan@example.org>',
  'jan@example.org, Ola <ola@example.org>',
  'mailto:ola@example.org,jan@example.org',
  'Ola Berg ola@example.org',
  'ola,berg@example.org',
  'ola@mail.example,org',
  'Ola Berg <>',
])('no address is guessed from %j', (typed) => {
  expect(emailAddress.safeParse(typed).success).toBe(false);
});
