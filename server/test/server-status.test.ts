import { expect, test } from 'vitest';
import { newContext, transact } from '../src/platform/context';
import { queueMail } from '../src/platform/mail/deliveries';
import { smtpError, startMailServer } from './support/mail-server';
import { afterThisFile, startServer } from './support/server';

test('admins see a nearly full disk, and that there are no backups and no mail', async () => {
  const { admin } = await (await startServer({ env: { DISK_RESERVE_MB: '1000000000' } })).foundEstate();
  expect(await admin.get('/admin/server')).toEqual({
    backups: { state: 'off', lastAt: null, reason: null },
    disk: 'nearly_full',
    mail: 'off',
  });
});

test('admins see mail fail, and work again', async () => {
  const box = await startMailServer();
  afterThisFile(box.close);
  const server = await startServer({ env: { ...box.env, LOG_LEVEL: 'silent' } });
  const { admin } = await server.foundEstate();
  expect(await admin.get('/admin/server')).toMatchObject({ disk: 'fine', mail: 'untried' });

  const mail = { to: 'ola@estate.example', subject: 'Hello', paragraphs: [] };
  const hello = { kind: 'hello', priority: 'usual', compose: async () => mail };
  server.services.features = [...server.services.features, { routes: [], mails: [hello] }];
  box.answer = () => Promise.reject(smtpError(451));
  await transact(newContext(server.services), (tx) => queueMail(tx, hello, [{ payload: null }]));
  await server.settle();
  expect((await admin.get('/admin/server')).mail).toBe('failing');

  box.answer = () => {};
  await server.moveClock(60_000);
  await server.services.outbox.sendDue();
  expect((await admin.get('/admin/server')).mail).toBe('fine');
});
