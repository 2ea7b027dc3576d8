// A real SMTP server on loopback. The API and browser tests share it.
import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * `env` holds the settings that point at it, and `mails` what it has accepted. Set `answer` to a function of the
 * parsed mail to delay it, or to refuse it by throwing `smtpError(code)`. `options` go to the SMTP server.
 */
export async function startMailServer({ port = 0, ...options } = {}) {
  const box = {
    mails: [],
    answer: () => {},
    to: (address) => box.mails.filter(({ to }) => to.text === address),
  };
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onData(stream, { secure, user }, done) {
      simpleParser(stream)
        .then(async (mail) => {
          await box.answer(mail);
          box.mails.push(Object.assign(mail, { secure, user }));
        })
        .then(() => done(), done);
    },
    ...options,
  });
  // A client that is killed or refuses the certificate is part of some tests.
  smtp.on('error', () => {});
  const sockets = [];
  smtp.server.on('connection', (socket) => sockets.push(socket));
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  const address = smtp.server.address();
  return Object.assign(box, {
    port: address.port,
    env: { SMTP_URL: `smtp://127.0.0.1:${address.port}`, MAIL_FROM: 'Test Court <app@estate.example>' },
    hangUp: () => sockets.splice(0).forEach((socket) => socket.destroy()),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  });
}

export const smtpError = (responseCode, words = 'Refused') =>
  Object.assign(new Error(words), { responseCode });
