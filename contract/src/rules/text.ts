export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function shorten(text: string, characters: number): string {
  const all = Array.from(text);
  return all.length <= characters
    ? text
    : `${all
        .slice(0, characters - 1)
        .join('')
        .trimEnd()}…`;
}

// Letters that Unicode does not decompose into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ŧ: 't',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};
const UNDECOMPOSED = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** The form that searches compare: no case and no accents. Vowel signs of other scripts stay. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(UNDECOMPOSED, (letter) => PLAIN_LETTERS[letter] as string);
}

/** The form in which two labels are the same: `B-12` and `b 12`. */
export function labelKey(label: string): string {
  return fold(label).replace(/[\s\p{Pd}\u2212]/gu, '');
}

/** Trims names, and drops blank ones and repeats. */
export function cleanNames(names: readonly string[]): string[] {
  const byKey = new Map<string, string>();
  for (const name of names) {
    const clean = name.replace(/\s+/g, ' ').trim();
    if (clean && !byKey.has(clean.toLowerCase())) byKey.set(clean.toLowerCase(), clean);
  }
  return Array.from(byKey.values());
}
