import { fold } from './text';

export interface NameEntry<Named> {
  item: Named;
  words: string[];
}

function wordsOf(text: string): string[] {
  return fold(text)
    .replace(/['’]/g, '')
    .split(/[\s\p{P}]+/u)
    .filter(Boolean);
}

/** Folds every name once, so that a keystroke only compares prefixes. */
export function indexNames<Named extends { displayName: string }>(
  items: readonly Named[],
): NameEntry<Named>[] {
  return items.map((item) => ({ item, words: wordsOf(item.displayName) }));
}

/** Each prefix needs a word of its own. Taken longest first, a greedy choice is always right. */
function matchesAll(words: string[], longestFirst: string[]): boolean {
  let used = 0;
  for (const prefix of longestFirst) {
    const found = words.findIndex((word, at) => !(used & (1 << at)) && word.startsWith(prefix));
    if (found < 0) return false;
    used |= 1 << found;
  }
  return true;
}

/** Those whose words start with the typed words, in any order. The index's order is kept. */
export function searchNames<Named>(
  index: readonly NameEntry<Named>[],
  typed: string,
  most = Infinity,
): Named[] {
  const prefixes = wordsOf(typed).sort((a, b) => b.length - a.length);
  const found: Named[] = [];
  for (const { item, words } of index) {
    if (found.length >= most) break;
    if (matchesAll(words, prefixes)) found.push(item);
  }
  return found;
}
