import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { foundEstate } from '../../../server/test/support/residents';
import { openAs, SERVER } from '../support/app';

test('a phone hands links, e-mail addresses and numbers to the system', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { admin } = await foundEstate(SERVER);
  await admin.post('/posts', { text: 'example.com, board@example.org, +48 601 234 567. Gate code 4829137' });
  await openAs(admin);
  for (const name of ['example.com', 'board@example.org', /^\+48\s601\s234\s567$/])
    fireEvent.press(await screen.findByText(name));
  expect(openURL.mock.calls.flat()).toEqual([
    'https://example.com',
    'mailto:board@example.org',
    'tel:+48601234567',
  ]);
  expect(screen.queryByText(/^4829137$/)).toBeNull();
});
