// These scripts run before anything is installed, so they are plain JavaScript on Node's own modules.
import { spawnSync } from 'node:child_process';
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

/**
 * Runs a program with its output showing, and stops if it fails.
 * @param {string} command
 * @param {string[]} args
 * @param {{ cwd?: string, env?: NodeJS.ProcessEnv }} [options]
 */
export function run(command, args, { cwd = ROOT, env } = {}) {
  const PATH = inRoot('node_modules', '.bin') + path.delimiter + process.env.PATH;
  // On Windows, npm and the tools that it installs are .cmd files, which only a shell can start.
  const shell = process.platform === 'win32';
  const { status } = spawnSync(command, args, {
    cwd,
    shell,
    stdio: 'inherit',
    env: { ...process.env, PATH, ...env },
  });
  if (status !== 0) stop(`"${[command, ...args].join(' ')}" failed.`);
}
