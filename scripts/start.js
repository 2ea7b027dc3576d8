import { pathToFileURL } from 'node:url';
import { buildEverything } from './lib/builds.js';
import { inRoot } from './lib/shell.js';

await buildEverything();

// In this process, so that Ctrl-C reaches the server itself.
process.argv.splice(2, 0, 'serve');
await import(pathToFileURL(inRoot('dist', 'estate.js')).href);
