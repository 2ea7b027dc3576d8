import { bookingApi, spaceApi, type Space } from '@estate/contract';
import type { Cast } from './residents';
import type { Actor, Stage } from './stage';

export async function sampleReservations(
  stage: Stage,
  { marta, anna, jiri, ola, soren, tomas }: Cast,
): Promise<void> {
  const book = (who: Actor, { id }: Space, day: number, from: string, to: string): Promise<unknown> =>
    who.call(bookingApi.create, { spaceId: id, start: stage.time(day, from), end: stage.time(day, to) });

  stage.rewind({ days: 30 });
  const gym = await marta.call(spaceApi.create, {
    name: 'Gym',
    kind: 'gym',
    slotMinutes: 60,
    openFrom: '06:00',
    openTo: '22:00',
    maxHoursPerWeek: 5,
  });
  const room = await marta.call(spaceApi.create, {
    name: 'Meeting room',
    kind: 'meeting_room',
    slotMinutes: 30,
    openFrom: '08:00',
    openTo: '21:00',
    maxHoursPerWeek: 4,
  });
  const playground = await marta.call(spaceApi.create, {
    name: 'Playground pavilion',
    kind: 'playground',
    slotMinutes: 120,
    openFrom: '10:00',
    openTo: '18:00',
    maxHoursPerWeek: 4,
  });

  stage.rewind({ days: 5 });
  await book(anna, gym, -2, '07:00', '08:00');
  await book(jiri, room, -1, '10:00', '11:30');
  await book(soren, gym, 0, '20:00', '21:00');
  await book(anna, gym, 1, '07:00', '08:00');
  await book(tomas, gym, 1, '18:00', '20:00');
  await book(marta, room, 1, '18:00', '19:30');
  await book(jiri, gym, 2, '18:00', '19:00');
  await book(ola, playground, 3, '14:00', '18:00');
}
