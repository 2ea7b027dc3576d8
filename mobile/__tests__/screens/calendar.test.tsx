import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { formatIcs } from '@/lib/calendar/ics';
import { endSession } from '@/lib/session/lifecycle';
import { foundEstate } from '../../../server/test/support/residents';
import { openAs, SERVER } from '../support/app';

test('a booking goes to the calendar as a file with an alarm', async () => {
  const { admin } = await foundEstate(SERVER, { timeZone: 'Asia/Tokyo' });
  const hours = { openFrom: '16:00', openTo: '22:00', slotMinutes: 60, maxHoursPerWeek: 2 };
  const gym = await admin.post('/admin/spaces', { name: 'Gym', kind: 'gym', ...hours });
  const day = new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10);
  const booking = await admin.post('/bookings', { spaceId: gym.id, start: `${day}T18:00` });
  await openAs(admin, '/reservations/mine');
  fireEvent.press(await screen.findByRole('button', { name: 'Add to calendar' }));

  const file = new File(Paths.cache, 'event.ics');
  await waitFor(() =>
    Platform.OS === 'ios'
      ? expect(shareAsync).toHaveBeenCalledWith(file.uri, { UTI: 'com.apple.ical.ics' })
      : expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
          data: file.contentUri,
          type: 'text/calendar',
          flags: 1,
        }),
  );
  expect((await file.text()).split('\r\n')).toEqual(
    expect.arrayContaining([
      `UID:${booking.id}`,
      `DTSTART:${day.replaceAll('-', '')}T090000Z`,
      `DTEND:${day.replaceAll('-', '')}T100000Z`,
      'SUMMARY:Gym',
      'LOCATION:Test Court',
      `URL:${SERVER}/reservations/mine`,
      'TRIGGER:-PT30M',
    ]),
  );
  await act(endSession);
  expect(file.exists).toBe(false);
});

test("a resident's words stay text, on lines of at most 75 bytes", () => {
  const window = { from: '2027-03-28T01:00:00+01:00', to: '2027-03-28T04:00:00+02:00' };
  const title = `${'Žluť 🚗'.repeat(30)}; a, b\\\rEND:VEVENT\r\nEND:VEVENT`;
  const ics = formatIcs({ id: 'a', title, window, place: 'x'.repeat(200), url: 'https://estate.example/' });
  expect(Math.max(...ics.split('\r\n').map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  expect(ics.replaceAll('\r\n ', '').split(/\r\n?|\n/)).toEqual(
    expect.arrayContaining([
      `SUMMARY:${'Žluť 🚗'.repeat(30)}\\; a\\, b\\\\\\nEND:VEVENT\\nEND:VEVENT`,
      'DTSTART:20270328T000000Z',
      'DTEND:20270328T020000Z',
    ]),
  );
});
