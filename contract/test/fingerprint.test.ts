import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fingerprintOf } from '../src';

const fields = fc.uniqueArray(fc.tuple(fc.stringMatching(/^[a-z]+$/), fc.jsonValue()), {
  selector: ([key]) => key,
});

test('a fingerprint survives the wire, and any order of keys', () => {
  fc.assert(
    fc.property(fields, (entries) => {
      const sent = { ...Object.fromEntries(entries), LEFT_OUT: undefined };
      const held = JSON.parse(JSON.stringify(Object.fromEntries([...entries].reverse())));
      expect(fingerprintOf(held)).toBe(fingerprintOf(sent));
    }),
  );
});

test('small changes, swaps and changes that would cancel out all show', () => {
  const range = Array.from({ length: 20 }, (_, at) => at);
  const replies = range.flatMap((like) =>
    range.flatMap((love) => [
      { reactions: { like, love } },
      { items: [like, love] },
      { items: [`${like}`, love] },
    ]),
  );
  expect(new Set(replies.map(fingerprintOf)).size).toBe(replies.length);
});
