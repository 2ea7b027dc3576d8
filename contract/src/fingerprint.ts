/** FNV-1a, then mixed well. Without the mixing, two small changes can cancel out in a sum. */
function hashText(text: string, start: number): number {
  let hash = start;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  for (const factor of [0x85ebca6b, 0xc2b2ae35]) hash = Math.imul(hash ^ (hash >>> 16), factor);
  return hash ^ (hash >>> 16);
}

const SEED = 0x811c9dc5;

/** A frozen object, such as a member in the server's directory, is hashed once. */
const frozenHashes = new WeakMap<object, number>();

/** Each part is mixed with its key, so parts can be summed in any order. */
function hashValue(value: unknown): number {
  if (typeof value === 'string') return hashText(value, SEED);
  if (typeof value !== 'object' || value === null) return hashText(String(value), ~SEED);
  const known = frozenHashes.get(value);
  if (known !== undefined) return known;
  let sum = SEED;
  for (const [key, part] of Object.entries(value))
    if (part !== undefined) sum = (sum + hashText(key, hashValue(part))) | 0;
  if (Object.isFrozen(value)) frozenHashes.set(value, sum);
  return sum;
}

/** Tells JSON values apart, whatever the order of their keys. It keeps no secret. */
export function fingerprintOf(value: unknown): string {
  return String(hashValue(value) >>> 0);
}
