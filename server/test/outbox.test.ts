import { DAY, HOUR, MINUTE } from '@estate/contract';
import { expect, test } from 'vitest';
import { features } from '../src/features';
import { newContext, transact } from '../src/platform/context';
import { queueMail } from '../src/platform/mail/deliveries';
import { describeAllowance, readMailState } from '../src/platform/mail/health';
import { readSettings } from '../src/platform/settings';
import { smtpError, startMailServer } from './support/mail-server';
import { eventually } from './support/processes';
import { afterThisFile, scratchStorage, startServer } from './support/server';

const kinds = Object.fromEntries(
  ['code', 'urgent', 'announcement'].map((priority) => [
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
  const { engine, settings } = server.services;
  const health = async () => ({
    state: await readMailState(engine.db),
    ...(await describeAllowance(engine.db, settings.mail, server.now())),
  });
  return { box, server, start, queue, after, health };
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
  const { box, queue, after, health } = await setUp({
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
  expect(await health()).toMatchObject({ state: 'failing', waiting: 1, used: 0 });
  password = 'p/ss';
  expect(await after(MINUTE)).toEqual(['Secret']);
  expect(box.mails[0]).toMatchObject({ secure: true, user: 'app@estate.example' });
  expect(await health()).toMatchObject({ state: 'fine', waiting: 0, used: 1 });
});

test('nothing goes to a server whose certificate is not trusted', async () => {
  const { queue, after } = await setUp({
    smtp: { secure: true },
    env: ({ port }) => ({ SMTP_URL: `smtps://127.0.0.1:${port}` }),
  });
  await queue([{ payload: 'Secret' }]);
  expect(await after(0)).toEqual([]);
});

const several = (count, payload) => Array.from({ length: count }, () => ({ payload }));

test.each([
  ['RCPT TO', 550, 'No such user <rate.limit@example.org>', 'untried', 0],
  ['RCPT TO', 550, '5.1.1 User unknown in relay recipient table', 'untried', 0],
  ['DATA', 552, '5.3.4 Message size exceeds fixed limit', 'untried', 0],
  ['DATA', 554, '5.6.0 Invalid message content', 'untried', 0],
  ['RCPT TO', 450, '4.1.2 Recipient address rejected: Domain not found', 'untried', 1],
  ['RCPT TO', 552, '5.2.2 Mailbox full', 'untried', 1],
  ['RCPT TO', 550, '5.4.5 Daily user sending limit exceeded', 'failing', 1],
  ['DATA', 550, '5.4.5 Daily user sending quota exceeded', 'failing', 1],
  ['DATA', 554, '5.2.0 STOREDRV.Submission.Exception:SubmissionQuotaExceededException', 'failing', 1],
  ['RCPT TO', 554, '5.7.0 Reject: too many messages', 'failing', 1],
  ['RCPT TO', 550, 'Try again later', 'failing', 1],
  ['RCPT TO', 550, 'Relay not permitted', 'failing', 1],
  ['RCPT TO', 550, '5.1.0 <app@estate.example>: Sender address rejected: User unknown', 'failing', 1],
  ['RCPT TO', 550, 'Administrative prohibition', 'failing', 1],
  ['DATA', 451, 'Local error', 'failing', 1],
])(
  'after %s, "%i %s" leaves mail %s, with %i to send again',
  async (command, code, words, state, waiting) => {
    let refusal = smtpError(code, words);
    const onRcptTo = (_address, _session, done) => done(command === 'RCPT TO' ? refusal : undefined);
    const { box, queue, after, health } = await setUp({ smtp: { onRcptTo } });
    box.answer = () => refusal && Promise.reject(refusal);
    await queue([{ payload: 'News' }]);
    await after(0);
    expect(await health()).toMatchObject({ state, waiting, refused: 1 - waiting, used: 0 });
    refusal = undefined;
    expect(await after(DAY)).toHaveLength(waiting);
  },
);

test('a mail is tried less and less often, and given up after three days', async () => {
  const { box, server, queue, after, health } = await setUp();
  const times = [];
  box.answer = () => {
    times.push(server.now());
    throw smtpError(451);
  };
  await queue([{ payload: 'Refused' }]);
  for (let step = 0; step < 8; step++) await after(MINUTE / 4);
  expect(times).toHaveLength(3);
  await after(3 * DAY - HOUR);
  expect([times.length, await health()]).toMatchObject([4, { waiting: 1, givenUp: 0 }]);
  await after(HOUR);
  expect(await health()).toMatchObject({ state: 'failing', waiting: 0, givenUp: 1, isTooSmall: false });
  expect((await server.dump()).deliveries).toMatchObject([{ state: 'failed', payload: '' }]);
});

test.each([
  ['onMailFrom', 0],
  ['onData', 1],
])('a server that hangs up at %s is failing, and costs %i of the allowance', async (step, used) => {
  const hangUp = () => box.hangUp();
  const smtp = { [step]: step === 'onData' ? (stream) => stream.resume().on('end', hangUp) : hangUp };
  const { box, queue, after, health } = await setUp({ smtp });
  await queue([{ payload: 'News' }]);
  await after(0);
  expect(await health()).toMatchObject({ state: 'failing', waiting: 1, used });
});

test("another process leaves a person's mail alone while one to them is on its way", async () => {
  const { box, server, start, queue } = await setUp({ storage: await scratchStorage() });
  const { id: userId } = await server.signIn('Ola');
  const arrived = new Promise((resolve) => (box.answer = () => new Promise(resolve)));
  await queue(['First', 'Second'].map((payload) => ({ payload, userId })));
  const release = await arrived;
  box.answer = () => {};
  await (await start()).services.outbox.sendDue();
  expect(box.mails).toEqual([]);
  release();
  await server.services.outbox.sendDue();
  expect(box.mails).toMatchObject([{ subject: 'First' }, { subject: 'Second' }]);
});

test('mail waits out an outage of two days', async () => {
  const { box, queue, after } = await setUp();
  await box.close();
  await queue([{ payload: 'Late' }]);
  for (let hours = 0; hours < 48; hours += 3) await after(3 * HOUR);
  const again = await startMailServer({ port: box.port });
  afterThisFile(again.close);
  await after(HOUR);
  expect(again.mails).toMatchObject([{ subject: 'Late' }]);
});

test("it greets with the estate's host", async () => {
  const names = [];
  const onMailFrom = (_address, { hostNameAppearsAs }, done) => done(void names.push(hostNameAppearsAs));
  const { queue, after } = await setUp({
    smtp: { onMailFrom },
    env: { PUBLIC_URL: 'https://estate.example' },
  });
  await queue([{ payload: 'Hello' }]);
  await after(0);
  expect(names).toEqual(['estate.example']);
});

test('mails that hang hold up neither a code nor other news', async () => {
  const { box, queue, after } = await setUp();
  const stuck = [];
  box.answer = ({ subject }) => subject === 'Stuck' && new Promise((release) => stuck.push(release));
  await queue([{ payload: 'Stuck' }, { payload: 'Parking' }]);
  await queue([{ payload: 'Stuck' }, { payload: 'Code' }], 'code');
  await eventually(() => box.mails.map(({ subject }) => subject).sort()).toEqual(['Code', 'Parking']);
  await eventually(() => stuck).toHaveLength(2);
  for (const release of stuck) release();
  expect(await after(0)).toHaveLength(4);
});

test("an announcement leaves room for urgent mail, and that for codes, and none passes the day's allowance", async () => {
  const { queue, after, health } = await setUp({ env: { MAIL_PER_DAY: '20', MAIL_PER_MINUTE: '1000' } });
  await queue(several(60, 'Announcement'), 'announcement');
  expect(await after(0)).toHaveLength(16);
  expect(await health()).toMatchObject({ perDay: 20, used: 16, waiting: 44, isTooSmall: false });
  await queue(several(4, 'Parking'));
  expect(await after(0)).toHaveLength(19);
  await queue(several(2, 'Code'), 'code');
  expect((await after(DAY - 1)).slice(16)).toEqual(['Parking', 'Parking', 'Parking', 'Code']);
  expect(await health()).toMatchObject({ used: 20, isTooSmall: true });
  expect((await after(1)).slice(20, 23)).toEqual(['Code', 'Parking', 'Announcement']);

  expect(await after(DAY)).toHaveLength(52);
  await after(DAY);
  expect(await health()).toMatchObject({ waiting: 0, givenUp: 14, isTooSmall: true });
});

test("two processes share the day's allowance", async () => {
  const env = { MAIL_PER_DAY: '5' };
  const { box, server, start, queue } = await setUp({ storage: await scratchStorage(), env });
  const servers = [server, await start()];
  await queue(
    several(12, 'Code').map((code) => ({ ...code, dueAt: server.now() + 1 })),
    'code',
  );
  await Promise.all(servers.map((each) => each.moveClock(1).then(() => each.services.outbox.sendDue())));
  expect(box.mails).toHaveLength(5);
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
    'announcement',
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
