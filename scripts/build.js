import { existsSync } from 'node:fs';
import { buildServer, buildWebApp, install, noteInstalled } from './lib/builds.js';
import { inRoot } from './lib/shell.js';

if (!process.env.ESTATE_INSTALLING) {
  // As `prepare`, this follows an install. From a git URL that install brings none of the app's packages.
  const justInstalled =
    ['install', 'ci'].includes(process.env.npm_command ?? '') && existsSync(inRoot('node_modules', 'expo'));
  await (justInstalled ? noteInstalled() : install());
  await buildServer();
  await buildWebApp();
}
