import { DAY, MINUTE } from '@estate/contract';
import { expect, test } from 'vitest';
import { newContext } from '../src/platform/context';
import { reviewHeldMail } from '../src/platform/mail/sending';
import { smtpError, startMailServer } from './support/mail-server';
import { serveWithMail } from './support/mailed-codes';
import { queuePlainMails } from './support/plain-mails';
import { client } from './support/residents';
import { afterThisFile, scratchStorage, startServer } from './support/server';

async function setUp(env = {}) {
  const box = await startMailServer();
  afterThisFile(box.close);
  const server = await startServer({ env: { ...box.env, LOG_LEVEL: 'silent', ...env } });
  const { admin } = await server.foundEstate();
  async function after(time) {
    await server.moveClock(time);
    await server.services.outbox.sendDue();
  }
  return { box, server, after, status: () => admin.get('/admin/server') };
}

const UNUSED = { used: 0, waiting: 0, givenUp: 0, refused: 0, isTooSmall: false };

test('admins see a nearly full disk, that there are no backups, and that the demo keeps its mails', async () => {
  const { admin } = await (await startServer({ env: { DISK_RESERVE_MB: '1000000000' } })).foundEstate();
  expect(await admin.get('/admin/server')).toEqual({
    backups: { state: 'off', lastAt: null, reason: null },
    disk: 'nearly_full',
    mail: 'demo',
    mailAllowance: null,
  });
});

test('with no mail set up, the console says so and an announcement has no forecast', async () => {
  const storage = await scratchStorage();
  const mailed = await serveWithMail({ storage });
  const { token } = (await mailed.foundEstate()).admin;
  await mailed.server.close();
  const env = { OIDC_ISSUER: mailed.server.url, OIDC_CLIENT_ID: 'estate' };
  const admin = client((await startServer({ mode: 'real', storage, env })).url, token);
  expect(await admin.get('/admin/server')).toMatchObject({ mail: 'off', mailAllowance: null });
  expect(await admin.get('/admin/announcement-mail')).toEqual({ forecast: null });
});

test('admins see mail fail and wait, and work again', async () => {
  const { box, server, after, status } = await setUp();
  expect(await status()).toMatchObject({
    disk: 'fine',
    mail: 'untried',
    mailAllowance: { ...UNUSED, perDay: 450 },
  });

  box.answer = () => Promise.reject(smtpError(451));
  await queuePlainMails(server, 1);
  expect(await status()).toMatchObject({ mail: 'failing', mailAllowance: { ...UNUSED, waiting: 1 } });

  box.answer = () => {};
  await after(MINUTE);
  expect(await status()).toMatchObject({ mail: 'fine', mailAllowance: { ...UNUSED, used: 1 } });
});

test('a refused address is counted, and raises no alarm', async () => {
  const { box, server, status } = await setUp();
  await queuePlainMails(server, 1);
  box.answer = () => Promise.reject(smtpError(550));
  await queuePlainMails(server, 1);
  expect(await status()).toMatchObject({ mail: 'fine', mailAllowance: { ...UNUSED, used: 1, refused: 1 } });
});

test('a full day is no alarm, but news that waits longer or is given up asks for a larger allowance', async () => {
  const { server, after, status } = await setUp({ MAIL_PER_DAY: '10' });
  const allowance = async () => (await status()).mailAllowance;
  await queuePlainMails(server, 26);
  expect(await allowance()).toEqual({ ...UNUSED, perDay: 10, used: 8, waiting: 18 });

  await after(DAY + MINUTE);
  expect(await allowance()).toMatchObject({ used: 8, waiting: 10, givenUp: 0, isTooSmall: true });

  await after(DAY + MINUTE);
  await after(DAY - MINUTE);
  await reviewHeldMail(newContext(server.services));
  expect(await allowance()).toMatchObject({ waiting: 0, givenUp: 2, isTooSmall: true });

  await after(7 * DAY + MINUTE);
  expect(await allowance()).toMatchObject(UNUSED);
});
