import { existsSync } from 'node:fs';
import { buildServer, buildWebApp, install } from './lib/builds.js';
import { inRoot } from './lib/shell.js';

if (!process.env.ESTATE_INSTALLING) {
  // As `prepare`, this follows an install. From a git URL that install brings none of the app's packages.
  const justInstalled =
    process.env.npm_lifecycle_event === 'prepare' && existsSync(inRoot('node_modules', 'expo'));
  if (!justInstalled) await install();
  await buildServer();
  await buildWebApp();
}
