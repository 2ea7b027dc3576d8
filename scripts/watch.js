// Runs the app's tests again at each save, or the server's with `npm run test:watch -- server`. Filters work too.
import { stop } from './lib/shell.js';
import { runSideBySide } from './lib/side-by-side.js';
import { jobsAskedBy } from './lib/test-arguments.js';

const jobs = jobsAskedBy([...process.argv.slice(2), '--watch'], ['app']);
if (jobs.length > 1 || !jobs.every(({ name }) => ['app', 'server'].includes(name)))
  stop('Watch one part: app or server.');
await runSideBySide(jobs);
