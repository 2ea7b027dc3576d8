import { createTransport } from 'nodemailer';
import { isLoopback, type MailSettings } from '../settings';
import { asHtml, asText } from './mail';
import { MailFailure, type MailTransport } from './transport';

const ANSWER_TIMEOUT = 15_000;

interface SmtpError {
  code?: string;
  responseCode?: number;
  command?: string;
}

/** Only a refusal of this recipient or this text is final. A wrong password or sender can be put right in time. */
function failureOf({ code = 'EUNKNOWN', responseCode, command = '' }: SmtpError): MailFailure {
  const isFinal = (responseCode ?? 0) >= 500 && ['RCPT TO', 'DATA'].includes(command);
  return new MailFailure([code, responseCode].filter(Boolean).join(' '), isFinal);
}

export function smtpTransport({ url, from }: MailSettings): MailTransport {
  const { protocol, hostname, port, username, password } = new URL(url);
  const secure = protocol === 'smtps:';
  // Nothing leaves the machine there, and a local server's certificate is usually its own.
  const isLocal = isLoopback(hostname) && !secure;
  // The parts are passed singly, since options in the address could switch TLS off.
  const transport = createTransport({
    host: hostname.replace(/^\[|\]$/g, ''),
    port: Number(port) || (secure ? 465 : 587),
    secure,
    requireTLS: !isLocal,
    tls: { rejectUnauthorized: !isLocal },
    auth: username ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) } : undefined,
    connectionTimeout: ANSWER_TIMEOUT,
    greetingTimeout: ANSWER_TIMEOUT,
    socketTimeout: 2 * ANSWER_TIMEOUT,
    dnsTimeout: ANSWER_TIMEOUT,
  });
  const domain = /@([^>\s]+)/.exec(from)?.[1];
  const rethrow = (error: SmtpError): never => {
    throw failureOf(error);
  };

  return {
    async send(mail, id) {
      const { to, subject, unsubscribe } = mail;
      await transport
        .sendMail({
          from,
          // As an object it is one address, whatever it holds.
          to: { name: '', address: to },
          // A mail app would decode `=?…?=` in a resident's name. An invisible joiner keeps it as it was typed.
          subject: subject.replaceAll('=?', '=\u2060?'),
          text: asText(mail),
          html: asHtml(mail),
          messageId: `<${id}@${domain}>`,
          headers: {
            'Auto-Submitted': 'auto-generated',
            ...(unsubscribe && {
              'List-Unsubscribe': { prepared: true, value: `<${unsubscribe.url}>` },
              'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
            }),
          },
        })
        .catch(rethrow);
    },
    verify: async () => void (await transport.verify().catch(rethrow)),
  };
}
