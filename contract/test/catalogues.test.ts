import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { languages } from '../src';
import { catalogues } from '../src/wording/catalogues';

const PLURAL = /_(zero|one|two|few|many|other)$/;
const ROOT = new URL('../../', import.meta.url);
const read = (file) => readFileSync(new URL(file, ROOT), 'utf8');

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );

/** Each key with its sentences, by plural form. A key with no plural has the one form ''. */
function sentencesOf(language) {
  const keys = {};
  const sentences = new Map(flatten(catalogues[language]));
  for (const [key, sentence] of sentences) {
    // `too_many` is no plural, since there is no `too_other`.
    const form = sentences.has(key.replace(PLURAL, '_other')) ? (PLURAL.exec(key)?.[1] ?? '') : '';
    (keys[form ? key.replace(PLURAL, '') : key] ??= {})[form] = sentence;
  }
  return keys;
}

const placeholdersIn = (sentence) => [...new Set(sentence.match(/\{\{.*?\}\}/g))].sort();
const english = sentencesOf('en');
const promptsOf = (language) =>
  Object.keys(JSON.parse(read(`contract/src/wording/${language}/permissions.json`)));

describe.each(languages)('%s', (language) => {
  const keys = sentencesOf(language);

  test('has every key, and no other', () => {
    expect(Object.keys(english).filter((key) => !keys[key])).toEqual([]);
    expect(Object.keys(keys).filter((key) => !english[key])).toEqual([]);
    expect(promptsOf(language)).toEqual(promptsOf('en'));
  });

  // A sentence such as "Unread: {{count}}" needs no forms, but one that has any must have them all.
  test('has every plural form', () => {
    const needed = new Intl.PluralRules(language).resolvedOptions().pluralCategories.sort().join();
    const faulty = Object.keys(keys).filter(
      (key) => ![needed, ''].includes(Object.keys(keys[key]).sort().join()),
    );
    expect(faulty).toEqual([]);
  });

  test('keeps every placeholder', () => {
    const faulty = Object.entries(keys).flatMap(([key, forms]) =>
      Object.entries(forms).flatMap(([form, sentence]) => {
        const original = english[key]?.[form] ?? english[key]?.other ?? english[key]?.[''] ?? sentence;
        // The forms for one and two may spell the number out, or add it.
        const compared = (text) =>
          placeholdersIn(text).filter((name) => name !== '{{count}}' || !['one', 'two'].includes(form));
        return compared(sentence).join() === compared(original).join() && sentence ? [] : `${key} ${form}`;
      }),
    );
    expect(faulty).toEqual([]);
  });
});

test('every key is used', () => {
  const source = [
    'mobile/app',
    'mobile/components',
    'mobile/hooks',
    'mobile/lib',
    'server/src',
    'contract/src/rules',
  ]
    .flatMap((folder) =>
      readdirSync(new URL(folder, ROOT), { recursive: true })
        .filter((file) => /\.tsx?$/.test(file))
        .map((file) => read(`${folder}/${file}`)),
    )
    .join('\n');
  // In a key such as `loan.statuses.${status}`, the value stands for any one name.
  const asPattern = (key) =>
    key
      .split(/\$\{.*?\}/)
      .map((part) => part.replace(/\W/g, '\\$&'))
      .join('\\w+');
  const keys = source.match(/(?<=['"])\w+(\.\w+)+(?=['"])|(?<=`)\w+\.[\w.]*\$\{[^`]*(?=`)/g).map(asPattern);
  const groups = source
    .match(/(?<=t\(['`])[^`\n]+?(?=['`], \{\s*returnObjects)/g)
    .map((key) => `${asPattern(key)}\\.\\w+`);
  const used = new RegExp(`^(${[...new Set([...keys, ...groups])].join('|')})$`);
  const isUsed = (key) => used.test(key);
  expect(Object.keys(english).filter((key) => !isUsed(key))).toEqual([]);
});
