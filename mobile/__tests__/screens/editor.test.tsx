import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { useConnection } from '@/lib/stores/connection.store';
import { foundEstate } from '../../../server/test/support/residents';
import { launch, openAs, SERVER } from '../support/app';

const editor = () => screen.getByLabelText('Post text');
const tinted = () =>
  screen
    .queryAllByTestId('typed-mention', { includeHiddenElements: true })
    .map(({ props }) => props.children);
const suggested = () => screen.queryAllByRole('menuitem');

/** As a phone reports it: the text first, then where the caret is. */
function type(text, caret = text.length) {
  fireEvent.changeText(editor(), text);
  placeCaret(caret);
}

function placeCaret(at) {
  fireEvent(editor(), 'selectionChange', { nativeEvent: { selection: { start: at, end: at } } });
}

async function pick(name) {
  fireEvent.press(await screen.findByRole('menuitem', { name }));
}

let estate, author, anna;
beforeEach(async () => {
  estate = await foundEstate(SERVER);
  anna = await estate.add('Anna Kowal');
  for (const name of ['Łucja Bąk', 'Zofia Kowalska']) await estate.add(name, { building: 1 });
  author = await estate.add('Ola', { building: 1 });
  await openAs(author, '/post/new');
  await screen.findByLabelText('Post text');
});

test("the picker matches as people type, and puts the author's building first", async () => {
  type('@kow');
  await waitFor(() => expect(suggested()).toHaveLength(2));
  expect(suggested()[0]).toHaveTextContent(/Zofia Kowalska/);
  for (const [typed, name] of [
    ['@kow an', /Anna Kowal/],
    ['@lucja', /Łucja Bąk/],
  ]) {
    type(typed);
    expect(screen.getByRole('menuitem')).toHaveTextContent(name);
  }
  type('write to ola@an');
  expect(suggested()).toHaveLength(0);
});

test('a pick places the caret once, moves with the text, and is posted as a mention', async () => {
  type('@An');
  await pick(/Anna Kowal/);
  expect(editor().props).toMatchObject({ value: '@Anna Kowal ', selection: { start: 12, end: 12 } });
  type('@Anna Kowal hi');
  expect(editor().props.selection).toBeUndefined();
  placeCaret(0);
  type('🎉 @Anna Kowal hi', 3);
  expect(tinted()).toEqual(['@Anna Kowal']);

  fireEvent.press(screen.getByRole('button', { name: 'Post' }));
  await screen.findByRole('link', { name: '@Anna Kowal' });
  expect((await anna.get('/posts')).items[0].mentions).toEqual([{ userId: anna.id, start: 3, end: 14 }]);
});

test('deleting a letter inside a mention makes it plain text', async () => {
  type('@An');
  await pick(/Anna Kowal/);
  placeCaret(4);
  type('@Ana Kowal ', 3);
  expect(tinted()).toEqual([]);
});

test('a send that fails offline keeps the draft, through a restart', async () => {
  type('@An');
  await pick(/Anna Kowal/);
  act(() => useConnection.setState({ hasNetwork: false }));
  fireEvent.press(screen.getByRole('button', { name: 'Post' }));
  await screen.findByText("You're offline");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("You're offline");

  await launch('/post/new');
  await waitFor(() => expect(tinted()).toEqual(['@Anna Kowal']));
  expect((await anna.get('/posts')).items).toEqual([]);
});

test('a counter appears near the limit, and too much is refused beside the field', async () => {
  type('x'.repeat(4000));
  expect(screen.queryByText(/characters left/)).toBeNull();
  type('🎉'.repeat(4990));
  expect(screen.getByText('10 characters left')).toBeOnTheScreen();
  type('x'.repeat(5001));
  fireEvent.press(screen.getByRole('button', { name: 'Post' }));
  expect(await screen.findByText('Use at most 5000 characters')).toBeOnTheScreen();
});
