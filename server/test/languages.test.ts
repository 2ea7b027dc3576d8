import { HOUR, languages, moveRanges, translateStandIns } from '@estate/contract';
import { expect, test } from 'vitest';
import { translators } from '../src/platform/translation';
import { linksIn, mailedEstate } from './support/mailed-estate';
import { startMailServer } from './support/mail-server';
import { ask, hours, offerSpot } from './support/parking';
import { client, rich } from './support/residents';
import { afterThisFile, startServer } from './support/server';

test("an account keeps its language, which is no edit of the profile and leaves the API's English alone", async () => {
  const { anna } = await mailedEstate();
  const { user } = await anna.get('/me');
  expect(user.language).toBe('en');
  expect((await anna.patch('/me', { language: 'pl' })).user).toEqual({ ...user, language: 'pl' });
  const { status, body } = await anna.try.patch('/me', { language: 'xx' });
  expect([status, body.message]).toEqual([400, 'language: This value is not valid']);
});

test("each mail and its unsubscribe page is in its reader's language, on the estate's clock", async () => {
  const { after, locally, anna, jiri } = await mailedEstate();
  await anna.patch('/me', { language: 'pl' });
  await jiri.patch('/me', { language: 'ar' });
  const offer = await offerSpot(anna, { spotLabel: 'B-12', ...hours(8, 20, 9) });
  const request = await ask(jiri, offer, hours(10, 14, 9));
  await after(20_000);
  expect(anna.subjects()).toEqual(['Jiří prosi o miejsce B-12, śr. 10:00–14:00']);
  const page = await (await fetch(locally(linksIn(anna.mails()[0])[1]))).text();
  expect(page).toMatch(/<html lang="pl" dir="ltr">.*Wyłącz wszystkie e-maile/s);

  await anna.post(`/parking/offers/${offer.id}/accept`, { requestId: request.id });
  await after(20_000);
  const [{ subject, html }] = jiri.mails();
  expect(subject).toContain('\u2068B-12\u2069');
  expect(subject).toContain('\u206610:00–\u206014:00\u2069');
  expect(html).toContain('lang="ar" dir="rtl"');
});

test('a mail counts hours as its reader does', async () => {
  const { after, anna, jiri } = await mailedEstate();
  expect((await anna.patch('/me', { clock: '12h' })).user).toMatchObject({ language: 'en', clock: '12h' });
  await ask(jiri, await offerSpot(anna, { spotLabel: 'B-12', ...hours(8, 20, 9) }), hours(10, 14, 9));
  await after(20_000);
  expect(anna.subjects()).toEqual(['Jiří asks for B-12, Wed 10:00\u00a0AM–2:00\u00a0PM']);
});

const inGerman = (text, standIns) => translateStandIns(text, standIns, translators.de);

/** Ends the text with a mention of the board. */
const withBoard = ({ text, mentions }) => ({
  text: `${text} @Board`,
  mentions,
  groupMentions: [{ group: 'board', start: text.length + 1, end: text.length + 7 }],
});

test('a preview keeps its English, and marks the names that are not a resident’s own words', async () => {
  const { server, estate, after, add, anna, jiri } = await mailedEstate();
  await anna.patch('/me', { language: 'de' });
  const ola = await add('Ola');
  const post = await anna.post('/posts', { text: 'Who has a ladder?' });
  const pushes = await server.device(anna);
  const comment = await jiri.post(`/posts/${post.id}/comments`, withBoard(rich`Typed @Board, ${ola}, drill`));
  await anna.post('/reports', { kind: 'comment', itemId: comment.id });
  expect((await pushes()).map(({ preview, standIns }) => inGerman(preview, standIns))).toEqual([
    'Typed @Board, @Ola, drill @Beirat',
  ]);
  await ola.delete('/me');

  const [found] = (await anna.get('/posts', { q: 'drill' })).items;
  const [notice] = (await anna.get('/notifications')).items;
  const [reported] = (await estate.admin.get('/admin/reports')).items;
  const german = 'Typed @Board, @Ehemaliges Mitglied, drill @Beirat';
  for (const { text, line, preview, standIns } of [found.latestComment, found.match, notice, reported]) {
    expect(text ?? line ?? preview).toBe('Typed @Board, @Former resident, drill @Board');
    expect(inGerman(text ?? line ?? preview, standIns)).toBe(german);
  }
  const [{ start, end }] = moveRanges(found.match.ranges, found.match.standIns, translators.de);
  expect(german.slice(start, end)).toBe('drill');

  await after(HOUR);
  expect(anna.mails().map(({ text }) => text)).toEqual([expect.stringContaining(german)]);
});

test('a search line that cuts through such a name shows it whole', async () => {
  const { add, anna } = await mailedEstate();
  const ola = await add('Ola');
  await anna.post('/posts', rich`Many thanks to ${ola} for the loan of that great drill`);
  await ola.delete('/me');
  const [{ match }] = (await anna.get('/posts', { q: 'drill' })).items;
  expect(match.line).toBe('…resident for the loan of that great drill');
  expect(inGerman(match.line, match.standIns)).toBe('…@Ehemaliges Mitglied for the loan of that great drill');
});

test('a sign-in code comes in the language that was asked for, or else in English', async () => {
  const box = await startMailServer();
  afterThisFile(box.close);
  const server = await startServer({ mode: 'real', env: box.env });
  async function subjectIn(language) {
    const email = `${language.toLowerCase()}@example.org`;
    await client(server.url).post('/auth/email', { email, language });
    await server.services.outbox.sendDue();
    return box.to(email)[0].subject;
  }
  expect(await subjectIn('de-AT')).toMatch(/^\d{6} ist dein Anmeldecode$/);
  expect(await subjectIn('cs')).toMatch(/^\d{6} is your sign-in code$/);
  for (const language of languages) expect(await subjectIn(language)).toMatch(/\d{6}/);
});
