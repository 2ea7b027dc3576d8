import { randomInt } from 'node:crypto';
import { CODE_ALPHABET } from '@estate/contract';
import { v7 } from 'uuid';

let sequence = 0;

/** Ids sort by the time given, then by order of making, so they double as cursors. */
export function newId(now: number): string {
  sequence = (sequence + 1) % 2 ** 31;
  return v7({ msecs: now, seq: sequence });
}

/** A code for people to read and type. */
export function newCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}
