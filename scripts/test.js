// `npm test` runs the usual parts. `npm test -- server parking` runs one part, on the files whose path has that word.
import { parts } from './lib/parts.js';
import { stop } from './lib/shell.js';
import { runSideBySide } from './lib/side-by-side.js';
import { jobsAskedBy } from './lib/test-arguments.js';

const usual = Object.keys(parts).filter((name) => !parts[name]?.onlyIfNamed);
const jobs = jobsAskedBy(process.argv.slice(2), usual);
if (jobs.length > 1 && jobs.some(({ options }) => options.length > 0))
  stop('Options go to a test runner, so name the one part that they are for.');
await runSideBySide(jobs);
