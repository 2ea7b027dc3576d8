// What a newcomer or a founder types, and what their device suggests.
import { membershipApi } from '@estate/contract';
import { describe, expect, test } from 'vitest';
import { readSettings } from '../src/platform/settings';
import { box, serveWithMail } from './support/mailed-codes';
import { client, ESTATE, inArabicDigits } from './support/residents';
import { startServer } from './support/server';

const server = await startServer();

test('a pasted address gets the code, which works in Arabic digits', async () => {
  const { caller, codeAt, redeem, signIn } = await serveWithMail();
  const sean = await signIn("o'neill@example.org");
  await caller().post('/auth/email', { email: 'Sean <o’neill@example.org>' });
  const { body } = await redeem('mailto:o’neill@example.org.', inArabicDigits(await codeAt(sean.email)));
  expect(body.user.id).toBe(sean.id);
});

test("MAIL_FROM is read like any other address, and keeps its sender's name", () => {
  const read = (MAIL_FROM) => readSettings('real', { ...box.env, MAIL_FROM }).mail.from;
  expect(read('mailto:app@estate.example.')).toBe('app@estate.example');
  expect(read('St. Anne’s <o’neill@estate.example>')).toBe("St. Anne’s <o'neill@estate.example>");
});

test('a join code and a unit mean the same in Arabic digits', async () => {
  const { admin, joinCode, buildings } = await server.foundEstate();
  const code = inArabicDigits(joinCode);
  expect(await client(server.url).get(`/invitations/${encodeURI(code)}`)).toEqual({
    estateName: ESTATE.name,
  });
  for (const [displayName, unit] of [
    ['Noor', '٤٧'],
    ['Ola', '47'],
  ])
    await (
      await server.signIn(displayName)
    ).post('/join', { code, buildingId: buildings[0].id, displayName, unit });
  expect((await admin.get(`/admin/memberships?search=${encodeURI('٤٧')}`)).items).toMatchObject([
    { unit: '٤٧', sameUnit: ['Ola'] },
    { unit: '47', sameUnit: ['Noor'] },
  ]);
});

describe('the options for a new estate', async () => {
  const founder = await server.signIn('Marta');
  const options = (device) => founder.get(`/estate-options?${new URLSearchParams(device)}`);

  test.each([
    ['Europe/Warsaw', 'pl-PL', 'Europe/Warsaw', 'PLN'],
    ['Europe/Warsaw', 'en-US', 'Europe/Warsaw', 'PLN'],
    ['Europe/Kiev', 'uk', 'Europe/Kyiv', 'UAH'],
    ['UTC', 'pl', 'UTC', 'PLN'],
    ['', 'en-US@posix', '', 'EUR'],
  ])('suit a device in %j that speaks %s', async (deviceZone, locale, timeZone, currency) => {
    expect((await options({ timeZone: deviceZone, locale })).suggested).toEqual({ timeZone, currency });
  });

  test("name each country in the reader's language", async () => {
    expect((await options({ language: 'pl' })).zones).toContainEqual(
      expect.objectContaining({
        timeZone: 'Europe/Warsaw',
        country: 'Polska',
        cities: expect.arrayContaining(['Warsaw']),
      }),
    );
  });

  test('hold only zones that the server can use', async () => {
    const { zones } = await options({});
    expect(zones.length).toBeGreaterThan(300);
    const { shape } = membershipApi.createEstate.input;
    expect(zones.filter(({ timeZone }) => !shape.timeZone.safeParse(timeZone).success)).toEqual([]);
  });
});
