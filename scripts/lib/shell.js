// These scripts run before anything is installed, so they are plain JavaScript on Node's own modules.
import { spawn, spawnSync } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** @param {...string} parts */
export const inRoot = (...parts) => path.join(ROOT, ...parts);

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** @param {string} text */
export function announce(text) {
  console.log(`\n▸ ${text}`);
}

/**
 * @param {string} sentence
 * @returns {never}
 */
export function stop(sentence) {
  console.error(sentence);
  process.exit(1);
}

/** @typedef {{ cwd?: string, env?: NodeJS.ProcessEnv }} Where */

/**
 * Options for spawning one of the installed tools, with its output showing.
 * @param {Where} where
 * @returns {import('node:child_process').CommonSpawnOptions}
 */
function asTool({ cwd = ROOT, env }) {
  const PATH = inRoot('node_modules', '.bin') + path.delimiter + process.env.PATH;
  // On Windows, npm and the tools that it installs are .cmd files, which only a shell can start.
  const shell = process.platform === 'win32';
  return { cwd, shell, stdio: 'inherit', env: { ...process.env, PATH, ...env } };
}

/**
 * Runs a program to its end, and stops if it fails.
 * @param {string} command
 * @param {string[]} args
 * @param {Where} [where]
 */
export function run(command, args, where = {}) {
  if (spawnSync(command, args, asTool(where)).status !== 0) stop(`"${[command, ...args].join(' ')}" failed.`);
}

/**
 * Starts a program without waiting for it.
 * @param {string} command
 * @param {string[]} args
 * @param {Where} where
 */
export function launch(command, args, where) {
  return spawn(command, args, asTool(where));
}
