import { buildEverything } from './lib/builds.js';

await buildEverything();

// In this process, so that Ctrl-C reaches the server itself.
process.argv.splice(2, 0, 'serve');
await import('./estate.js');
