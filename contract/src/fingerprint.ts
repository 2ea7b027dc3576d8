import { z } from 'zod';
import type { Endpoint } from './endpoint';

/** FNV-1a, then mixed well. Without the mixing, two small changes can cancel out in a sum. */
function hashText(text: string, start: number): number {
  let hash = start;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  for (const factor of [0x85ebca6b, 0xc2b2ae35]) hash = Math.imul(hash ^ (hash >>> 16), factor);
  return hash ^ (hash >>> 16);
}

/** Each part's hash starts from its place, so parts can be summed in any order. */
function hashValue(value: unknown, place: number): number {
  if (typeof value === 'string') return hashText(value, place);
  if (typeof value !== 'object' || value === null) return hashText(String(value), ~place);
  let sum = place;
  for (const [key, part] of Object.entries(value))
    if (part !== undefined) sum = (sum + hashValue(part, hashText(key, place))) | 0;
  return sum;
}

/** Tells JSON values apart, whatever the order of their keys. It keeps no secret. */
export function fingerprintOf(value: unknown): string {
  return String(hashValue(value, 0x811c9dc5) >>> 0);
}

/** Changes whenever what these endpoints return changes shape, so that no one has to remember a version. */
export function fingerprintOfReplies(endpoints: Endpoint[]): string {
  const shapes = JSON.stringify(
    endpoints.filter(({ method }) => method === 'GET').map(({ path, output }) => [path, output]),
    (key, value: unknown) => (key === 'checks' ? undefined : value instanceof z.ZodType ? value.def : value),
  );
  return fingerprintOf(shapes);
}
