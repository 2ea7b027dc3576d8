import { Command } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { OperatorError } from './platform/errors';
import { storageFaultOf } from './platform/storage-faults';

const OF_THE_DEMO = "without DATA_DIR, use the demo's data folder";

// Everything that a command writes holds residents' data, so no other user of the machine may read it.
process.umask(0o077);

const program = new Command('estate')
  .description(manifest.description)
  .version(manifest.version)
  .showHelpAfterError('Run "estate --help" to see the commands.')
  .addHelpText('after', '\nSettings come from the environment. They are listed in docs/operating.md.');

program
  .command('serve')
  .description('serve the API, the socket and the web app')
  .option('--demo', 'run the sample estate, where anyone can sign in as anyone')
  .option('--in-memory', 'with --demo: keep the database in memory, and forget it on exit')
  .action(async (options) => (await import('./commands/serve')).serve(options));

program
  .command('check')
  .description('test the disk, the database, backups, sign-in, the address and mail, and say what to do')
  .option('--mail-to <address>', 'also send a test mail')
  .option('--demo', OF_THE_DEMO)
  .action(async (options) => (await import('./commands/check')).check(options));

program
  .command('setup-code')
  .description('print a single-use code for creating an estate')
  .action(async () => (await import('./commands/setup-code')).printSetupCode());

program
  .command('backup')
  .description('write the data and photos to one archive, while the server runs')
  .argument('[archive]', 'a new file; without one, it goes in BACKUP_DIR and older ones there are pruned')
  .option('--demo', OF_THE_DEMO)
  .action(async (archive, options) => (await import('./commands/backup')).backUp(archive, options));

program
  .command('nightly-backup', { hidden: true })
  .option('--demo', OF_THE_DEMO)
  .action(async (options) => (await import('./commands/backup')).backUpForServer(options));

program
  .command('restore')
  .description('load an archive into an empty SQLite or PostgreSQL database')
  .argument('<archive>', 'a file that backup wrote')
  .action(async (archive) => (await import('./commands/restore')).restore(archive));

program
  .command('list')
  .description('list the estates, or the members of one')
  .argument('[join-code]', 'the estate whose members to list')
  .option('--demo', OF_THE_DEMO)
  .action(async (joinCode, options) => (await import('./commands/list')).list(joinCode, options));

program
  .command('make-admin')
  .description('make a member, or someone who waits for approval, an admin of their estate')
  .argument('<membership>', 'an id that list shows')
  .option('--demo', OF_THE_DEMO)
  .action(async (id, options) => (await import('./commands/make-admin')).makeAdmin(id, options));

program
  .command('move-account')
  .description("give a member's account another e-mail address, where their mailbox is lost")
  .argument('<membership>', 'an id that list shows')
  .argument('<address>', 'their new address')
  .option('--demo', OF_THE_DEMO)
  .action(async (id, address, options) =>
    (await import('./commands/move-account')).moveAccount(id, address, options),
  );

program
  .command('move-provider')
  .description("carry the accounts over to OIDC_ISSUER, where the sign-in provider's address has changed")
  .argument('<former-address>', 'what OIDC_ISSUER was; the start and check name it')
  .action(async (former) => (await import('./commands/move-provider')).moveProvider(former));

try {
  // Some of the libraries load each other in a way that older versions of Node refuse with a stack trace.
  if (!process.features.require_module)
    throw new OperatorError(`Node ${process.versions.node} cannot run this; install the latest Node 22.`);
  await program.parseAsync();
} catch (error) {
  const { message, code, syscall } = error as NodeJS.ErrnoException;
  if (error instanceof OperatorError) console.error(message);
  else if (syscall || storageFaultOf(error))
    console.error(`The disk or the database failed (${message || code}).`);
  else throw error;
  process.exitCode = 1;
}
