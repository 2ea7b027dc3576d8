import { chatApi, loanApi, offerApi, parkingRequestApi, spotApi } from '@estate/contract';
import { weekdayOf } from '../platform/zone';
import type { Cast } from './residents';
import type { Stage } from './stage';

export async function sampleParking(
  stage: Stage,
  { anna, jiri, ola, soren, lucja, tomas, priya, felix }: Cast,
): Promise<void> {
  const between = (day: number, from: string, to: string, lastDay = day): { from: string; to: string } => ({
    from: stage.time(day, from),
    to: stage.time(lastDay, to),
  });

  stage.rewind({ days: 8 });
  const past = await anna.call(offerApi.create, {
    spotLabel: 'B-12',
    spot: {
      location: 'Garage, level −1',
      covered: true,
      heightLimitCm: 210,
      access: 'code',
      directions: 'Enter from Linden Street. Keep left after the ramp; it is the third bay, beside the lift.',
    },
    ...between(-3, '09:00', '20:00'),
  });
  const sister = await soren.call(parkingRequestApi.create, { offerId: past.id, note: 'For my sister' });
  const loan = await anna.call(offerApi.accept, { id: past.id, requestId: sister.id });
  const visit = await anna.call(offerApi.create, {
    spotLabel: 'B-12',
    ...between(-4, '10:00', '16:00'),
    instant: true,
  });
  await jiri.call(parkingRequestApi.create, { offerId: visit.id });
  stage.rewind({ days: 1 });
  await soren.call(loanApi.thank, { id: loan.id });

  const workdays = await anna.call(offerApi.create, {
    spotLabel: 'B-12',
    ...between(-1, '00:00', '00:00', 60),
    weekly: { days: [1, 2, 3, 4, 5], start: '08:00', end: '17:00' },
    renews: true,
  });
  await anna.call(spotApi.addOwner, { id: workdays.spot.id, userId: tomas.id });
  await anna.call(spotApi.trust, { id: workdays.spot.id, userId: jiri.id });
  // She needs the spot on one Tuesday, so a standing loan has a week that is not free.
  const { items: days } = await anna.call(offerApi.days, { id: workdays.id });
  const [, , needed] = days.filter(({ date }) => weekdayOf(date) === 2);
  await anna.call(offerApi.skipDay, { id: workdays.id, date: needed?.date ?? '' });
  const carer = await jiri.call(parkingRequestApi.create, {
    offerId: workdays.id,
    ...between(2, '00:00', '00:00', 44),
    weekly: { days: [2], start: '09:00', end: '12:00' },
    note: "My father's carer",
  });
  await jiri.call(loanApi.edit, { id: carer.loanId ?? '', plate: 'WX 4821K' });
  await anna.call(loanApi.edit, { id: carer.loanId ?? '', phone: '+44 7700 900123' });
  await soren.call(spotApi.register, { label: '12', garage: 'North garage', access: 'remote' });
  const holiday = await tomas.call(offerApi.create, {
    spotLabel: 'C-4',
    spot: {
      location: 'Courtyard, by Cedar House',
      charger: true,
      access: 'open',
      directions: 'The bay with the green charger, right of the gate.',
    },
    ...between(-1, '12:00', '18:00', 9),
    shared: true,
    instant: true,
  });
  await lucja.call(offerApi.create, {
    spotLabel: 'A-7',
    spot: { location: 'Garage, level −2', covered: true, accessible: true, access: 'remote' },
    ...between(2, '08:00', '20:00', 4),
    free: false,
    pricePerDayMinor: 400,
  });

  stage.rewind({ hours: 9 });
  await jiri.call(parkingRequestApi.create, {
    offerId: holiday.id,
    ...between(1, '14:00', '20:00'),
    note: 'The plumber is coming',
  });
  const evening = await felix.call(offerApi.create, {
    spotLabel: '12',
    spot: { garage: 'South garage', access: 'code' },
    ...between(1, '14:00', '22:00'),
    instant: true,
  });
  await jiri.call(parkingRequestApi.create, {
    offerId: evening.id,
    anotherCar: true,
    note: 'And so is the electrician',
  });
  const van = await priya.call(parkingRequestApi.create, {
    ...between(11, '10:00', '18:00'),
    note: 'A van with the last of my boxes',
  });
  await lucja.call(parkingRequestApi.propose, { id: van.id, spotLabel: 'A-7', pricePerDayMinor: 400 });

  stage.rewind({ hours: 2 });
  const { freeWindows } = await ola.call(offerApi.get, { id: workdays.id });
  await ola.call(parkingRequestApi.create, {
    offerId: workdays.id,
    ...freeWindows.find(
      ({ from, to }) => from > stage.time(2, '00:00') && from.includes('T08') && to.includes('T17'),
    ),
    note: 'My mother is minding the children',
  });
  const chat = await ola.call(chatApi.open, { memberIds: [anna.id], parkingOfferId: workdays.id });
  await ola.call(chatApi.send, { id: chat.id, body: 'Hi Anna! Would an estate car fit in your spot?' });
}
