import { asciiDigits } from './digits';

/** No 0, O, 1, I or L, which are easily misread. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const JOIN_CODE_LENGTH = 8;

/** The code in what was typed, pasted or scanned, be it a bare code or an invitation link. */
export function cleanCode(typed: string): string {
  const code = /\/invite\/([^/?#\s]+)/.exec(typed)?.[1] ?? typed;
  return asciiDigits(code)
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toUpperCase();
}

export function groupCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}
