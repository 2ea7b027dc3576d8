import { expect, test } from 'vitest';
import { z } from 'zod';
import { clientEventInputs, endpoint, endpoints, fingerprintOfReplies } from '../src';

/** The definition of a schema, and of each schema and check inside it. */
function* definitionsIn(part) {
  if (typeof part !== 'object' || part === null) return;
  if (part._zod) yield part._zod.def;
  for (const inner of Object.values(part._zod?.def ?? part)) yield* definitionsIn(inner);
}
const setsMessage = (schema) => [...definitionsIn(schema)].some(({ error }) => error !== undefined);

test('no input sets a message of its own, which a form would show untranslated', () => {
  expect(setsMessage(z.object({ list: z.array(z.string().min(1, 'Too short')).optional() }))).toBe(true);
  const inputs = [
    ...endpoints.map(({ method, path, input }) => [`${method} ${path}`, input]),
    ...Object.entries(clientEventInputs),
  ];
  expect(inputs.filter(([, input]) => setsMessage(input)).map(([name]) => name)).toEqual([]);
});

const fingerprintOf = (item, summary = 'Things') =>
  fingerprintOfReplies([
    endpoint('GET /things', 'member', { summary, output: z.object({ items: z.array(z.object(item)) }) }),
  ]);

test("the fingerprint changes with a reply's shape, at any depth", () => {
  const shapes = [
    { name: z.string() },
    { title: z.string() },
    { name: z.number() },
    { name: z.string().nullable() },
    { name: z.string().optional() },
    { name: z.string(), pinned: z.boolean() },
    { name: z.enum(['a']) },
    { name: z.enum(['a', 'b']) },
    { name: z.object({ first: z.string() }) },
  ];
  expect(new Set(shapes.map((shape) => fingerprintOf(shape))).size).toBe(shapes.length);
});

test('the fingerprint stays when only wording changes, or after a reply has been parsed', () => {
  expect(fingerprintOf({ name: z.string() }, 'All things')).toBe(fingerprintOf({ name: z.string() }));
  const before = fingerprintOfReplies(endpoints);
  for (const { output } of endpoints) output.safeParse({ items: [{}] });
  expect(fingerprintOfReplies(endpoints)).toBe(before);
});
