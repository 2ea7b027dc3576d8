// Where one person's parking meets another's, or their own.
import { dateIn } from '../server/test/support/residents';
import { agree, button, cards, expect, field, stored, tap, test, text } from './support/app';

const on = (from, to) => ({ from: `${dateIn(3)}T${from}`, to: `${dateIn(3)}T${to}` });
const offerSpot = (owner, spotLabel, terms = {}) =>
  owner.post('/parking/offers', { spotLabel, shared: true, ...on('08:00', '20:00'), ...terms });
const ask = (person, offer, window) => person.post('/parking/requests', { offerId: offer.id, ...window });
const accept = (owner, { offerId, id }) => owner.post(`/parking/offers/${offerId}/accept`, { requestId: id });
const TWO_SPOTS = /^You have another spot for some of this time/;

test('a car that two owners have lent to is shown both loans, and gives one back', async ({
  open,
  estate,
}) => {
  const [anna, ola, jan] = [await estate.add('Anna'), await estate.add('Ola'), await estate.add('Jan')];
  const shorter = await ask(jan, await offerSpot(anna, 'B-12'), on('10:00', '14:00'));
  const longer = await ask(jan, await offerSpot(ola, 'C-1'), on('10:00', '18:00'));
  await accept(anna, shorter);
  const page = await open(jan, `/parking/loan/${(await accept(ola, longer)).id}`);
  await expect(text(page, TWO_SPOTS)).toBeVisible();
  await tap(page, /Borrowed from Anna/);
  await expect(text(page, 'Spot B-12')).toBeVisible();
  await tap(page, 'Cancel loan');
  await agree(page, 'Cancel loan');
  await expect(text(page, 'Cancelled')).toBeVisible();
  await tap(page, 'Back');
  await expect(text(page, 'Spot C-1')).toBeVisible();
  await expect(text(page, TWO_SPOTS)).toBeHidden();
});

test("a co-owner's phone number shows under her name, to the borrower and to the other owner", async ({
  open,
  estate,
}) => {
  const [anna, ola, jan] = [await estate.add('Anna'), await estate.add('Ola'), await estate.add('Jan')];
  const offer = await offerSpot(anna, 'B-12');
  await anna.put(`/parking/spots/${offer.spot.id}/owners/${ola.id}`);
  const { id } = await accept(anna, await ask(jan, offer, on('10:00', '14:00')));
  await ola.patch(`/parking/loans/${id}`, { phone: '601 234 567' });
  for (const person of [jan, anna]) {
    const page = await open(person, `/parking/loan/${id}`);
    await expect(button(page, /601 234 567.*Ola/)).toBeVisible();
    await expect(field(page, 'Your phone number (optional)')).toHaveValue('');
  }
});

test('a cancelled loan offers the same label in another garage, and an old draft does not undo "another car"', async ({
  open,
  estate,
}) => {
  const [anna, ola, jan] = [await estate.add('Anna'), await estate.add('Ola'), await estate.add('Jan')];
  const north = await offerSpot(anna, '12', { spot: { garage: 'North' } });
  await offerSpot(ola, '12', { spot: { garage: 'South' } });
  const { id } = await accept(anna, await ask(jan, north, { ...on('10:00', '14:00'), anotherCar: true }));
  await anna.post(`/parking/loans/${id}/cancel`);

  const page = await open(jan, '/parking/new-request');
  await field(page, 'Note (optional)').fill('A van');
  await expect.poll(() => stored(page)).toContain('A van');
  await page.goto(`/parking/loan/${id}`);
  await expect(cards(page, 'offer')).toContainText([/South/]);
  await tap(page, 'Ask all neighbours');
  await expect(page.getByRole('switch', { name: /^This is for another car/ })).toBeChecked();
});
