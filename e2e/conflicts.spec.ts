// What "Keep my changes" makes of two edits. edit-forms.spec.ts checks what a conflict shows of each field.
import { dateIn } from '../server/test/support/residents';
import { button, expect, field, tap, test, text } from './support/app';
import { expectTheirs } from './support/conflicts';
import { photo, sell, upload } from './support/market';

const uploads = (person, count) => Promise.all(Array.from({ length: count }, () => upload(person)));
const urlsOf = ({ photos }) => photos.map(({ url }) => url);

async function addPhoto(page, opener = /Add photos/) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, opener)]);
  const uploaded = page.waitForResponse('**/api/v1/uploads');
  await chooser.setFiles({ name: 'mine.jpg', mimeType: 'image/jpeg', buffer: photo });
  return (await uploaded).json();
}

test('two edits that each remove another photo remove both', async ({ estate: { admin, add }, open }) => {
  const ola = await add('Ola');
  const [a, b, c] = await uploads(ola, 3);
  const { id } = await ola.post('/posts', { text: 'The yard', photoUrls: [a, b, c] });
  const page = await open(admin, `/post/edit?id=${id}`);
  await tap(page, 'Remove photo 1');
  const added = await upload(ola);
  await ola.patch(`/posts/${id}`, { photoUrls: [a, c, added] });

  await tap(page, 'Save');
  await expectTheirs(page, 'Photos', 3);
  await tap(page, 'Keep my changes');
  await expect(button(page, /^Remove photo/)).toHaveCount(2);
  await tap(page, 'Save');
  await expect.poll(async () => urlsOf(await ola.get(`/posts/${id}`))).toEqual([c, added]);
});

for (const { kind, most, create } of [
  { kind: 'post', most: 6, create: (person, photoUrls) => person.post('/posts', { text: 'Hi', photoUrls }) },
  { kind: 'listing', most: 8, create: (person, photoUrls) => sell(person, { photoUrls }) },
])
  test(`when two edits of a ${kind} add more photos than fit, none is dropped unasked`, async ({
    estate: { admin },
    open,
  }) => {
    const [theirs, ...stored] = await uploads(admin, most);
    const { id } = await create(admin, stored);
    const page = await open(admin, `/${kind}/edit?id=${id}`);
    const mine = await addPhoto(page);
    await admin.patch(`/${kind}s/${id}`, { photoUrls: [...stored, theirs] });

    await tap(page, 'Save');
    await tap(page, 'Keep my changes');
    await expect(button(page, /^Remove photo/)).toHaveCount(most + 1);
    await expect(text(page, `Choose at most ${most}`)).toBeVisible();
    await tap(page, 'Remove photo 1');
    await expect(text(page, `Choose at most ${most}`)).toBeHidden();
    await tap(page, 'Save');
    await expect
      .poll(async () => urlsOf(await admin.get(`/${kind}s/${id}`)))
      .toEqual([...stored.slice(1), theirs, mine.url]);
  });

test('a photo whose save lost its reply is not added twice', async ({ estate: { admin }, open }) => {
  const { id } = await admin.post('/posts', { text: 'Stored' });
  const page = await open(admin, `/post/edit?id=${id}`);
  const mine = await addPhoto(page);
  await field(page, 'Post text').fill('Mine');
  await page.route(`**/api/v1/posts/${id}`, async (route) => {
    if (route.request().method() !== 'PATCH' || route.request().postDataJSON().version > 1)
      return route.fallback();
    await route.fetch();
    await admin.patch(`/posts/${id}`, { text: 'Theirs' });
    await route.abort();
  });

  await tap(page, 'Save');
  await expect(text(page, 'Changed: Post text, Photos')).toBeVisible();
  await tap(page, 'Keep my changes');
  await expect(button(page, /^Remove photo/)).toHaveCount(1);
  await tap(page, 'Save');
  await expect
    .poll(() => admin.get(`/posts/${id}`))
    .toMatchObject({ text: 'Mine', photos: [{ url: mine.url }] });
});

test("a profile's new photo replaces the other one, once that was shown", async ({
  estate: { admin },
  open,
}) => {
  const page = await open(admin, '/account/edit');
  const mine = await addPhoto(page, /^Choose/);
  await admin.patch('/me', { photoUrl: await upload(admin) });
  await tap(page, 'Save');
  await expectTheirs(page, 'Photos', 1);
  await tap(page, 'Keep my changes');
  await tap(page, 'Save');
  await expect.poll(async () => (await admin.get('/me')).user.photoUrl).toBe(mine.listUrl);
});

test("a co-owner's phone number is shown before it is replaced", async ({ estate: { admin, add }, open }) => {
  const [ola, jan] = [await add('Ola'), await add('Jan')];
  const times = { from: `${dateIn(2)}T08:00`, to: `${dateIn(2)}T12:00` };
  const offer = await admin.post('/parking/offers', { spotLabel: 'B-12', ...times, instant: true });
  await admin.put(`/parking/spots/${offer.spot.id}/owners/${ola.id}`);
  const { loanId } = await jan.post('/parking/requests', { offerId: offer.id });
  const page = await open(admin, `/parking/loan/${loanId}`);
  await field(page, 'Your phone number (optional)').fill('+48 601 111 111');
  await ola.patch(`/parking/loans/${loanId}`, { phone: '+48 602 222 222' });

  await tap(page, 'Save');
  await expectTheirs(page, 'Phone number Ola · +48 602 222 222');
  await tap(page, 'Keep my changes');
  await tap(page, 'Save');
  await expect
    .poll(async () => (await jan.get(`/parking/loans/${loanId}`)).ownerPhone)
    .toBe('+48 601 111 111');
});
