import { smtpError, startMailServer } from '../server/test/support/mail-server';
import { client, ESTATE } from '../server/test/support/residents';
import { button, expect, field, serve, tap, test, text } from './support/app';

/** A real estate whose founder has taken the one code a day that strangers get. */
async function onBusyDay(work) {
  const box = await startMailServer();
  const server = await serve([], { ...box.env, RATE_LIMITS: 'on', MAIL_PER_DAY: '10' });
  async function codeAt(email) {
    await expect.poll(() => box.to(email).length).toBeGreaterThan(0);
    return /^\d+/.exec(box.to(email).at(-1).subject)[0];
  }
  try {
    const [anyone, email] = [client(server.url), 'marta@example.org'];
    await anyone.post('/auth/email', { email });
    const { token } = await anyone.post('/auth/email/session', { email, code: await codeAt(email) });
    const setupCode = /setup code (\S+)/.exec(server.output())[1];
    const { joinCode } = await client(server.url, token).post('/estates', { ...ESTATE, setupCode });
    await work({ box, url: server.url, anyone, joinCode, codeAt });
  } finally {
    await server.close();
    await box.close();
  }
}

async function askForCode(page, email) {
  await field(page, 'E-mail address').fill(email);
  await tap(page, 'Send me a code');
}

async function typeCode(page, code) {
  await field(page, 'Code').fill(code);
  await tap(page, 'Sign in with the code');
}

test('a newcomer who came by the poster gets a code, although strangers get no more', ({ open }) =>
  onBusyDay(async ({ url, joinCode, codeAt }) => {
    const page = await open(undefined, `${url}/invite/${joinCode}`);
    await askForCode(page, 'jan@example.org');
    await typeCode(page, await codeAt('jan@example.org'));
    await expect(button(page, 'Ask to join')).toBeVisible();
  }));

test('a newcomer who gets no mail types the join code, and is not asked for it again', ({ open }) =>
  onBusyDay(async ({ box, url, joinCode, codeAt }) => {
    const page = await open(undefined, url);
    await askForCode(page, 'jan@example.org');
    await tap(page, 'No mail?');
    await field(page, 'Join code').fill('AAAA-AAAA');
    await tap(page, 'Send with the join code');
    await expect(text(page, 'Code not recognised')).toBeVisible();
    expect(box.to('jan@example.org')).toEqual([]);

    await field(page, 'Join code').fill(joinCode.toLowerCase());
    await tap(page, 'Send with the join code');
    await expect(text(page, /^You have brought the join code/)).toBeVisible();
    await typeCode(page, await codeAt('jan@example.org'));
    await expect(button(page, 'Ask to join')).toBeVisible();
  }));

test('a member for whom others have asked is told the wait, and signs in with the latest code', ({ open }) =>
  onBusyDay(async ({ box, url, anyone, codeAt }) => {
    const email = 'marta@example.org';
    for (let asked = 0; asked < 5; asked++) await anyone.post('/auth/email', { email });
    const page = await open(undefined, url);
    await askForCode(page, email);
    await expect(text(page, /Use the latest, or ask again in \d+ min$/)).toBeVisible();
    await expect.poll(() => box.to(email).length).toBe(2);
    await typeCode(page, await codeAt(email));
    await expect(button(page, 'New post')).toBeVisible();
  }));

test('while mail is failing, the screen says so', ({ open }) =>
  onBusyDay(async ({ box, url, anyone }) => {
    box.answer = () => Promise.reject(smtpError(451));
    await expect
      .poll(async () => (await anyone.try.post('/auth/email', { email: 'marta@example.org' })).status)
      .toBe(409);
    const page = await open(undefined, url);
    await askForCode(page, 'jan@example.org');
    await expect(text(page, /^The estate cannot send mail just now/)).toBeVisible();
    await expect(field(page, 'Code')).toBeHidden();
  }));
