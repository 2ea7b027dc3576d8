/**
 * Whose fault an SMTP failure is. Providers answer a spent allowance with 5xx too, such as `550 5.4.5`,
 * `554 5.2.0` or a plain `550` with "try again later". So the reply's code alone never makes a failure final.
 */
import { MailFailure, type MailFault } from './transport';

/** The parts of nodemailer's error that tell. */
export interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
  response?: string;
}

export type SmtpStage = 'connecting' | 'envelope' | 'sent';

/** RFC 3463's codes for a bad address, a closed or full mailbox, and a text that is too large or malformed. */
const OF_THIS_MAIL = /^[45]\.(1\.([0-6]|10)|2\.[123]|3\.4|6\.\d+)$/;
const MAILBOX_FULL = '5.2.2';
const OF_THE_ACCOUNT =
  /later|again|limit|quota|exceed|too many|\brate|per (hour|day)|temporar|relay|auth|block|suspend|prohibit|denied|policy/i;

function faultOf(
  { code, command = '', responseCode, response = '' }: SmtpError,
  stage: SmtpStage,
): MailFault {
  // Silence after signing in is usually the server looking up one recipient's domain.
  if (!responseCode) return code === 'ETIMEDOUT' && stage !== 'connecting' ? 'mail' : 'server';
  const words = response.replace(/\S+@\S+/g, '');
  // Some servers hold back their refusal of the sender until `RCPT TO`.
  if (!['RCPT TO', 'DATA'].includes(command) || /sender/i.test(words)) return 'server';
  const status = /^\d{3}[ -]#?(\d\.\d+\.\d+)/.exec(response)?.[1];
  // A full mailbox at `DATA` may be the sender's own.
  if (status === MAILBOX_FULL) return command === 'DATA' ? 'server' : 'mail';
  if (status && OF_THIS_MAIL.test(status)) return responseCode >= 500 ? 'refused' : 'mail';
  const isPlainRefusal = !status && [550, 551, 553].includes(responseCode) && !OF_THE_ACCOUNT.test(words);
  return isPlainRefusal ? 'refused' : 'server';
}

export function failureOf(error: SmtpError, stage: SmtpStage): MailFailure {
  const { code = 'EUNKNOWN', responseCode } = error;
  const message = [code, responseCode].filter(Boolean).join(' ');
  return new MailFailure(message, faultOf(error, stage), stage === 'sent' && !responseCode);
}
