// Runs the built `estate` command as an operator would. `npm test` builds it first.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Tests run from the repository's root, except Jest's, which pass it. */
export function runEstate(args, env = {}, root = process.cwd()) {
  const child = spawn(process.execPath, [path.join(root, 'dist/estate.js'), ...args], {
    env: { PATH: process.env.PATH, PORT: '0', RATE_LIMITS: 'off', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const exited = once(child, 'close').then(([code]) => ({ code, output }));

  return {
    child,
    exited,
    output: () => output,

    /** The address, once the server prints it. */
    ready: () =>
      new Promise((resolve, reject) => {
        const look = () => {
          const url = /ready at (\S+)/.exec(output)?.[1];
          if (url) resolve(url);
        };
        child.stdout.on('data', look);
        look();
        exited.then(() => reject(new Error(`The server stopped: ${output}`)));
      }),

    stop(signal = 'SIGINT') {
      child.kill(signal);
      return exited;
    },
  };
}
