import { Command } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { OperatorError } from './platform/errors';

const program = new Command('estate').description(manifest.description).version(manifest.version);

program
  .command('serve')
  .description('serve the API, the socket and the web app')
  .option('--demo', 'run the sample estate, where anyone can sign in as anyone')
  .option('--in-memory', 'with --demo: keep the database in memory, and forget it on exit')
  .action(async (options) => (await import('./commands/serve')).serve(options));

program
  .command('setup-code')
  .description('print a single-use code for creating an estate')
  .action(async () => (await import('./commands/setup-code')).printSetupCode());

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
