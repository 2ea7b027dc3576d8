import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { MINUTE } from '@estate/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { smtpTransport } from '../src/platform/mail/smtp';
import { smtpError, startMailServer } from './support/mail-server';
import { eventually, scratchFolder, serveDemo } from './support/processes';
import { afterThisFile, scratchStorage, startServer } from './support/server';

/** Stored data with one mail that is due by the real clock. It is an announcement, which goes at any hour. */
async function storageWithMailDue(env) {
  const storage = await scratchStorage();
  const server = await startServer({ storage, env, now: new Date(Date.now() - MINUTE).toISOString() });
  const { admin, add } = await server.foundEstate();
  const { id } = await add('Ola');
  await server.services.engine.db
    .updateTable('users')
    .set({ email: 'ola@example.org' })
    .where('id', '=', id)
    .execute();
  await admin.post('/posts', { text: 'No water', category: 'announcement', important: true });
  await server.settle();
  await server.close();
  return storage;
}

test('a mail that a kill cuts short goes when its lease ends, once, under the same id', async () => {
  const box = await startMailServer();
  afterThisFile(box.close);
  const sending = new Promise((resolve) => {
    box.answer = ({ messageId }) => new Promise(() => resolve(messageId));
  });
  const storage = await storageWithMailDue(box.env);
  const doomed = await serveDemo({ ...storage, ...box.env });
  const messageId = await sending;
  await doomed.stop('SIGKILL');

  box.answer = () => {};
  const next = await startServer({ storage, env: box.env, now: new Date().toISOString() });
  for (const minutes of [3, 60]) {
    await next.moveClock(minutes * MINUTE);
    await next.services.outbox.sendDue();
    expect(box.to('ola@example.org')).toMatchObject([{ subject: 'Important: No water', messageId }]);
  }
});

// Node reads the certificates that it trusts only when it starts.
test('it signs in and sends over implicit TLS, to a server whose certificate is trusted', async () => {
  const folder = await scratchFolder();
  const [key, cert] = [path.join(folder, 'key.pem'), path.join(folder, 'cert.pem')];
  const request =
    'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=mail -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-keyout', key, '-out', cert], { stdio: 'pipe' });
  const box = await startMailServer({
    secure: true,
    key: readFileSync(key),
    cert: readFileSync(cert),
    authOptional: false,
    onAuth: ({ username, password }, _session, done) =>
      password === 'secret' ? done(null, { user: username }) : done(smtpError(535)),
  });
  afterThisFile(box.close);
  const env = { ...box.env, SMTP_URL: `smtps://app:secret@127.0.0.1:${box.port}` };

  await serveDemo({ ...(await storageWithMailDue(env)), ...env, NODE_EXTRA_CA_CERTS: cert });
  await eventually(() => box.to('ola@example.org')).toMatchObject([
    { subject: 'Important: No water', secure: true, user: 'app' },
  ]);
});

test('a server that accepts the connection and says nothing times out, to be tried again', async () => {
  const silent = createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
  await once(silent, 'listening');
  afterThisFile(() => silent.close());
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());

  const transport = smtpTransport(
    {
      url: `smtp://127.0.0.1:${silent.address().port}`,
      from: 'app@estate.example',
    },
    'https://estate.example',
  );
  const failure = transport
    .send({ to: 'ola@example.org', subject: 'Stuck', paragraphs: [] }, 'id')
    .catch((error) => error);
  await once(silent, 'connection');
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect(await failure).toMatchObject({ message: 'ETIMEDOUT', fault: 'server', mayHaveArrived: false });
});
