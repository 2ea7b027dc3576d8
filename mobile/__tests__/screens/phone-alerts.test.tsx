import { setTimeout as sleep } from 'node:timers/promises';
import { BackgroundTaskResult } from 'expo-background-task';
import { act, cleanupAsync, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { setItemAsync } from 'expo-secure-store';
import { queryClient, storedReplies } from '@/lib/api/query-client';
import { isSocketOpen } from '@/lib/api/socket';
import '@/lib/device/start-up';
import { endSession } from '@/lib/session/lifecycle';
import { personalShelf, personalStorage } from '@/lib/session/personal-storage';
import { useAnsweredOffers } from '@/lib/stores/answered-offers.store';
import { useConnection } from '@/lib/stores/connection.store';
import { useNotificationPermission } from '@/lib/stores/permission.store';
import { useSession } from '@/lib/stores/session.store';
import { dateIn, foundEstate, rich } from '../../../server/test/support/residents';
import { launch, openAs, SERVER } from '../support/app';
import { nativeHalves, phone } from '../support/phone';

const HOUR = 3_600_000;
const at = (clock) => `${dateIn(3)}T${clock}`;
const titles = () => phone.shown.map(({ content }) => content.title);
const schedule = () =>
  [...phone.scheduled.values()].map(({ content, trigger }) => [content.title, trigger.timestamp]);

let admin, ola, estate;
beforeEach(async () => {
  estate = await foundEstate(SERVER);
  [admin, ola] = [estate.admin, await estate.add('Ola')];
  phone.permission = 'granted';
  useNotificationPermission.setState({}, true);
});

const offerSpot = (window) =>
  admin.post('/parking/offers', {
    spotLabel: 'B-12',
    spot: { directions: 'Third bay on the left' },
    instant: true,
    ...window,
  });

async function borrow(offer, window = {}) {
  await ola.post('/parking/requests', { offerId: offer.id, ...window });
  return (await ola.get('/parking/loans')).items[0];
}

async function openAndSettle(person, path = '/') {
  const app = await openAs(person, path);
  await waitFor(async () => expect(await personalStorage.getItem('phoneAlerts')).toContain('newestId'));
  await waitFor(() => expect([isSocketOpen(), queryClient.isFetching()]).toEqual([true, 0]));
  return app;
}

/** Leaves only what is stored, as when the system has ended the app. */
async function closeApp() {
  await cleanupAsync();
  storedReplies.close();
  queryClient.clear();
  useSession.setState({ session: undefined });
  phone.become('background');
}

test('reminders are scheduled for a borrower, and follow the loan and the switch', async () => {
  const offer = await offerSpot({ from: at('08:00'), to: at('20:00') });
  await openAndSettle(ola, '/account/notifications');
  const loan = await borrow(offer, { from: at('10:00'), to: at('14:00') });
  const reminders = [
    ['Your parking starts within an hour', Date.parse(loan.from) - HOUR],
    ['Your parking ends within half an hour', Date.parse(loan.to) - HOUR / 2],
  ];
  await waitFor(() => expect(schedule()).toEqual(reminders));
  const [reminder] = phone.scheduled.values();
  expect(reminder.content.body).toBe('Today, 10:00–14:00 · Spot B-12');

  // In front, the server's own reminder comes as a banner, unless there is no signal.
  expect(await phone.showsInFront(reminder)).toBe(false);
  act(() => useConnection.setState({ hasNetwork: false }));
  expect(await phone.showsInFront(reminder)).toBe(true);
  act(() => useConnection.setState({ hasNetwork: true }));

  fireEvent.press(await screen.findByRole('switch', { name: /^Parking/ }));
  await waitFor(() => expect(schedule()).toEqual([]));
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  fireEvent.press(await screen.findByRole('switch', { name: /^Parking/, checked: false }));
  await waitFor(() => expect(schedule()).toHaveLength(2));

  await ola.post(`/parking/loans/${loan.id}/cancel`);
  await waitFor(() => expect(schedule()).toEqual([]));
});

test("more time moves the reminder of a loan's end", async () => {
  const from = new Date().toISOString();
  const loan = await borrow(await offerSpot({ from, to: at('20:00') }), { from, to: at('14:00') });
  const ending = (later) => [
    ['Your parking ends within half an hour', Date.parse(loan.to) + later - HOUR / 2],
  ];
  await openAndSettle(ola);
  await waitFor(() => expect(schedule()).toEqual(ending(0)));
  await ola.post(`/parking/loans/${loan.id}/extend`, { to: at('16:00') });
  await waitFor(() => expect(schedule()).toEqual(ending(2 * HOUR)));
});

test('a loan behind many weeks of standing loans still gets its reminders, open or closed', async () => {
  const days = [1, 2, 3, 4, 5, 6, 7];
  const month = { from: `${dateIn(1)}T00:00`, to: `${dateIn(26)}T00:00` };
  const weekly = { ...month, weekly: { days, start: '08:00', end: '17:00' } };
  const own = await ola.post('/parking/offers', { spotLabel: 'C-1', instant: true, ...weekly });
  await admin.post('/parking/requests', { offerId: own.id, ...weekly });
  const borrowOn = async (day) =>
    borrow(await offerSpot({ from: `${dateIn(day)}T08:00`, to: `${dateIn(day)}T20:00` }));
  await borrowOn(30);
  await openAndSettle(ola);
  await waitFor(() => expect(schedule()).toHaveLength(2));

  await closeApp();
  await borrowOn(31);
  await phone.runTask();
  expect(schedule()).toHaveLength(4);
});

test('a session that the first release stored can be read by the check while the phone is locked', async () => {
  await setItemAsync('session', JSON.stringify({ token: ola.token, userId: ola.id, estateId: estate.id }));
  await launch();
  await waitFor(async () => expect(await personalStorage.getItem('phoneAlerts')).toContain('newestId'));
  await closeApp();
  await admin.post('/posts', rich`Look, ${ola}`);
  phone.isLocked = true;
  await phone.runTask();
  expect(titles()).toEqual(['Marta Lis mentioned you']);
});

test('a closed app raises what is new, wanted and unread, once, and counts it on the icon', async () => {
  const troll = await estate.add('Troll');
  const group = await admin.post('/conversations', { memberIds: [ola.id, troll.id], name: 'Stairs' });
  const own = await ola.post('/posts', { text: 'Mine' });
  await admin.post('/posts', rich`Old news, ${ola}`);
  await openAndSettle(ola, '/account/notifications');
  await waitFor(() => expect(phone.badge).toBe(1));
  fireEvent.press(await screen.findByRole('switch', { name: /^Comments/ }));
  await screen.findByRole('switch', { name: /^Comments/, checked: false });
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  await closeApp();

  const read = await admin.post('/posts', rich`Read elsewhere, ${ola}`);
  await ola.post('/notifications/read', { link: `/post/${read.id}` });
  await admin.post(`/posts/${own.id}/comments`, { text: 'Switched off' });
  await ola.put(`/blocks/${troll.id}`);
  await troll.post(`/conversations/${group.id}/messages`, { body: 'Blocked' });
  await admin.post('/posts', rich`Look, ${ola}`);
  const chat = await admin.post('/conversations', { memberIds: [ola.id] });
  await admin.post(`/conversations/${chat.id}/messages`, { body: 'Hello' });

  const results = [await phone.runTask(), await phone.runTask()];
  expect(results).toEqual([BackgroundTaskResult.Success, BackgroundTaskResult.Success]);
  expect(titles()).toEqual(['Marta Lis mentioned you', 'Message from Marta Lis']);
  expect(phone.badge).toBe(3 + (await ola.get('/conversations/unread')).count);

  phone.tap(phone.shown[1]);
  phone.become('active');
  const app = await launch();
  await waitFor(() => expect(app.getPathname()).toBe(`/chat/${chat.id}`));
  expect(phone.lastResponse).toBeNull();
});

test('what was shown in the app is not raised later, and what comes in the background is raised at once', async () => {
  const app = await openAndSettle(ola);
  await admin.post('/posts', rich`Seen, ${ola}`);
  await screen.findByText('Marta Lis mentioned you');
  const [seen] = (await ola.get('/notifications')).items;
  act(() => phone.become('background'));
  await waitFor(async () => expect(await personalStorage.getItem('phoneAlerts')).toContain(seen.id));

  const post = await admin.post('/posts', rich`Unseen, ${ola}`);
  await waitFor(() => expect(phone.shown).toHaveLength(1));
  await phone.runTask();
  expect(phone.shown.map(({ content }) => content.body)).toEqual(['Unseen, @Ola']);

  act(() => phone.tap(phone.shown[0]));
  await waitFor(() => expect(app.getPathname()).toBe(`/post/${post.id}`));
});

test('a loan made while the app is closed gets its reminders, and its directions open offline', async () => {
  await openAndSettle(ola);
  await closeApp();
  const loan = await borrow(await offerSpot({ from: at('10:00'), to: at('14:00') }));
  await phone.runTask();
  expect(schedule()).toHaveLength(2);
  expect(JSON.stringify(await personalShelf('reply').readAll())).toContain('Third bay on the left');

  await admin.post(`/parking/loans/${loan.id}/cancel`);
  await phone.runTask();
  expect([schedule(), titles().at(-1)]).toEqual([[], 'Marta Lis cancelled the loan']);
});

test("the server's reminder is raised only where the phone heard of the loan too late to schedule its own", async () => {
  const fromNow = (ahead) => new Date(Date.now() + ahead).toISOString();
  const offer = await offerSpot({ from: fromNow(0), to: at('20:00') });
  const other = await offerSpot({ spotLabel: 'C-3', from: fromNow(0), to: fromNow(HOUR) });
  await openAndSettle(ola);
  await closeApp();
  // Each loan's reminder falls due on the server within seconds.
  await borrow(offer, { from: fromNow(HOUR + 6000), to: at('20:00') });
  // The phone's clock is set back, so that it is in time for the first however slow this machine is.
  const now = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => now() - HOUR / 4);
  await phone.runTask();
  clock.mockRestore();
  await borrow(other, { from: fromNow(0), to: fromNow(HOUR / 2 + 6000) });

  while ((await ola.get('/notifications/unread')).count < 2) await sleep(300);
  await phone.runTask();
  expect(titles()).toEqual(['Your parking ends within half an hour']);
  // The phone's own is left to arrive.
  expect(schedule().map(([title]) => title)).toContain('Your parking starts within an hour');
});

