import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { inRoot, ROOT } from './shell.js';

/** @param {...string} args */
const git = (...args) => execFileSync('git', args, { cwd: ROOT, encoding: 'utf8' });

/** @type {(command: string, ...args: string[]) => string[]} */
const listedBy = (command, ...args) =>
  git(command, '-z', ...args)
    .split('\0')
    .filter(Boolean);

const untracked = () => listedBy('ls-files', '--others', '--exclude-standard');

/** Every file that git does not ignore, as a path from the root. */
export const projectFiles = () =>
  [...listedBy('ls-files'), ...untracked()].filter((file) => existsSync(inRoot(file)));

/**
 * The files that were added, edited or deleted since this work parted from `base`, committed or not.
 * @param {string} base
 */
export const changedSince = (base) => [
  ...listedBy('diff', '--name-only', '--no-renames', '--merge-base', base, '--'),
  ...untracked(),
];
