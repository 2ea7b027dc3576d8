// The `estate` command of a checkout. It builds nothing, since a running server loads its parts from dist.
import { existsSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { inRoot, stop } from './lib/shell.js';

const [command, settings] = [inRoot('dist', 'estate.js'), inRoot('.env')];
if (!existsSync(command)) stop('Nothing is built yet; run "npm run serve" first.');

// The server and every command share these. The demo must not get a real estate's mailbox or database.
if (existsSync(settings) && !process.argv.includes('--demo')) process.loadEnvFile(settings);

await import(pathToFileURL(command).href);
