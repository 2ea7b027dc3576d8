import { DAY } from '@estate/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  ask,
  clocks,
  hours,
  lend,
  loansOf,
  neighbours,
  offerNow,
  offerSpot,
  saturdayAt,
  WEEKDAYS,
} from './support/parking';
import { inboxKinds, refusal, startServer } from './support/server';

const server = await startServer();
let estate, anna, jan, ola;
beforeEach(async () => void ({ estate, anna, jan, ola } = await neighbours(server)));

const edit = (offer, changes) => anna.try.patch(`/parking/offers/${offer.id}`, changes);

describe('changing an offer', () => {
  test('names the loans that it touches, and is asked again when they change', async () => {
    const offer = await offerSpot(anna, { ...WEEKDAYS, instant: true });
    await ask(jan, offer, hours(8, 12, 8));
    const change = { weekly: { ...WEEKDAYS.weekly, start: '10:00' } };
    const question = await edit(offer, { ...change, agreement: 'ask' });
    expect(question.body).toMatchObject({
      code: 'not_agreed',
      consequences: [{ effect: 'loan_shortened', person: { id: jan.id } }],
    });
    expect(clocks(await loansOf(jan))).toEqual(['08:00-12:00']);

    await ask(ola, offer, hours(8, 10, 9));
    const again = await edit(offer, { ...change, agreement: question.body.agreement });
    expect(again.body.consequences.map(({ effect }) => effect)).toEqual(['loan_shortened', 'loan_cancelled']);
    await edit(offer, { ...change, agreement: again.body.agreement });
    expect([clocks(await loansOf(jan)), await loansOf(ola)]).toEqual([['10:00-12:00'], []]);
    expect(await edit(offer, { instant: false, version: offer.version })).toEqual(
      refusal(409, 'edit_conflict'),
    );
  });

  test('removing its spot names the loans first, and to an admin only their times', async () => {
    const offer = await offerSpot(anna);
    await lend(anna, offer, jan);
    const ask = async (person) =>
      (await person.try.delete(`/parking/spots/${offer.spot.id}?agreement=ask`)).body.consequences;
    expect([await ask(anna), await ask(estate.admin)]).toMatchObject([
      [{ effect: 'loan_cancelled', person: { id: jan.id } }],
      [{ person: null }],
    ]);
    expect(await loansOf(jan)).toHaveLength(1);
  });

  test('can end it now, with a running loan staying', async () => {
    const [running, unstarted] = [
      await offerSpot(anna, { shared: true }),
      await offerSpot(anna, hours(8, 20, 13)),
    ];
    await lend(anna, running, jan, hours(8, 12));
    await server.moveClock(saturdayAt('09:00'));
    const end = ({ id }, input) => anna.post(`/parking/offers/${id}/shorten`, input);
    expect([await end(running, { to: '2027-06-12T08:59' }), await end(unstarted)]).toMatchObject([
      { status: 'expired' },
      { status: 'withdrawn' },
    ]);
    expect(clocks(await loansOf(jan))).toEqual(['08:00-12:00']);
  });

  test('continues a weekly offer as one row, which keeps its skipped days', async () => {
    const offer = await offerSpot(anna, WEEKDAYS);
    await anna.put(`/parking/offers/${offer.id}/days/2027-07-05`);
    await server.moveClock('2027-07-01T09:00+02:00');
    expect((await edit(offer, { to: '2027-09-25T00:00' })).status).toBe(200);
    const days = (await anna.get(`/parking/offers/${offer.id}/days`)).items;
    expect([days.at(-1).date, days.filter(({ skipped }) => skipped).map(({ date }) => date)]).toEqual([
      '2027-09-24',
      ['2027-07-05'],
    ]);
    expect((await jan.get('/parking/offers')).items).toHaveLength(1);
  });

  test('one that renews itself stays within 90 days, until it is stopped', async () => {
    const offer = await offerSpot(anna, { ...WEEKDAYS, renews: true });
    for (let month = 0; month < 5; month++) {
      await server.moveClock(30 * DAY);
      const { from, to, status } = await offerNow(anna, offer);
      expect([
        status,
        Date.parse(to) - Date.parse(from) <= 90 * DAY,
        Date.parse(to) - server.now() > 55 * DAY,
      ]).toEqual(['open', true, true]);
    }
    const { body } = await edit(offer, { renews: false });
    await server.moveClock(40 * DAY);
    expect([(await offerNow(anna, offer)).to, await inboxKinds(anna)]).toEqual([body.to, []]);
  });
});
