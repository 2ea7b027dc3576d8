// The app as it is built with no server's address, against two real servers.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import ExpoLinking from '../../../node_modules/expo-linking/build/ExpoLinking';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { openAuthSessionAsync } from 'expo-web-browser';
import { isSocketOpen } from '@/lib/api/socket';
import { vault } from '@/lib/device/vault';
import { switchServer } from '@/lib/session/lifecycle';
import { useSigningIn } from '@/lib/session/signing-in';
import { useSession } from '@/lib/stores/session.store';
import { runEstate } from '../../../server/test/support/command';
import { client, foundEstate } from '../../../server/test/support/residents';
import { launch, SERVER } from '../support/app';

jest.mock('@/lib/api/server-address', () => {
  const builtIn = process.env.EXPO_PUBLIC_SERVER_URL;
  process.env.EXPO_PUBLIC_SERVER_URL = '';
  const actual = jest.requireActual('@/lib/api/server-address');
  process.env.EXPO_PUBLIC_SERVER_URL = builtIn;
  return actual;
});
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-camera', () => {
  const ask = async () => ({ granted: true });
  return {
    useCameraPermissions: () => [null, ask],
    CameraView: (props) => require('react').createElement('Camera', { testID: 'camera', ...props }),
  };
});

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function typeServer(address) {
  fireEvent.changeText(await screen.findByLabelText('Web address'), address);
  fireEvent(screen.getByLabelText('Web address'), 'submitEditing');
}

const dataDir = mkdtempSync(path.join(tmpdir(), 'estate-jest-'));
const provider = process.env.PROVIDER_URL;
let command, realServer;

beforeAll(async () => {
  const env = { DATA_DIR: dataDir, OIDC_ISSUER: provider, OIDC_CLIENT_ID: 'web=estate-app' };
  command = runEstate(['serve'], env, path.join(__dirname, '../../..'));
  realServer = await command.ready();
});
afterAll(async () => {
  await command.stop();
  rmSync(dataDir, { recursive: true });
});
beforeEach(async () => {
  ExpoLinking.getLinkingURL.mockReturnValue(null);
  await switchServer('');
});

/** Does what the browser would: continues at the provider, and follows the server's redirect to the app. */
async function answerOf(url) {
  const [, back] = /<a href="(.*?)"/.exec((await axios.get(url)).data);
  return (await axios.get(back, { maxRedirects: 0, validateStatus: null })).headers.location;
}

test('a typed address must use HTTPS and answer as an estate', async () => {
  await launch();
  await typeServer('http://estate.example');
  await screen.findByText(/It must use HTTPS/);
  await typeServer(provider);
  await screen.findByText(/No estate answers at this address/);
});

test('a scanned poster gives the server and the invitation, which outlast a restart', async () => {
  const { joinCode } = await foundEstate(SERVER);
  await launch();
  await press(/Scan the QR code/);
  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data: `${SERVER}/invite/${joinCode}` });
  await screen.findByText('Join Test Court');
  await launch();
  await screen.findByText('Join Test Court');
  expect(screen.getByText(`Server: ${new URL(SERVER).host}`)).toBeOnTheScreen();
});

test("nothing of one server's is left when the app turns to another", async () => {
  await launch();
  await typeServer(SERVER);
  await press(/Anna Kowal/);
  await screen.findByRole('button', { name: 'New post' });
  await waitFor(() => expect(isSocketOpen()).toBe(true));
  const { token, userId } = useSession.getState().session;
  // A session that ends at the server leaves its drafts on the device.
  await client(SERVER, token).delete('/auth/session');

  await press('Change');
  expect((await AsyncStorage.getAllKeys()).join()).toContain(userId);
  await vault.write('unrevoked', token);
  await typeServer(realServer);
  await screen.findByText(`Server: ${new URL(realServer).host}`);
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain(userId);
  expect([await vault.read('session'), await vault.read('unrevoked')]).toEqual([null, null]);

  openAuthSessionAsync.mockImplementation(async (url) => ({ type: 'success', url: await answerOf(url) }));
  await press('Sign in');
  await screen.findByText('Create an estate');
  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(expect.any(String), 'estate://signed-in');
  await waitFor(() => expect(isSocketOpen()).toBe(true));
});

test("a sign-in is finished although the app was killed behind the provider's page", async () => {
  await switchServer(realServer);
  await launch();
  const opened = new Promise((resolve) =>
    openAuthSessionAsync.mockImplementation((url) => new Promise(() => resolve(url))),
  );
  await press('Sign in');
  const link = await answerOf(await opened);

  act(() => useSigningIn.setState({ isBusy: false }));
  ExpoLinking.getLinkingURL.mockReturnValue(link);
  await launch(link.replace('estate:/', ''));
  await screen.findByText('Create an estate');
});

test('a link that is opened signed out leads to its screen after signing in', async () => {
  await switchServer(SERVER);
  ExpoLinking.getLinkingURL.mockReturnValue('estate://account/devices');
  await launch('/account/devices');
  await press(/Anna Kowal/);
  await screen.findByText('This device');
  expect(screen.getByText(`Server: ${new URL(SERVER).host}`)).toBeOnTheScreen();
});
