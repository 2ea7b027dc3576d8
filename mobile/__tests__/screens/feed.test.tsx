import { limits } from '@estate/contract';
import { fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { queryClient } from '@/lib/api/query-client';
import { isSocketOpen } from '@/lib/api/socket';
import * as format from '@/lib/feed/format';
import * as ticker from '@/lib/time/ticker';
import { foundEstate } from '../../../server/test/support/residents';
import { openAs, SERVER } from '../support/app';

test('rapid reactions render only their own card again, and go as one request', async () => {
  // When the minute turns, every card rightly renders again.
  jest.spyOn(ticker, 'currentMinute').mockReturnValue(ticker.currentMinute());
  const { admin } = await foundEstate(SERVER);
  const posts = [];
  for (const text of ['One', 'Two', 'Three']) posts.push(await admin.post('/posts', { text }));
  await openAs(admin);
  await screen.findByText('One');
  await waitFor(() => expect([isSocketOpen(), queryClient.isFetching()]).toEqual([true, 0]));

  // Every render of a card words its post's history once.
  const renders = jest.spyOn(format, 'formatWrittenAt');
  const card = within(screen.getAllByTestId('post')[1]);
  for (const name of [/Love/, /Laugh/, /Like/]) {
    fireEvent.press(card.getByRole('button', { name: 'React' }));
    fireEvent.press(card.getByRole('checkbox', { name }));
  }
  await card.findByRole('checkbox', { name: 'Like, 1', checked: true });
  await waitFor(async () =>
    expect(await admin.get(`/posts/${posts[1].id}`)).toMatchObject({ myReaction: 'like', revision: 1 }),
  );
  expect(new Set(renders.mock.calls.map(([post]) => post.text))).toEqual(new Set(['Two']));
});

test('a search goes on by itself past a page that ends with nothing', async () => {
  const { admin } = await foundEstate(SERVER);
  await admin.post('/posts', { text: 'An announcement' });
  const { id } = await admin.post('/posts', { text: 'Near misses' });
  for (let at = 0; at < limits.searchedTexts; at++)
    await admin.post(`/posts/${id}/comments`, { text: 'announced' });
  expect(await admin.get('/posts', { q: 'announcement' })).toEqual({
    items: [],
    nextCursor: expect.any(String),
  });

  await openAs(admin);
  await screen.findByText('Near misses');
  fireEvent.changeText(screen.getByLabelText('Search posts, comments and hashtags'), 'announcement');
  await waitFor(() => expect(screen.queryByText('Near misses')).toBeNull());
  await waitFor(() => expect(screen.getAllByTestId('post')).toHaveLength(1));
});
