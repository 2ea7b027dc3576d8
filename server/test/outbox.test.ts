import { HOUR, MINUTE } from '@estate/contract';
import { expect, test } from 'vitest';
import { features } from '../src/features';
import { newContext, transact } from '../src/platform/context';
import { lastMailTry, queueMail } from '../src/platform/mail/deliveries';
import { readSettings } from '../src/platform/settings';
import { smtpError, startMailServer } from './support/mail-server';
import { afterThisFile, scratchStorage, startServer } from './support/server';

const kinds = Object.fromEntries(
  ['code', 'urgent', 'bulk'].map((priority) => [
    priority,
    {
      kind: `test-${priority}`,
      priority,
      compose: async (_ctx, subject) => subject && { to: 'ola@example.org', subject, paragraphs: [subject] },
    },
  ]),
);
features.push({ routes: [], mails: Object.values(kinds) });

async function setUp({ env = {}, smtp = {}, storage = undefined } = {}) {
  const box = await startMailServer(smtp);
  afterThisFile(box.close);
  const start = () =>
    startServer({
      storage,
      env: { ...box.env, LOG_LEVEL: 'silent', ...(typeof env === 'function' ? env(box) : env) },
    });
  const server = await start();
  const queue = (deliveries, priority = 'urgent') =>
    transact(newContext(server.services), (tx) => queueMail(tx, kinds[priority], deliveries));
  async function after(milliseconds) {
    await server.moveClock(milliseconds);
    await server.services.outbox.sendDue();
    return box.mails.map(({ subject }) => subject);
  }
  return { box, server, start, queue, after };
}

test('a mail goes when it is due, once, as text and HTML, with its words as text', async () => {
  const { box, server, queue, after } = await setUp();
  const words = 'Jiří <b>&\r\nBcc: x@example.org';
  await queue([{ payload: words, dueAt: server.now() + MINUTE }, { payload: null }]);
  expect(await after(MINUTE - 1)).toEqual([]);
  expect(await after(1)).toEqual(['Jiří <b>& Bcc: x@example.org']);
  expect(await after(HOUR)).toHaveLength(1);
  expect(box.mails[0]).toMatchObject({
    html: expect.stringContaining('Jiří &lt;b&gt;&amp;'),
    text: expect.stringContaining('Jiří <b>&'),
  });
  expect(box.mails[0].headers.has('bcc')).toBe(false);
  expect((await server.dump()).deliveries).toMatchObject([{ state: 'sent', payload: '' }]);
});

test('a delivery is undone with its cause, and those of one key become one', async () => {
  const { server, queue, after } = await setUp();
  const undone = transact(newContext(server.services), async (tx) => {
    await queueMail(tx, kinds.urgent, [{ payload: 'Undone' }]);
    throw new Error('Refused');
  });
  await expect(undone).rejects.toThrow('Refused');
  for (const minutes of [5, 1, 9])
    await queue([{ payload: 'Gathered', mergeKey: 'ola', dueAt: server.now() + minutes * MINUTE }]);
  expect(await after(MINUTE)).toEqual(['Gathered']);
  expect(await after(HOUR)).toEqual(['Gathered']);
});

test('it signs in over STARTTLS, and a wrong password is tried again', async () => {
  let password = 'another';
  const { box, server, queue, after } = await setUp({
    env: ({ port }) => ({ SMTP_URL: `smtp://app%40estate.example:p%2Fss@127.0.0.1:${port}` }),
    smtp: {
      authOptional: false,
      disabledCommands: [],
      onAuth: (given, _session, done) =>
        given.password === password ? done(null, { user: given.username }) : done(smtpError(535)),
    },
  });
  await queue([{ payload: 'Secret' }]);
  expect(await after(0)).toEqual([]);
  expect(await lastMailTry(server.services.engine.db)).toMatchObject({ error: 'EAUTH 535' });
  password = 'p/ss';
  expect(await after(MINUTE)).toEqual(['Secret']);
  expect(box.mails[0]).toMatchObject({ secure: true, user: 'app@estate.example' });
  expect(await lastMailTry(server.services.engine.db)).toMatchObject({ error: null });
});

