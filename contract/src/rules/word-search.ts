import type { RichText } from './rich-text';
import { fold } from './text';

export interface TextRange {
  start: number;
  end: number;
}

interface Word extends TextRange {
  folded: string;
  /** In a script without spaces, a run of letters holds many words, so a term may lie anywhere in it. */
  unspaced: boolean;
}

/** A word of a search. */
export type Term = Pick<Word, 'folded' | 'unspaced'>;

// Thai, Lao, Burmese, Khmer, Japanese and Chinese.
const UNSPACED =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3005\\u3040-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff\\uff66-\\uff9f';
const LETTER = '[\\p{L}\\p{M}\\p{N}]';
// `[a-z]+` adds nothing to what is matched, and halves the time.
const WORD = new RegExp(`(?:[a-z]+|(?![${UNSPACED}])${LETTER})+|(?:(?=[${UNSPACED}])${LETTER})+`, 'gu');
const STARTS_UNSPACED = new RegExp(`^[${UNSPACED}]`);
const TAG = /#[\p{L}\p{N}_][\p{L}\p{M}\p{N}_]*/gu;

// Hebrew and Arabic vowel marks are accents here. Folding can also leave punctuation, as `⑴` does.
const NOT_SEARCHED = /[\u0591-\u05c7\u0640\u064b-\u065f\u0670]|[^\p{L}\p{M}\p{N}#_]/gu;

function foldWord(word: string): string {
  return /^[\w#]+$/.test(word) ? word.toLowerCase() : fold(word).replace(NOT_SEARCHED, '').normalize('NFC');
}

type WordTest = (written: string) => boolean;

function findAll(pattern: RegExp, text: string, isWanted: WordTest = () => true): Word[] {
  const words: Word[] = [];
  let end = 0;
  // `match` is several times as fast as `matchAll`, and a search reads hundreds of words.
  for (const written of text.match(pattern) ?? []) {
    const start = text.indexOf(written, end);
    end = start + written.length;
    const folded = isWanted(written) && foldWord(written);
    if (folded) words.push({ folded, unspaced: STARTS_UNSPACED.test(written), start, end });
  }
  return words;
}

/** A tag counts twice: with its `#`, and as plain words. */
function wordsIn(text: string, isWanted?: WordTest): Word[] {
  return findAll(WORD, text, isWanted).concat(findAll(TAG, text, isWanted));
}

/** Whatever is not a letter, a digit or a tag only separates words, so nothing typed is query syntax. */
export function termsOf(typed: string): Term[] {
  const terms = [...findAll(TAG, typed), ...findAll(WORD, typed.replace(TAG, ' '))];
  return [...new Map(terms.map(({ folded, unspaced }) => [folded, { folded, unspaced }])).values()];
}

/** The index keeps only the start of a long word. `findTerms` settles the rest. */
export const KEY_LENGTH = 8;

function pairsIn(run: string): string[] {
  return Array.from(run).map((letter, at, letters) => letter + (letters[at + 1] ?? ''));
}

function startOf(word: string): string {
  return word.length <= KEY_LENGTH ? word : Array.from(word).slice(0, KEY_LENGTH).join('');
}

/** What a search index stores for a text. No key holds a space or a quote. */
export function indexKeysOf(text: string): string[] {
  return wordsIn(text).flatMap(({ folded, unspaced }) => (unspaced ? pairsIn(folded) : startOf(folded)));
}

/** A text that has all the terms has, for each of these, a key that starts with it. */
export function keyPrefixesOf(terms: Term[]): string[] {
  return terms.flatMap(({ folded, unspaced }) =>
    unspaced ? pairsIn(folded).slice(0, Math.max(1, folded.length - 1)) : startOf(folded),
  );
}

function rangeOf(word: Word, { folded, unspaced }: Term): TextRange | null {
  if (!unspaced) return word.folded.startsWith(folded) ? { start: word.start, end: word.end } : null;
  const at = word.unspaced ? word.folded.indexOf(folded) : -1;
  if (at < 0) return null;
  // Folding can change a run's length, so the range is kept inside it.
  const start = Math.min(word.start + at, word.end - 1);
  return { start, end: Math.min(start + folded.length, word.end) };
}

/** Where each term is in the text, in the terms' order. Mentions are passed over, since names change. */
export function findTerms({ text, mentions }: RichText, terms: Term[]): TextRange[][] {
  const ownWords = mentions.reduce(
    (rest, { start, end }) => rest.slice(0, start) + ' '.repeat(end - start) + rest.slice(end),
    text,
  );
  // Folding is the costly part, and it can only change the case of a first letter that is plain already.
  const initials = terms.map(({ folded }) => folded.charAt(0));
  const words = wordsIn(
    ownWords,
    (written) => written.charCodeAt(0) > 0x7f || initials.includes(written.charAt(0).toLowerCase()),
  );
  return terms.map((term) => words.map((word) => rangeOf(word, term)).filter((range) => range !== null));
}

export interface MatchedLine {
  line: string;
  /** What to highlight, in order and without overlap. They count UTF-16 units. */
  ranges: TextRange[];
}

const [BEFORE_MATCH, LINE_LENGTH] = [40, 160];

function outsideCharacter(text: string, at: number): number {
  return /[\udc00-\udfff]/.test(text.charAt(at)) ? at - 1 : at;
}

/** The line of the first range, cut to a length that a card can show. */
export function matchedLine(text: string, found: TextRange[]): MatchedLine {
  const sorted = found.slice().sort((a, b) => a.start - b.start || b.end - a.end);
  const first = sorted[0]?.start ?? 0;
  const lineStart = text.lastIndexOf('\n', first) + 1;
  const lineEnd = (text + '\n').indexOf('\n', first);
  const earliest = outsideCharacter(text, Math.max(lineStart, first - BEFORE_MATCH));
  const from = earliest === lineStart ? lineStart : earliest + text.slice(earliest, first).indexOf(' ') + 1;
  const to = outsideCharacter(text, Math.min(lineEnd, from + LINE_LENGTH));

  const lead = from > lineStart ? '…' : '';
  const ranges: TextRange[] = [];
  let reached = from;
  for (const { start, end } of sorted) {
    if (start < reached || start >= to) continue;
    reached = Math.min(end, to);
    ranges.push({ start: start - from + lead.length, end: reached - from + lead.length });
  }
  return { line: lead + text.slice(from, to) + (to < lineEnd ? '…' : ''), ranges };
}
