import { getRandomBytes } from 'expo-crypto';

/** Not `randomUUID`, which a browser offers only over HTTPS. */
export function randomId(): string {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
