import { expect, test } from 'vitest';
import { postTexts } from './support/residents';
import { refusal, startServer } from './support/server';

const server = await startServer();

test('settling a create gives what it stored, or else makes sure that it never does', async () => {
  const { admin, add } = await server.foundEstate();
  const { id } = await admin.post('/posts', { text: 'Arrived', clientId: 'a' });
  expect(await admin.post('/writes/settle', { kind: 'post', clientId: 'a' })).toEqual({ id });
  expect(await (await add('Ola')).post('/writes/settle', { kind: 'post', clientId: 'a' })).toEqual({
    id: null,
  });

  for (let times = 0; times < 2; times++)
    expect(await admin.post('/writes/settle', { kind: 'post', clientId: 'b' })).toEqual({ id: null });
  expect(await admin.try.post('/posts', { text: 'Late', clientId: 'b' })).toEqual(
    refusal(409, 'write_cancelled'),
  );
  expect(await postTexts(admin)).toEqual(['Arrived']);
});

test('a settle that races its create tells the truth', async () => {
  const { admin } = await server.foundEstate();
  for (let round = 0; round < 20; round++) {
    const clientId = `race ${round}`;
    const calls = [
      () => admin.try.post('/posts', { text: 'Raced', clientId }),
      () => admin.try.post('/writes/settle', { kind: 'post', clientId }),
    ];
    const replies = await Promise.all((round % 2 ? calls : calls.toReversed()).map((call) => call()));
    expect(replies[0].body.id ?? null).toBe(replies[1].body.id ?? null);
  }
});

test('an edit of an older version is refused, and neither a comment nor a reaction makes a post older', async () => {
  const { admin, add } = await server.foundEstate();
  const ola = await add('Ola');
  const { id, version } = await ola.post('/posts', { text: 'Names' });
  await admin.put(`/posts/${id}/reaction`, { kind: 'like' });
  const comment = await ola.post(`/posts/${id}/comments`, { text: 'Names' });

  for (const [path, seen] of [
    [`/posts/${id}`, version],
    [`/comments/${comment.id}`, comment.version],
  ]) {
    await admin.patch(path, { text: 'No names', version: seen });
    expect(await ola.try.patch(path, { text: 'Names again', version: seen })).toEqual(
      refusal(409, 'edit_conflict'),
    );
    expect(await ola.get(path)).toMatchObject({ text: 'No names', version: seen + 1 });
    expect(await ola.patch(path, { text: 'From a script' })).toMatchObject({ text: 'From a script' });
  }
});
