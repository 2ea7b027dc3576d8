// Owners and borrowers who hear of their parking only by mail.
import { DAY, HOUR, MINUTE } from '@estate/contract';
import { expect, test } from 'vitest';
import { mailedEstate } from './support/mailed-estate';
import { ask, hours, lend, offerSpot, saturdayAt } from './support/parking';

test('a co-owner hears when the other lends their spot', async () => {
  const { after, add, anna, jiri } = await mailedEstate();
  const piotr = await add('Piotr');
  const spot = await anna.post('/parking/spots', { label: 'B-12' });
  await anna.put(`/parking/spots/${spot.id}/owners/${piotr.id}`);
  await after(MINUTE);
  const { id } = await ask(jiri, null, hours(10, 14, 9));
  await anna.post(`/parking/requests/${id}/lend`, { spotLabel: 'B-12' });
  await after(MINUTE);
  expect([piotr.subjects().slice(1), anna.subjects()]).toEqual([['Jiří booked B-12, Wed 10:00–14:00'], []]);
});

test('an owner hears of a spot that is occupied on a second day, but not of a second tap', async () => {
  const { after, anna, jiri } = await mailedEstate();
  const week = { from: '2027-06-12T08:00', to: '2027-06-19T08:00' };
  const { id } = await lend(anna, await offerSpot(anna, week), jiri, week);
  await after(saturdayAt('08:59'));
  for (const pause of [2 * MINUTE, DAY, MINUTE]) {
    await jiri.post(`/parking/loans/${id}/occupied`);
    await after(pause);
  }
  expect(anna.subjects()).toEqual(Array(2).fill(expect.stringMatching(/^Jiří found Anna-1 occupied/)));
});

test('a standing loan is still news in the morning, though its first week was skipped', async () => {
  const { after, anna, jiri } = await mailedEstate({ now: '2027-06-07T23:00:00+02:00' });
  const fridays = {
    from: '2027-06-08T00:00',
    to: '2027-07-08T00:00',
    weekly: { days: [5], start: '09:00', end: '12:00' },
  };
  const { loanId } = await ask(jiri, await offerSpot(anna, { ...fridays, instant: true }), fridays);
  await jiri.post(`/parking/loans/${loanId}/cancel`);
  await after(8 * HOUR);
  expect(anna.subjects().sort()).toEqual([
    'Jiří booked Anna-1 every week, from Fri 18 Jun 09:00–12:00',
    'Jiří cancelled the loan of Anna-1, Fri 09:00–12:00',
  ]);
});
