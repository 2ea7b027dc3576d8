import { refusal, START } from './server';

/** Hours of one day of June 2027, on the estate's wall clock. The tests' clock starts on Monday the 7th. */
export function hours(from, to, day = 12) {
  const time = (hour) =>
    `2027-06-${String(day).padStart(2, '0')}T${String(Math.floor(hour)).padStart(2, '0')}:${String(Math.round((hour % 1) * 60)).padStart(2, '0')}`;
  return { from: time(from), to: time(to) };
}

export const WEEKDAYS = {
  from: '2027-06-07T00:00',
  to: '2027-07-10T00:00',
  weekly: { days: [1, 2, 3, 4, 5], start: '08:00', end: '17:00' },
};

export const offerSpot = (owner, terms = {}) =>
  owner.post('/parking/offers', { spotLabel: `${owner.name}-1`, ...hours(8, 20), ...terms });

export const ask = (person, offer, window = hours(14, 20)) =>
  person.post('/parking/requests', { offerId: offer?.id, ...window });

export const tryAccept = (owner, offer, request) =>
  owner.try.post(`/parking/offers/${offer.id}/accept`, { requestId: request.id });

export async function lend(owner, offer, borrower, window = hours(14, 20)) {
  return owner.post(`/parking/offers/${offer.id}/accept`, {
    requestId: (await ask(borrower, offer, window)).id,
  });
}

/** Windows as `14:00-20:00`. */
export const clocks = (windows) => windows.map(({ from, to }) => `${from.slice(11, 16)}-${to.slice(11, 16)}`);

export const taken = refusal(409, 'already_taken', { message: 'Already taken' });

export const offerNow = (person, offer) => person.get(`/parking/offers/${offer.id}`);

export const requestNow = (person, id) => person.get(`/parking/requests/${id}`);

/** A time of day on the date that `hours` means by default. */
export const saturdayAt = (clock) => `2027-06-12T${clock}+02:00`;

/** Anna, Jan and Ola in a new estate, on the tests' first morning. */
export async function neighbours(server) {
  await server.moveClock(START);
  const estate = await server.foundEstate();
  return {
    estate,
    anna: await estate.add('Anna'),
    jan: await estate.add('Jan'),
    ola: await estate.add('Ola'),
  };
}

export const loansOf = async (person, status = 'confirmed') =>
  (await person.get('/parking/loans', { limit: 100 })).items.filter((loan) => loan.status === status);
