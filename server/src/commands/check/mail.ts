import { migrations } from '../../migrations';
import type { Engine } from '../../platform/database/engine';
import { readMeta } from '../../platform/database/migrate';
import { OperatorError } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { refund, spendIn } from '../../platform/mail/allowance';
import { describeAllowance, isMailFailing } from '../../platform/mail/health';
import { smtpTransport } from '../../platform/mail/smtp';
import { MailFailure } from '../../platform/mail/transport';
import { publicUrlOf, type MailSettings, type Settings } from '../../platform/settings';
import { withDataOf } from '../stored-data';
import { fail, note, ok, reasonOf, type Finding } from './finding';

/** Undefined where the data is missing, unreadable, older or of the other mode. The Database line says which. */
function withCurrentData<Result>(
  settings: Settings,
  work: (engine: Engine) => Promise<Result>,
): Promise<Result | undefined> {
  return withDataOf(settings, async (engine) => {
    const [version, mode] = [await readMeta(engine.db, 'version'), await readMeta(engine.db, 'mode')];
    return Number(version) === migrations.length && mode === settings.mode ? work(engine) : undefined;
  }).catch((error: unknown) => {
    if (error instanceof OperatorError) return undefined;
    throw error;
  });
}

const PORTS = 'smtps:// is for port 465, and smtp:// for 587';

function remedyFor({ message, fault, mayHaveArrived }: MailFailure): string {
  const [code = ''] = message.split(' ');
  if (code === 'EAUTH') return 'check the user and the password in SMTP_URL';
  if (mayHaveArrived) return 'it fell silent while taking the mail, so try again';
  if (fault !== 'server') return 'it does not take mail for this recipient, so try another address';
  // Providers give the same codes for a spent allowance and for a sender that they do not allow.
  if (['EENVELOPE', 'EMESSAGE'].includes(code))
    return "if the provider's allowance is spent, wait a day and set MAIL_PER_DAY below it; otherwise check that this mailbox may send as MAIL_FROM";
  if (code === 'ETIMEDOUT')
    return `a firewall may be in the way: some hosts block port 465, and some 587 too, so try the other or ask yours to open it. In SMTP_URL, ${PORTS}`;
  return `check the host and the port in SMTP_URL: ${PORTS}`;
}

async function signIn(settings: Settings, mail: MailSettings, hostname: string): Promise<Finding> {
  await smtpTransport(mail, publicUrlOf(settings)).verify();
  // A provider whose allowance is spent still lets the server in.
  if (await withCurrentData(settings, ({ db }) => isMailFailing(db)))
    return fail(
      `${hostname} lets the server in, but its latest mail failed; add --mail-to with your address to learn why. The next mail that the server sends clears this.`,
    );
  return ok(`${hostname} lets the server in. To send a test, add --mail-to with your address.`);
}

/** The test is counted like any mail, which is all that `estate check` ever writes in the database. */
async function sendTest(
  settings: Settings,
  mail: MailSettings,
  hostname: string,
  recipient: string,
): Promise<Finding> {
  const counted = await withCurrentData(settings, async (engine) => ({
    id: await engine.transaction((tx) => spendIn(tx, Date.now(), mail, 'code')),
  }));
  if (counted && !counted.id) return fail('No test was sent, since MAIL_PER_DAY is used up.');
  const url = publicUrlOf(settings);
  const paragraphs = [`The server at ${url} can send mail.`];
  try {
    await smtpTransport(mail, url).send(
      { to: recipient, subject: 'A test from your estate', paragraphs },
      newId(Date.now()),
    );
  } catch (error) {
    const spentId = counted?.id;
    if (spentId && error instanceof MailFailure && !error.mayHaveArrived)
      await withCurrentData(settings, (engine) => refund(engine, spentId));
    throw error;
  }
  return ok(`${hostname} took a test for ${recipient}. Look for it, in the spam folder too.`);
}

export async function checkMail(settings: Settings, recipient: string | undefined): Promise<Finding> {
  const { mail } = settings;
  if (!mail) {
    const missed =
      'None is set, so residents get news only while the app is open. Set SMTP_URL and MAIL_FROM.';
    return recipient ? fail(missed) : note(missed);
  }
  const { hostname } = new URL(mail.url);
  try {
    return await (recipient
      ? sendTest(settings, mail, hostname, recipient)
      : signIn(settings, mail, hostname));
  } catch (error) {
    if (!(error instanceof MailFailure)) throw error;
    return fail(`Cannot send through ${hostname} (${reasonOf(error)}); ${remedyFor(error)}.`);
  }
}

const LARGER = "raise MAIL_PER_DAY if the mailbox's provider allows more, or move to one that does";

export async function checkAllowance(settings: Settings, mail: MailSettings): Promise<Finding> {
  const allowance = await withCurrentData(settings, ({ db }) => describeAllowance(db, mail, Date.now()));
  if (!allowance)
    return note(`MAIL_PER_DAY is ${mail.perDay}. Its use is shown once this version has run on this data.`);

  const { used, perDay, waiting, givenUp, refused, isTooSmall } = allowance;
  const figures = `${used} of ${perDay} used in the last 24 hours, and ${waiting} waiting. In 7 days, ${givenUp} given up and ${refused} refused.`;
  if (used >= perDay) return fail(`${figures} Not even sign-in codes can go; ${LARGER}.`);
  if (isTooSmall) return note(`${figures} The estate needs a larger allowance; ${LARGER}.`);
  if (givenUp > 0) return note(`${figures} The log's "mail not sent" lines say why.`);
  return ok(figures);
}
