// Names typed one to a line, or pasted from a spreadsheet, a CSV file or a sentence.
import { cleanNames } from './text';

export interface ListEntry {
  text: string;
  /** Where it starts in what was typed, counting from 1. */
  line: number;
}

// A cell is in quotes only if they enclose all of it. Inside, a doubled quote stands for one.
const QUOTED = String.raw`[^\S\n\t]*["“„]((?:[^"“”„]|"")*)["”“][^\S\n\t]*(?:[\n\t,;]|$)`;
const BY_LINES = new RegExp(String.raw`${QUOTED}|([^\n\t]*)[\n\t]?`, 'g');
const BY_COMMAS_TOO = new RegExp(String.raw`${QUOTED}|([^\n\t,;]*)[\n\t,;]?`, 'g');

function readCells(pasted: string, cells: RegExp): ListEntry[] {
  const byKey = new Map<string, ListEntry>();
  let line = 1;
  for (const [whole, quoted, bare = ''] of pasted.replace(/\r\n?/g, '\n').matchAll(cells)) {
    const [text] = cleanNames([quoted?.replace(/""/g, '"') ?? bare]);
    if (text && !byKey.has(text.toLowerCase())) byKey.set(text.toLowerCase(), { text, line });
    line += whole.split('\n').length - 1;
  }
  return Array.from(byKey.values());
}

/** Without blanks and repeats. A comma stays in its name, as in "Linden Street, rear". */
export const readNames = (pasted: string): ListEntry[] => readCells(pasted, BY_LINES);

export const splitNames = (pasted: string): string[] => readNames(pasted).map(({ text }) => text);

/** The list split at its commas and semicolons too, one name to a line, or null if that changes nothing. */
export function splitAtCommas(pasted: string): string | null {
  const names = readCells(pasted, BY_COMMAS_TOO).map(({ text }) => text);
  if (names.join('\n') === splitNames(pasted).join('\n')) return null;
  return names.map((name) => (/[,;]/.test(name) ? `"${name.replace(/"/g, '""')}"` : name)).join('\n');
}
