import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { applyTyping, hasSoundRanges, insertMention, mentionQueryAt } from '../src';

const ola = { id: 'ola', displayName: 'Ola' };
const plain = (text) => ({ text, mentions: [] });
const caretAt = (at) => ({ start: at, end: at });
const labels = ({ text, mentions }) => mentions.map(({ start, end }) => text.slice(start, end));
const pick = (text, person) => insertMention(plain(text), mentionQueryAt(plain(text), text.length), person);

describe('the picker opens', () => {
  test.each([
    ['@', ''],
    ['hi @Anna K', 'Anna K'],
    ['(@kow an', 'kow an'],
    ['line\n@j', 'j'],
    ['🎉@O', 'O'],
    ['Thanks.@ola', 'ola'],
    ['谢谢＠小明', '小明'],
  ])('for %j', (text, typed) => expect(mentionQueryAt(plain(text), text.length).typed).toBe(typed));

  test.each(['write to ola@example.org', 'meet @ 5', '@Anna\nhello', 'https://social.example/@ola', 'no at'])(
    'not for %j',
    (text) => expect(mentionQueryAt(plain(text), text.length)).toBeNull(),
  );

  test('not inside or just after a finished mention', () => {
    const rich = pick('@O', ola);
    expect([2, 4, 5].map((caret) => mentionQueryAt(rich, caret))).toEqual([null, null, null]);
  });
});

test('a range counts UTF-16 units', () => {
  expect(pick('🎉 @O', ola).mentions).toEqual([{ userId: 'ola', start: 3, end: 7 }]);
});

test('typing goes on after a pick', () => {
  const picked = pick('@An', { id: 'anna', displayName: 'Anna Kowal' });
  const typed = applyTyping(picked, `${picked.text}hi`, caretAt(picked.caret));
  expect(typed).toEqual({
    text: '@Anna Kowal hi',
    mentions: [{ userId: 'anna', start: 0, end: 11 }],
    caret: 14,
  });
});

test('typing an @ just before a mention moves it', () => {
  expect(applyTyping(pick('@', ola), '@@Ola ', caretAt(0)).mentions).toEqual([
    { userId: 'ola', start: 1, end: 5 },
  ]);
});

test('deleting the first of two namesakes keeps the second', () => {
  const rich = {
    text: '@Ola @Ola ',
    mentions: [
      { userId: 'a', start: 0, end: 4 },
      { userId: 'b', start: 5, end: 9 },
    ],
  };
  expect(applyTyping(rich, '@Ola ', { start: 0, end: 5 }).mentions).toEqual([
    { userId: 'b', start: 0, end: 4 },
  ]);
});

test('a correction far from the caret keeps the mention between them', () => {
  const rich = { text: 'teh @Ola x', mentions: [{ userId: 'ola', start: 4, end: 8 }] };
  expect(labels(applyTyping(rich, 'them @Ola x', caretAt(10)))).toEqual(['@Ola']);
});

const filler = fc.string({ unit: fc.constantFrom('a', 'O', 'l', '@', ' ', 'ż'), maxLength: 5 });
const richText = fc.array(filler, { minLength: 1, maxLength: 5 }).map((parts) =>
  parts.reduce((rich, part, at) => {
    const end = caretAt(rich.text.length);
    const next = at === 0 ? rich : insertMention(rich, end, { id: `u${at}`, displayName: 'Ola' });
    return { text: next.text + part, mentions: next.mentions };
  }, plain('')),
);

test('replacing a selection keeps exactly the mentions outside it', () => {
  fc.assert(
    fc.property(richText, fc.nat(), fc.nat(), filler, (rich, a, b, inserted) => {
      const [start, end] = [a, b].map((at) => at % (rich.text.length + 1)).sort((x, y) => x - y);
      const text = rich.text.slice(0, start) + inserted + rich.text.slice(end);
      fc.pre(text !== rich.text);
      const edited = applyTyping(rich, text, { start, end });
      const outside = rich.mentions.filter((mention) => mention.end <= start || mention.start >= end);
      expect(edited.mentions.map(({ userId }) => userId)).toEqual(outside.map(({ userId }) => userId));
      expect(labels(edited)).toEqual(outside.map(() => '@Ola'));
      expect(edited.caret).toBe(start + inserted.length);
    }),
  );
});

test('backspace unlinks only the mention that it bites', () => {
  fc.assert(
    fc.property(richText, fc.nat(), (rich, seed) => {
      fc.pre(rich.text.length > 0);
      const caret = 1 + (seed % rich.text.length);
      const edited = applyTyping(
        rich,
        rich.text.slice(0, caret - 1) + rich.text.slice(caret),
        caretAt(caret),
      );
      const spared = rich.mentions.filter(({ start, end }) => caret <= start || caret > end);
      expect(edited.mentions.map(({ userId }) => userId)).toEqual(spared.map(({ userId }) => userId));
    }),
  );
});

test('whatever the edit, and however stale the selection, a mention that survives still covers its name', () => {
  fc.assert(
    fc.property(richText, richText, fc.nat(40), fc.nat(5), (rich, { text }, start, length) => {
      const edited = applyTyping(rich, text, { start, end: start + length });
      expect(hasSoundRanges(edited)).toBe(true);
      expect(labels(edited).filter((label) => label !== '@Ola')).toEqual([]);
    }),
  );
});
