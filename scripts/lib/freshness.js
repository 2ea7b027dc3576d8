import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { announce, inRoot } from './shell.js';

/**
 * @param {string} entry
 * @returns {string[]}
 */
function filesIn(entry) {
  if (!statSync(inRoot(entry)).isDirectory()) return [entry];
  return readdirSync(inRoot(entry))
    .sort()
    .flatMap((name) => filesIn(path.join(entry, name)));
}

/**
 * Runs `make` unless `output` exists and was made from the same contents of `inputs`.
 * @param {{ name: string, doing: string, inputs: string[], output: string }} step
 * @param {() => unknown} make
 */
export async function whenStale({ name, doing, inputs, output }, make) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesIn)) hash.update(file).update(readFileSync(inRoot(file)));
  const fingerprint = hash.digest('hex');
  const stamp = inRoot('.cache', `${name}.stamp`);
  if (existsSync(inRoot(output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;

  announce(doing);
  rmSync(stamp, { force: true });
  await make();
  mkdirSync(path.dirname(stamp), { recursive: true });
  writeFileSync(stamp, fingerprint);
}
