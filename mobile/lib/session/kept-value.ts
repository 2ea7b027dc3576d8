import { DAY } from '@estate/contract';
import { vault } from '@/lib/device/vault';

interface KeptValue<Value> {
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  erase(): Promise<void>;
}

const NAMES = [
  'pending-sign-in',
  'mailed-code',
  'wanted-screen',
  'interrupted-screen',
  'invitation',
] as const;

/** A step of signing in, kept through a reload or a restart until it is `lifetime` milliseconds old. */
export function keptValue<Value>(name: (typeof NAMES)[number], lifetime = DAY): KeptValue<Value> {
  return {
    async read() {
      const stored = await vault.read(name).catch(() => null);
      const { value = null, until = 0 } = JSON.parse(stored ?? '{}') as { value?: Value; until?: number };
      return Date.now() < until ? value : null;
    },
    write: (value) => vault.write(name, JSON.stringify({ value, until: Date.now() + lifetime })),
    erase: () => vault.erase(name),
  };
}

export async function forgetKeptValues(): Promise<void> {
  await Promise.all(NAMES.map((name) => vault.erase(name)));
}
