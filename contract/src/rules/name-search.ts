import { dropInvisible } from './invisible';
import { fold } from './text';

export interface NameEntry<Named> {
  item: Named;
  words: string[];
  /** For each word, the other ways in which people start to type it. */
  spellings: string[][];
  /** Every spelling, each after a space. One look at this rules most names out. */
  starts: string;
}

const APOSTROPHES = /['’ʼ`´]/g;
const SPELT_OUT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };
/** Chinese, Japanese and Korean names have no space after the family name. */
const UNSPACED = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7a3]/;

function splitWords(text: string): string[] {
  return dropInvisible(text)
    .normalize('NFC')
    .toLowerCase()
    .replace(APOSTROPHES, 'ʼ')
    .split(/[\s\p{P}\u200c]+/u)
    .filter((word) => /[^ʼ]/.test(word));
}

const plainly = (word: string): string => fold(word.replace(APOSTROPHES, ''));

/** `brien` for O’Brien, `mueller` for Müller and the reverse, and `小明` for 王小明. */
function respell(word: string): string[] {
  const letters = UNSPACED.test(word) ? Array.from(word) : [];
  return [
    ...word.split('ʼ').slice(1),
    word.replace(/[äöüøå]/g, (letter) => SPELT_OUT[letter] as string),
    word.replace(/([aou])e/g, '$1'),
    ...letters.map((_, at) => letters.slice(at).join('')),
  ]
    .filter((spelling) => spelling !== word)
    .map(plainly);
}

/** Folds every name once, so that a keystroke only compares prefixes. */
export function indexNames<Named extends { displayName: string }>(
  items: readonly Named[],
): NameEntry<Named>[] {
  return items.map((item) => {
    const written = splitWords(item.displayName);
    const words = written.map(plainly);
    // A word may run on into the next ones, as `vanderberg` does.
    const spellings = written.map((word, at) => [words.slice(at).join(''), ...respell(word)]);
    return { item, words, spellings, starts: ` ${spellings.flat().join(' ')}` };
  });
}

/** Each prefix needs a word of its own. The longest choose first, and another spelling is the last resort. */
function matchesAll({ words, spellings }: NameEntry<unknown>, longestFirst: string[]): boolean {
  let used = 0;
  for (const prefix of longestFirst) {
    const fits = (word: string, at: number): boolean => !(used & (1 << at)) && word.startsWith(prefix);
    let found = words.findIndex(fits);
    if (found < 0) found = spellings.findIndex((others, at) => others.some((other) => fits(other, at)));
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
  const prefixes = splitWords(typed)
    .map(plainly)
    .sort((a, b) => b.length - a.length);
  const longest = ` ${prefixes[0] ?? ''}`;
  const found: Named[] = [];
  for (const entry of index) {
    if (found.length >= most) break;
    if (entry.starts.includes(longest) && matchesAll(entry, prefixes)) found.push(entry.item);
  }
  return found;
}

/** Equal for names that a reader would take for the same, such as `Jan Kowalski` and `jan kowalski.` */
export function personNameKey(name: string): string {
  return splitWords(name).map(plainly).join('');
}
