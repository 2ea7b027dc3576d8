// Makes inputs from the contract's schemas: one that might be right, and many with a single thing wrong.
import { z } from 'zod';

const NO_ID = '00000000-0000-7000-8000-000000000000';

const WRONG_TYPES = [undefined, null, true, 0, 'text', [], [null], {}, { toString: 1, length: 1e9 }];
const NUMBERS = [-1, 0.5, 1e-320, 2 ** 31, 2 ** 53 - 1, 2 ** 53, 1e308, -1e308, '1e999', 'NaN'];
export const BAD_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  'ab\udc00',
  `%_\\'";--`,
  '__proto__',
  'constructor',
  '\u202eİ\ufdfa',
  NO_ID,
];
const TIMES = [
  '2027-02-30',
  '2000-01-01',
  '2999-12-31',
  '2027-02-30T08:00',
  '2000-01-01T00:00+14:00',
  '2999-12-31T23:59:59.999999999Z',
  '2028-03-26T02:30',
  '24:00',
  '00:00',
];
const CURSORS = [
  '.',
  '0',
  '9'.repeat(15),
  '9'.repeat(40),
  NO_ID,
  `${NO_ID}.${NO_ID}`,
  `${'9'.repeat(15)}.${NO_ID}`,
  `-1.${NO_ID}`,
];

export const shapeOf = (schema) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

const formsOf = (shape) => shape.anyOf ?? shape.oneOf ?? [shape];
const takesId = ({ pattern }) => pattern === '^[\\w-]{1,64}$';

/** The least that the shape asks for, with `id` wherever it takes one. */
export function plausible(anyShape, id) {
  const [shape] = formsOf(anyShape);
  const given = shape.default ?? shape.const ?? shape.enum?.[0];
  if (given !== undefined) return given;
  switch (shape.type) {
    case 'object':
      return Object.fromEntries(
        (shape.required ?? []).map((key) => [key, plausible(shape.properties[key], id)]),
      );
    case 'array':
      return Array.from({ length: shape.minItems || 1 }, () => plausible(shape.items, id));
    case 'string':
      return takesId(shape) ? id : 'a'.repeat(shape.minLength || 1);
    case 'boolean':
      return true;
    default:
      return Math.max(1, shape.minimum ?? 1);
  }
}

function badTexts({ maxLength }, key) {
  if (!maxLength) return [...BAD_TEXTS, ...(key === 'cursor' ? CURSORS : TIMES)];
  const longest = ['🐈', '\ufdfa', '#aa '].map((piece) =>
    Array.from(piece.repeat(maxLength)).slice(0, maxLength).join(''),
  );
  return [...BAD_TEXTS, ...longest, 'a'.repeat(maxLength + 1)];
}

/** `good` with one part replaced, for every part and every bad value. `ids` are real, and mostly of the wrong kind. */
export function* spoilt(anyShape, good, ids, key = '') {
  yield* WRONG_TYPES;
  for (const shape of formsOf(anyShape)) {
    if (shape.enum) yield* [...shape.enum, 'constructor'];
    else if (shape.type === 'string') yield* takesId(shape) ? [...BAD_TEXTS, ...ids] : badTexts(shape, key);
    else if (shape.type === 'number' || shape.type === 'integer')
      yield* [...NUMBERS, shape.minimum, shape.maximum];
    else if (shape.type === 'array') {
      const [item = plausible(shape.items, ids[0]), ...rest] = Array.isArray(good) ? good : [];
      yield* [2, (shape.maxItems ?? 1000) + 1].map((length) => Array(length).fill(item));
      for (const bad of spoilt(shape.items, item, ids)) yield [bad, ...rest];
    } else if (shape.type === 'object') {
      for (const [name, field] of Object.entries(shape.properties ?? {}))
        for (const bad of spoilt(field, good?.[name] ?? plausible(field, ids[0]), ids, name))
          yield { ...good, [name]: bad };
    }
  }
}

/** For each text and list in the shape: its path, its own shape, and `good` with that part far too long. */
export function* overgrown(anyShape, good, text, path = []) {
  for (const shape of formsOf(anyShape)) {
    if (shape.type === 'array') {
      const item = good?.[0] ?? plausible(shape.items, NO_ID);
      yield { path, shape, input: Array((shape.maxItems ?? 0) + 1).fill(item) };
      for (const each of overgrown(shape.items, item, text, [...path, 0]))
        yield { ...each, input: [each.input] };
    } else if (shape.type === 'object') {
      const others = shape.additionalProperties?.type && { any: shape.additionalProperties };
      for (const [name, field] of Object.entries({ ...shape.properties, ...others }))
        for (const each of overgrown(field, good?.[name], text, [...path, name]))
          yield { ...each, input: { ...(typeof good === 'object' && good), [name]: each.input } };
    } else yield { path, shape, input: text };
  }
}

export const stackedAccents = (length) => 'a'.padEnd(length, '\u0301\u0323');

/** Bodies that `JSON.stringify` cannot give, each with its content type. */
export const BROKEN_BODIES = [
  ['application/json', '{"text":'],
  ['application/json', '{"__proto__":{"role":"admin"}}'],
  ['application/json', Buffer.from([0x22, 0xff, 0xfe, 0x22])],
  ['application/json', `{"seq":${'['.repeat(50_000)}${']'.repeat(50_000)},"lat":1e999}`],
  ['text/plain', 'text'],
  ['application/xml', '<a/>'],
  ['multipart/form-data', 'no boundary'],
  [
    'multipart/form-data; boundary=b',
    '--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\ncut short',
  ],
];

/** A lone surrogate has no UTF-8 form, so it goes as the bytes that a careless encoder would give. */
export const inUrl = (value) =>
  String(typeof value === 'object' ? JSON.stringify(value) : value)
    .split(/\p{Cs}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
