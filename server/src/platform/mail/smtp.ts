import { isIPv4 } from 'node:net';
import { createTransport } from 'nodemailer';
import { isLoopback, type MailSettings } from '../settings';
import { asHtml, asText } from './mail';
import { failureOf, type SmtpError, type SmtpStage } from './smtp-faults';
import type { MailTransport } from './transport';

const ANSWER_TIMEOUT = 15_000;

/** Some relays turn away a client that greets as `[127.0.0.1]`. An address is greeted with in brackets. */
function greetingName(publicUrl: string): string {
  const { hostname } = new URL(publicUrl);
  return isIPv4(hostname) ? `[${hostname}]` : hostname.replace('[', '[IPv6:');
}

export function smtpTransport({ url, from }: MailSettings, publicUrl: string): MailTransport {
  const { protocol, hostname, port, username, password } = new URL(url);
  const secure = protocol === 'smtps:';
  // Nothing leaves the machine there, and a local server's certificate is usually its own.
  const isLocal = isLoopback(hostname) && !secure;
  // The parts are passed singly, since options in the address could switch TLS off.
  const options = {
    name: greetingName(publicUrl),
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
  };
  const domain = /@([^>\s]+)/.exec(from)?.[1];

  return {
    async send(mail, id) {
      const { to, subject, unsubscribe } = mail;
      let stage: SmtpStage = 'connecting';
      const transport = createTransport(options);
      // No error tells how far a try came. The message is opened after signing in, and read after the envelope.
      transport.use('stream', ({ message }, done) => {
        message.processFunc((stream) => {
          stage = 'envelope';
          return stream.once('end', () => (stage = 'sent'));
        });
        done();
      });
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
        .catch((error: SmtpError) => Promise.reject(failureOf(error, stage)));
    },
    async verify() {
      await createTransport(options)
        .verify()
        .catch((error: SmtpError) => Promise.reject(failureOf(error, 'connecting')));
    },
  };
}
