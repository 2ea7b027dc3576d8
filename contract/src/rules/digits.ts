const DIGIT = /\p{Nd}/u;

/** Unicode lists every script's digits in a row from 0 to 9, and some rows follow each other. */
function valueOf(digit: string): number {
  const codePoint = digit.codePointAt(0) as number;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - before - 1))) before++;
  return before % 10;
}

/** Writes the digits of any script as 0 to 9. Whatever reads typed digits starts with this. */
export function asciiDigits(typed: string): string {
  return typed.replace(/(?![0-9])\p{Nd}/gu, (digit) => String(valueOf(digit)));
}

/** The same, and an Arabic keyboard's decimal sign and comma become a point and a comma. */
export function asciiNumbers(typed: string): string {
  return asciiDigits(typed)
    .replace(/\u066b/g, '.')
    .replace(/\u060c/g, ',');
}
