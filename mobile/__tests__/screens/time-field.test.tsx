import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { dateIn, foundEstate } from '../../../server/test/support/residents';
import { openAs, SERVER } from '../support/app';

const pickers = {
  ios(label, time) {
    const picker = screen.getByLabelText(label);
    expect(picker.props).toMatchObject({ mode: 'datetime', timeZoneName: 'UTC' });
    fireEvent(picker, 'valueChange', {}, new Date(`${time}Z`));
  },

  android(label, time) {
    fireEvent.press(screen.getByRole('button', { name: new RegExp(`^${label}:`) }));
    for (const [mode, answer] of [
      ['date', `${time.slice(0, 10)}T08:00`],
      ['time', time],
    ]) {
      const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
      expect(dialog).toMatchObject({ mode, timeZoneName: 'UTC' });
      act(() => dialog.onValueChange({}, new Date(`${answer}Z`)));
    }
  },
};

test("times picked on the phone are the estate's wall clock", async () => {
  const { admin } = await foundEstate(SERVER, { timeZone: 'Asia/Tokyo' });
  await openAs(admin, '/parking/new-offer');
  fireEvent.changeText(await screen.findByLabelText('Spot label'), 'B-12');
  pickers[Platform.OS]('From', `${dateIn(9)}T14:00`);
  pickers[Platform.OS]('Until', `${dateIn(9)}T20:30`);
  fireEvent.press(screen.getByRole('button', { name: 'Publish offer' }));
  await waitFor(async () =>
    expect((await admin.get('/parking/offers')).items).toMatchObject([
      { from: `${dateIn(9)}T14:00:00+09:00`, to: `${dateIn(9)}T20:30:00+09:00` },
    ]),
  );
});
