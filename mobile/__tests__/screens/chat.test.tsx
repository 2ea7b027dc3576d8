import { act, screen, waitFor } from 'expo-router/testing-library';
import { limits } from '@estate/contract';
import { editCached, queryClient } from '@/lib/api/query-client';
import { catchUp, transcriptKey } from '@/lib/chat/transcript';
import { foundEstate } from '../../../server/test/support/residents';
import { openAs, SERVER } from '../support/app';

test('a chat that is ahead of a restored server loads afresh', async () => {
  const { admin, add } = await foundEstate(SERVER);
  const ola = await add('Ola');
  const { id } = await admin.post('/conversations', { memberIds: [ola.id] });
  const kept = await admin.post(`/conversations/${id}/messages`, { body: 'In the backup' });
  await openAs(ola, `/chat/${id}`);
  await screen.findByText('In the backup');

  const lost = [2, 3].map((seq) => ({ ...kept, id: `lost-${seq}`, seq, body: 'After the backup' }));
  act(() => editCached(transcriptKey(id), (transcript) => ({ ...transcript, messages: [kept, ...lost] })));
  await admin.post(`/conversations/${id}/messages`, { body: 'After the restore' });
  // Until the app has joined the chat, the message also comes as a banner, which shows sooner.
  await waitFor(() => {
    expect(screen.getAllByTestId('bubble').at(0)).toHaveTextContent(/After the restore/);
    expect(screen.queryAllByText('After the backup').length).toBe(0);
  });
});

test('a chat that is far behind skips to its latest messages, with a way back to the rest', async () => {
  const { admin, add } = await foundEstate(SERVER);
  const ola = await add('Ola');
  const { id } = await admin.post('/conversations', { memberIds: [ola.id] });
  const say = (body) => admin.post(`/conversations/${id}/messages`, { body });
  const first = await say('Long ago');
  for (let number = 1; number <= limits.largestPage; number++) await say(`Note ${number}`);
  await openAs(ola, '/messages');
  await screen.findByText(`Note ${limits.largestPage}`);

  queryClient.setQueryData(transcriptKey(id), { messages: [first], olderCursor: null });
  const { messages, olderCursor } = await act(() => catchUp(id));
  expect(messages.map(({ seq }) => seq)).toEqual(Array.from({ length: 50 }, (_, at) => 52 + at));
  expect(olderCursor).toBe('52');
});
