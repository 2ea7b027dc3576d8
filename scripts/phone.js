import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { buildEverything } from './lib/builds.js';
import { announce, EXPO_ENV, inRoot, launch, stop } from './lib/shell.js';

const onNetwork = Object.values(networkInterfaces())
  .flat()
  .find((each) => each?.family === 'IPv4' && !each.internal);
const HOST =
  process.env.HOST ??
  onNetwork?.address ??
  stop('This computer is on no network; connect it to the one that the phone is on.');
const PUBLIC_URL = `http://${HOST}:${process.env.PORT ?? 4000}`;

await buildEverything();

// Expo Go on an iPhone needs the CLI's login, which offline mode hides. With no login, Expo is not contacted.
const { EXPO_OFFLINE: _offline, ...ONLINE_ENV } = EXPO_ENV;
announce('Looking for an Expo login');
const [status] = await once(launch('expo', ['whoami'], { cwd: inRoot('mobile'), env: ONLINE_ENV }), 'exit');
const isLoggedIn = status === 0;
console.log(
  isLoggedIn
    ? 'On an iPhone, sign in to Expo Go with that same account.'
    : 'Expo Go will open the app on Android only. For an iPhone, run "npx expo login" first.',
);

announce(`Any phone's browser can open ${PUBLIC_URL}, with no Expo Go and no account`);
console.log('Anyone on this network can use the demo while this runs.');
const server = spawn(process.execPath, [inRoot('dist', 'estate.js'), 'serve', '--demo'], {
  env: { ...process.env, HOST, PUBLIC_URL },
  stdio: ['ignore', 'pipe', 'inherit'],
});
process.once('exit', () => server.kill());
server.once('exit', (code) => process.exit(code));
server.stdout.pipe(process.stdout);

// Its first words are that it is ready. Expo must not block this process, which passes on the server's log.
server.stdout.once('data', () => {
  const env = {
    ...(isLoggedIn ? ONLINE_ENV : EXPO_ENV),
    EXPO_PUBLIC_SERVER_URL: PUBLIC_URL,
    REACT_NATIVE_PACKAGER_HOSTNAME: HOST,
  };
  const expo = launch('expo', ['start', '--go'], { cwd: inRoot('mobile'), env });
  process.once('exit', () => expo.kill());
  expo.once('exit', (code) => process.exit(code));
});
