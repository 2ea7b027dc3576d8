import { ar } from '@estate/contract/src/wording/ar';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { File, Paths } from 'expo-file-system';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { dateIn, foundEstate } from '../../../server/test/support/residents';
import { openAs, SERVER } from '../support/app';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'ar-EG' }],
  getCalendars: () => [{ uses24hourClock: false, firstWeekday: 7 }],
}));

/** As it reads, without the marks that steer its direction. */
const plainly = (words) => words.replace(/\p{Cf}/gu, '').replace(/\u00a0/g, ' ');

test("an Arabic phone shows a loan on its 12-hour clock, and words the calendar's entry", async () => {
  const estate = await foundEstate(SERVER);
  const anna = await estate.add('Anna');
  const window = { from: `${dateIn(9)}T12:00`, to: `${dateIn(9)}T20:30` };
  const offer = await estate.admin.post('/parking/offers', { spotLabel: 'B-12', ...window });
  const { id: requestId } = await anna.post('/parking/requests', { offerId: offer.id, ...window });
  const loan = await estate.admin.post(`/parking/offers/${offer.id}/accept`, { requestId });

  await openAs(anna, `/parking/loan/${loan.id}`);
  await screen.findByText(/، 12:00–8:30 م$/, { normalizer: plainly });
  fireEvent.press(screen.getByRole('button', { name: ar.common.addToCalendar }));
  const file = new File(Paths.cache, 'event.ics');
  await waitFor(async () => expect(plainly(await file.text())).toContain('SUMMARY:الموقف B-12\r\n'));
  await waitFor(async () =>
    expect((await anna.get('/me')).user).toMatchObject({ language: 'ar', clock: '12h' }),
  );
});

test('an evening picked on a 12-hour clock is sent as that evening', async () => {
  const { admin } = await foundEstate(SERVER);
  await openAs(admin, '/admin/space');
  fireEvent.changeText(await screen.findByLabelText(ar.reservations.admin.name), 'Gym');
  const evening = new Date('2024-01-01T21:00Z');
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText(ar.reservations.admin.closes), 'valueChange', {}, evening);
  } else {
    fireEvent.press(screen.getByText('10:00 م', { normalizer: plainly }));
    const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
    expect(dialog.is24Hour).toBe(false);
    await act(async () => dialog.onValueChange({}, evening));
  }
  fireEvent.press(screen.getByRole('button', { name: ar.common.save }));
  await waitFor(async () => expect((await admin.get('/spaces')).items).toMatchObject([{ openTo: '21:00' }]));
});
