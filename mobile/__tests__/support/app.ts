import { act, cleanupAsync, configure, getMockContext, renderRouter } from 'expo-router/testing-library';
import { queryClient, storedReplies } from '@/lib/api/query-client';
import { closeForms } from '@/lib/forms/open-forms';
import { endSession } from '@/lib/session/lifecycle';
import { startSession } from '@/lib/session/signing-in';
import { useConnection } from '@/lib/stores/connection.store';
import { useSession } from '@/lib/stores/session.store';

export const SERVER = process.env.EXPO_PUBLIC_SERVER_URL;

configure({ asyncUtilTimeout: 20_000 });

// Compiling every screen takes long on a cold cache, and must not count against the first test's time.
const screens = getMockContext('./app');
screens.keys().forEach(screens);

const errors = [];
beforeEach(() => {
  errors.length = 0;
  // Answers from a real server arrive when they will, which React reports as updates outside `act`.
  jest
    .spyOn(console, 'error')
    .mockImplementation(
      (...words) => /not wrapped in act|overlapping act/.test(words[0]) || errors.push(words.join(' ')),
    );
});

afterEach(async () => {
  await cleanupAsync();
  useConnection.setState({ hasNetwork: true });
  await endSession();
  expect(errors).toEqual([]);
});

/** Starts the app from cold, with whatever it has stored. */
export async function launch(initialUrl = '/') {
  await cleanupAsync();
  closeForms();
  await storedReplies.writeNow();
  storedReplies.close();
  queryClient.clear();
  useConnection.setState({ hasNetwork: true });
  useSession.setState({ session: undefined });
  const app = renderRouter('./app', { initialUrl });
  await act(async () => {});
  return app;
}

export async function openAs({ idToken }, initialUrl = '/') {
  await startSession(idToken);
  return launch(initialUrl);
}
