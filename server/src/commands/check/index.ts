import { cleanAddress } from '@estate/contract';
import { OperatorError } from '../../platform/errors';
import { readSettings } from '../../platform/settings';
import type { DataOptions } from '../stored-data';
import { checkAccounts } from './accounts';
import { checkAddress, checkSignIn } from './connections';
import { fail, reasonOf, type Finding } from './finding';
import { checkAllowance, checkMail } from './mail';
import { checkBackups, checkDatabase, checkDataFolder, checkDisk } from './storage';

function asFailure(error: unknown): Finding {
  return fail(
    error instanceof OperatorError ? error.message : `The check itself failed (${reasonOf(error)}).`,
  );
}

/** Runs every check, so that one run shows all that is wrong. */
export async function check({ demo, mailTo }: DataOptions & { mailTo?: string }): Promise<void> {
  const settings = readSettings(demo ? 'demo' : 'real', process.env);
  const { mail } = settings;
  const checks = {
    'Data folder': checkDataFolder,
    Disk: checkDisk,
    Database: checkDatabase,
    Backups: checkBackups,
    'Sign-in': async () => checkAccounts(settings, await checkSignIn(settings)),
    Address: checkAddress,
    Mail: () => checkMail(settings, mailTo && cleanAddress(mailTo)),
    ...(mail && { Allowance: () => checkAllowance(settings, mail) }),
  };
  for (const [name, run] of Object.entries(checks)) {
    const { verdict, text } = await run(settings).catch(asFailure);
    console.log(`${verdict.padEnd(6)}${name.padEnd(13)}${text}`);
    if (verdict === 'FAIL') process.exitCode = 1;
  }
}
