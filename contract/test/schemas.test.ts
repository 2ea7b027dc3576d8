import { expect, test } from 'vitest';
import { z } from 'zod';
import { clientEventInputs, endpoints } from '../src';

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
