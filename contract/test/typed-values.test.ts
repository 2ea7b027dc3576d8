import { expect, test } from 'vitest';
import { cleanCode, clockInput, labelKey, parsePosition, splitNames, timeInput } from '../src';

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
