import { fireEvent, screen } from 'expo-router/testing-library';
import { signIn } from '../../../server/test/support/residents';
import { openAs, SERVER } from '../support/app';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-PL', regionCode: 'PL', currencyCode: 'PLN' }],
  getCalendars: () => [{ timeZone: 'Europe/Berlin' }],
}));

test("a new estate starts with the phone's own currency, and its zone is chosen from a list", async () => {
  await openAs(await signIn(SERVER, 'Marta Lis'), '/join/create');
  fireEvent.press(await screen.findByRole('button', { name: 'Time zone: Germany · Berlin' }));
  fireEvent.changeText(await screen.findByLabelText('Search by country or city'), 'warsaw');
  fireEvent.press(await screen.findByText('Poland · Warsaw'));
  await screen.findByRole('button', { name: 'Time zone: Poland · Warsaw' });
  expect(screen.getByLabelText('Currency')).toHaveDisplayValue('PLN');
});
