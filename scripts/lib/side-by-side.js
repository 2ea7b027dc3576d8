// Runs parts of the checks, as many at a time as the cores allow, and says how long each took.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { install } from './builds.js';
import { parts } from './parts.js';
import { announce, inRoot } from './shell.js';

/** @typedef {{ name: string, files: string[], options: string[], env?: NodeJS.ProcessEnv }} Job */

/** @param {number} start */
function timeSince(start) {
  const seconds = Math.round((performance.now() - start) / 1000);
  return seconds < 60 ? `${seconds} s` : `${Math.floor(seconds / 60)} min ${seconds % 60} s`;
}

/**
 * A job that has company shows its output in one piece when it ends. One alone has the terminal.
 * @param {Job} job
 * @param {number} workers
 * @param {boolean} isAlone
 */
async function runJob({ name, files, options, env }, workers, isAlone) {
  announce(`Started: ${name}`);
  const start = performance.now();
  const child = spawn(
    process.execPath,
    [inRoot('scripts', 'run-part.js'), name, JSON.stringify({ files, options, workers })],
    { env: { ...process.env, ...env }, stdio: isAlone ? 'inherit' : ['ignore', 'pipe', 'pipe'] },
  );
  /** @type {Buffer[]} */
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => output.push(chunk));
  const [code] = await once(child, 'close');
  const result = { name, passed: code === 0, took: timeSince(start) };
  if (!isAlone) {
    announce(`${result.passed ? 'Passed' : 'Failed'}: ${name}, in ${result.took}`);
    process.stdout.write(Buffer.concat(output));
  }
  return result;
}

/** @param {Job[]} jobs */
export async function runSideBySide(jobs) {
  await install();
  for (const build of new Set(jobs.flatMap(({ name }) => parts[name]?.needs ?? []))) await build();
  const prepared = timeSince(0);

  const cores = availableParallelism();
  // Some parts use one core and all spend time waiting, so a few more workers than cores keep the machine busy.
  const lanes = Math.min(jobs.length, Math.ceil(cores * 0.75));
  const sharers = Math.min(lanes, jobs.filter(({ name }) => !parts[name]?.usesOneCore).length);
  const share = Math.ceil(cores / Math.max(sharers, 1));
  // These two are the longest parts, and would otherwise end long after the rest.
  const workersFor = (/** @type {Job} */ { name }) =>
    ['server', 'browser'].includes(name) && sharers > 1 ? share + 1 : share;

  const { default: pLimit } = await import('p-limit');
  const results = await pLimit(lanes).map(jobs, (job) => runJob(job, workersFor(job), lanes === 1));

  announce(`${timeSince(0)} on ${cores} cores, of which installing and building took ${prepared}`);
  for (const { name, passed, took } of results)
    console.log(`  ${name.padEnd(10)}${passed ? 'passed' : 'FAILED'}  ${took}`);
  // Exiting at once could cut off output that is still on its way.
  if (results.some(({ passed }) => !passed)) process.exitCode = 1;
}