test('nothing goes to a server whose certificate is not trusted', async () => {
  const { queue, after } = await setUp({
    smtp: { secure: true },
    env: ({ port }) => ({ SMTP_URL: `smtps://127.0.0.1:${port}` }),
  });
  await queue([{ payload: 'Secret' }]);
  expect(await after(0)).toEqual([]);
});

test.each([
  ['a refusal is not tried again', 550, 1],
  ['"try later" is tried again, less and less often, and then no more', 451, 12],
])('%s', async (_name, code, tries) => {
  const { box, server, queue, after } = await setUp();
  const times = [];
  box.answer = () => {
    times.push(server.now());
    throw smtpError(code);
  };
  await queue([{ payload: 'Refused' }]);
  for (let step = 0; step < 8; step++) await after(MINUTE / 4);
  expect(times).toHaveLength(Math.min(tries, 3));
  for (let step = 0; step < 14; step++) await after(HOUR);
  expect(times).toHaveLength(tries);
  expect((await server.dump()).deliveries).toMatchObject([{ state: 'failed', payload: '' }]);
});

test('mail waits out an outage', async () => {
  const { box, queue, after } = await setUp();
  await box.close();
  await queue([{ payload: 'Late' }]);
  await after(0);
  const again = await startMailServer({ port: box.port });
  afterThisFile(again.close);
  await after(MINUTE);
  expect(again.mails).toMatchObject([{ subject: 'Late' }]);
});

test('a server that hangs holds up no request, and another process takes over only when the lease ends', async () => {
  const { box, server, start, queue } = await setUp({ storage: await scratchStorage() });
  let hangUp;
  const hanging = new Promise((resolve) => {
    box.answer = ({ messageId }) =>
      new Promise((_, reject) => {
        hangUp = reject;
        resolve(messageId);
      });
  });
  await queue([{ payload: 'Stuck' }]);
  const messageId = await hanging;
  box.answer = () => {};
  const { admin } = await server.foundEstate();
  expect(await admin.post('/posts', { text: 'Meanwhile' })).toMatchObject({ text: 'Meanwhile' });

  const other = await start();
  for (const mails of [[], [{ messageId }]]) {
    await other.moveClock(2 * MINUTE);
    await other.services.outbox.sendDue();
    expect(box.mails).toMatchObject(mails);
  }
  hangUp(smtpError(451));
});

test('two processes send each mail once', async () => {
  const { box, server, start, queue } = await setUp({ storage: await scratchStorage() });
  const servers = [server, await start()];
  await queue(Array.from({ length: 12 }, (_, at) => ({ payload: `Mail ${at}`, dueAt: server.now() + 1 })));
  await Promise.all(servers.map((each) => each.moveClock(1).then(() => each.services.outbox.sendDue())));
  expect(new Set(box.mails.map(({ subject }) => subject)).size).toBe(12);
  expect(box.mails).toHaveLength(12);
});

test('sending keeps to its pace, with codes and urgent mail ahead of an announcement', async () => {
  const { queue, after } = await setUp({ env: { MAIL_PER_MINUTE: '3' } });
  await queue(
    Array.from({ length: 2000 }, () => ({ payload: 'Announcement' })),
    'bulk',
  );
  expect(await after(0)).toEqual(['Announcement', 'Announcement']);
  await queue([{ payload: 'Parking' }, { payload: 'Parking' }]);
  await after(0);
  await queue([{ payload: 'Code' }], 'code');
  expect((await after(0)).slice(2)).toEqual(['Parking', 'Code']);
  expect((await after(MINUTE)).slice(4)).toEqual(['Parking', 'Announcement']);
});

test.each([
  [{ SMTP_URL: 'smtps://mail.example' }, /both SMTP_URL and MAIL_FROM/],
  [{ SMTP_URL: 'mail.example', MAIL_FROM: 'a@b.example' }, /SMTP_URL must be/],
  [{ SMTP_URL: 'smtps://a:100%@mail.example', MAIL_FROM: 'a@b.example' }, /percent-encoded/],
  [{ SMTP_URL: 'smtps://mail.example', MAIL_FROM: 'The board' }, /MAIL_FROM must be/],
])('the settings %o are refused', (env, sentence) => {
  expect(() => readSettings('real', env)).toThrow(sentence);
});
