// The quick check of what differs from `main`, or from another commit with `npm run check -- HEAD~3`.
// Nearly every test imports the whole server or the whole app, so imports cannot say which tests a change concerns.
// It stays quick by using one engine and one platform, and by leaving out the slow kinds of test.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { changedSince, projectFiles } from './lib/files.js';
import { parts } from './lib/parts.js';
import { announce, inRoot } from './lib/shell.js';
import { runSideBySide } from './lib/side-by-side.js';

const base = process.argv[2] ?? 'main';
const changed = changedSince(base);
const files = projectFiles();

/** @param {RegExp} pattern */
const touches = (pattern) => changed.some((file) => pattern.test(file));
/** @param {string} file */
const isChanged = (file) => changed.includes(file);
/** It starts the `estate` command, or runs every write. @param {string} test */
const isSlow = (test) => /support\/(command|processes|every-write)'/.test(readFileSync(inRoot(test), 'utf8'));
/** A change to `backup.ts` concerns `nightly-backups.test.ts`. @param {string} test */
const isNamedAfterChange = (test) =>
  changed.some(
    (file) => file.startsWith('server/src/') && path.basename(test).includes(path.parse(file).name),
  );

const isServerChanged = touches(/^(contract\/src|server\/src|server\/test\/support)\/|^vitest\./);
const isAppChanged = touches(/^mobile\/(?!__tests__\/.*\.test\.)/);

/** @type {{ name: string, wants: (file: string) => boolean, options?: string[], env?: NodeJS.ProcessEnv }[]} */
const choices = [
  { name: 'browser', wants: isChanged },
  {
    name: 'server',
    wants: (test) => isChanged(test) || (isServerChanged && (!isSlow(test) || isNamedAfterChange(test))),
    env: { SQLITE_ONLY: '1' },
  },
  { name: 'app', wants: (test) => isChanged(test) || isAppChanged, options: ['--selectProjects', 'iOS'] },
  { name: 'lint', wants: isChanged },
  { name: 'types', wants: isChanged },
];

// A deleted file leaves nothing to filter by, and may break whatever used it.
const runsWhole = changed.some((file) => !files.includes(file)) ? ['types'] : [];
const jobs = choices
  .map(({ name, wants, options = [], env }) => ({
    name,
    options,
    env,
    files: runsWhole.includes(name)
      ? []
      : files.filter((file) => parts[name]?.takes?.test(file) && wants(file)),
  }))
  .filter((job) => job.files.length > 0 || runsWhole.includes(job.name));

announce(`Files that differ from ${base}: ${changed.length}`);
if (jobs.length > 0) await runSideBySide(jobs);