test.each([
  ['signing out', () => act(endSession)],
  ['leaving the estate', () => ola.delete('/me/membership')],
  [
    'leaving it while the app is closed',
    () =>
      closeApp()
        .then(() => ola.delete('/me/membership'))
        .then(phone.runTask),
  ],
])('%s clears it all', async (_name, end) => {
  await borrow(await offerSpot({ from: at('10:00'), to: at('14:00') }));
  await openAndSettle(ola);
  await admin.post('/posts', rich`Look, ${ola}`);
  await waitFor(() => expect(phone.badge).toBeGreaterThan(0));
  await phone.runTask();
  const left = () => [phone.scheduled.size, phone.shown.length, phone.tasks.size];
  expect(left()).toEqual([2, 1, 1]);
  await end();
  await waitFor(() => expect([...left(), phone.badge]).toEqual([0, 0, 0, 0]));
});

test('permission is asked for only after a tap beside its reason, and no push token is ever fetched', async () => {
  phone.permission = 'askable';
  useAnsweredOffers.setState({}, true);
  await borrow(await offerSpot({ from: at('10:00'), to: at('14:00') }));
  await openAs(ola, '/parking/mine');
  const allow = await screen.findByRole('button', { name: 'Allow alerts' });
  expect([phone.prompts, phone.scheduled.size, phone.tasks.size]).toEqual([0, 0, 0]);

  fireEvent.press(allow);
  await waitFor(() => expect([phone.prompts, phone.scheduled.size, phone.tasks.size]).toEqual([1, 2, 1]));
  expect(screen.queryByRole('button', { name: 'Allow alerts' })).toBeNull();
  expect(nativeHalves.pushTokens.getDevicePushTokenAsync).not.toHaveBeenCalled();
  expect(nativeHalves.pushRegistration.setRegistrationInfoAsync).not.toHaveBeenCalled();
});
