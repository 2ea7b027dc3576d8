import { DAY } from '@estate/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { everything, postTexts, rich } from './support/residents';
import { refusal, startServer } from './support/server';

const server = await startServer();
let estate, admin, anna, ola;
beforeEach(async () => {
  estate = await server.foundEstate();
  [admin, anna, ola] = [estate.admin, await estate.add('Anna Kowal'), await estate.add('Ola')];
});

describe('reading', () => {
  test.each([{}, { tag: 'lift' }])(
    'pages of %j that were read before show every change since',
    async (filter) => {
      const ids = [];
      for (const number of [1, 2, 3, 4, 5, 6])
        ids.unshift((await anna.post('/posts', { text: `${number} 🎉 #lift` })).id);
      const changes = [
        () => ola.put(`/posts/${ids[3]}/reaction`, { kind: 'love' }),
        () => anna.patch(`/posts/${ids[4]}`, { text: 'Edited #lift' }),
        () => ola.post(`/posts/${ids[2]}/comments`, { text: 'Noted' }),
        () => anna.patch('/me', { displayName: 'Anna Nowak' }),
        () => anna.delete(`/posts/${ids.pop()}`),
      ];
      for (const change of changes) {
        await change();
        for (const reader of [ola, anna, ola]) {
          const oneByOne = await Promise.all(ids.map((id) => reader.get(`/posts/${id}`)));
          expect(await everything(reader, '/posts', { ...filter, limit: 2 })).toEqual(oneByOne);
        }
      }
    },
  );

  test('25 posts of one millisecond come once each, while more arrive', async () => {
    for (let number = 1; number <= 25; number++) await anna.post('/posts', { text: `${number}` });
    const first = await ola.get('/posts', { limit: 10 });
    await anna.post('/posts', { text: 'late' });
    const second = await ola.get('/posts', { limit: 10, cursor: first.nextCursor });
    const third = await ola.get('/posts', { limit: 10, cursor: second.nextCursor });
    expect([first, second, third].flatMap(({ items }) => items.map(({ text }) => Number(text)))).toEqual(
      Array.from({ length: 25 }, (_, at) => 25 - at),
    );
    expect(third.nextCursor).toBeNull();
    expect(await ola.try.get('/posts', { cursor: 'broken' })).toEqual(refusal(400, 'invalid'));
  });

  test('category, tag and mentions combine', async () => {
    await anna.post('/posts', { text: 'Lost cat #pets', category: 'lost_found' });
    await anna.post('/posts', { ...rich`${ola} your dog #pets`, category: 'lost_found' });
    await anna.post('/posts', rich`${ola} #pets`);
    await anna.post('/posts', { ...rich`${ola} keys`, category: 'lost_found' });
    expect(await postTexts(ola, { category: 'lost_found', tag: '#Pets', limit: 1 })).toEqual([
      '@Ola your dog #pets',
      'Lost cat #pets',
    ]);
    expect(await postTexts(ola, { category: 'lost_found', tag: 'pets', mentionsMe: true })).toEqual([
      '@Ola your dog #pets',
    ]);
    expect(await postTexts(ola, { mentionsMe: true, limit: 2 })).toHaveLength(3);
    expect(await postTexts(anna, { mentionsMe: true })).toEqual([]);
  });

  test('tags are stored in lowercase, found without accents, and follow edits', async () => {
    const post = await anna.post('/posts', { text: '#Sprzątanie #sprzatanie2' });
    await anna.post('/posts', { text: '#sprzątanie' });
    expect(post.hashtags).toEqual(['sprzątanie', 'sprzatanie2']);
    for (const tag of ['#SPRZĄTANIE', 'sprzatanie']) expect(await postTexts(ola, { tag })).toHaveLength(2);
    await anna.patch(`/posts/${post.id}`, { text: '#spring' });
    expect((await ola.get('/tags', { prefix: '#SPR' })).items).toEqual([
      { tag: 'spring', uses: 1 },
      { tag: 'sprzątanie', uses: 1 },
    ]);
  });

  test('a first page that has been read follows every change, and each reader has their own reaction', async () => {
    const { id } = await anna.post('/posts', rich`Hi ${ola}`);
    const top = async (person) => (await person.get('/posts')).items[0];
    await top(ola);
    await ola.put(`/posts/${id}/reaction`, { kind: 'wow' });
    expect([await top(ola), await top(anna)]).toMatchObject([
      { myReaction: 'wow' },
      { myReaction: null, reactions: { wow: 1 } },
    ]);
    await ola.patch('/me', { displayName: 'Oleńka' });
    expect((await top(anna)).text).toBe('Hi @Oleńka');
    await anna.patch(`/posts/${id}`, { text: 'Bye' });
    expect((await top(ola)).text).toBe('Bye');
  });

  test("times carry the estate's offset", async () => {
    expect((await anna.post('/posts', { text: 'Now' })).createdAt).toMatch(/^2027-06-\d\dT09:00:00\+02:00$/);
  });
});

describe('writing', () => {
  test('length counts code points', async () => {
    expect((await anna.try.post('/posts', { text: '🎉'.repeat(5000) })).status).toBe(200);
    for (const text of ['🎉'.repeat(5001), ' \n', 'a\0b', '\ud800'])
      expect(await anna.try.post('/posts', { text })).toEqual(refusal(400, 'invalid'));
  });

  test('a retry posts once, even at the same moment', async () => {
    const replies = await Promise.all(
      [1, 2, 3].map(() => anna.post('/posts', { ...rich`Hi ${ola}`, clientId: 'draft-1' })),
    );
    expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
    expect([await postTexts(ola), (await ola.get('/notifications')).items.length]).toEqual([['Hi @Ola'], 1]);
  });

  test("an edit is marked, an admin's says so, and others may not", async () => {
    const { id } = await anna.post('/posts', { text: 'Teh' });
    expect(await anna.patch(`/posts/${id}`, { text: 'Teh' })).toMatchObject({ editedAt: null });
    expect(await anna.patch(`/posts/${id}`, { text: 'The' })).toMatchObject({
      editedAt: expect.any(String),
      editedByAdmin: false,
    });
    expect(await admin.patch(`/posts/${id}`, { category: 'help' })).toMatchObject({
      text: 'The',
      editedByAdmin: true,
    });
    expect(await ola.try.patch(`/posts/${id}`, { text: 'Mine' })).toEqual(refusal(403, 'not_yours'));
    expect(await ola.try.delete(`/posts/${id}`)).toEqual(refusal(403, 'not_yours'));
    await admin.delete(`/posts/${id}`);
    expect((await anna.try.get(`/posts/${id}`)).status).toBe(404);
  });

  test('only admins announce, and important ones stand out for 7 days', async () => {
    const { id } = await anna.post('/posts', { text: 'Mine' });
    for (const claim of [{ category: 'announcement' }, { important: true }]) {
      expect(await anna.try.post('/posts', { text: 'x', ...claim })).toEqual(refusal(403, 'admins_only'));
      expect(await anna.try.patch(`/posts/${id}`, claim)).toEqual(refusal(403, 'admins_only'));
    }
    await admin.post('/posts', { text: 'No water', category: 'announcement', important: true });
    expect((await anna.get('/posts/important')).items).toMatchObject([{ text: 'No water' }]);
    await server.moveClock(7 * DAY);
    expect((await anna.get('/posts/important')).items).toEqual([]);
  });

  test('the author resolves a call for help, and nothing else', async () => {
    const [help, general] = [
      await anna.post('/posts', { text: 'a', category: 'help' }),
      await anna.post('/posts', { text: 'b' }),
    ];
    expect((await anna.put(`/posts/${help.id}/resolved`)).resolved).toBe(true);
    expect(await ola.try.put(`/posts/${help.id}/resolved`, { resolved: false })).toEqual(
      refusal(403, 'not_yours'),
    );
    expect(await anna.try.put(`/posts/${general.id}/resolved`)).toEqual(refusal(409, 'not_resolvable'));
  });
});

describe('mentions', () => {
  test('the current name shows, whatever was sent, and no name is stored', async () => {
    const post = await anna.post('/posts', {
      text: ' 🎉 @Fake Name, hi',
      mentions: [{ userId: ola.id, start: 4, end: 14 }],
    });
    expect(post).toMatchObject({ text: '🎉 @Ola, hi', mentions: [{ userId: ola.id, start: 3, end: 7 }] });
    await ola.patch('/me', { displayName: 'Aleksandra' });
    expect((await anna.get(`/posts/${post.id}`)).text).toBe('🎉 @Aleksandra, hi');
    const own = await ola.post('/posts', { text: 'Goodbye' });
    await ola.delete('/me');
    expect((await anna.get(`/posts/${post.id}`)).text).toBe('🎉 @Former resident, hi');
    expect(await anna.get(`/posts/${own.id}`)).toMatchObject({
      text: 'Goodbye',
      author: { displayName: 'Former resident' },
    });
    expect(JSON.stringify(await server.dump())).not.toMatch(/Fake Name|Aleksandra/);
  });

  test('only active members of the estate, at most 20, on sound ranges', async () => {
    for (const outsider of [await estate.apply('Pending'), (await server.foundEstate()).admin]) {
      expect(await anna.try.post('/posts', rich`${outsider}`)).toEqual(refusal(400, 'mention_not_member'));
    }
    const many = (count) => rich(Array(count + 1).fill(' '), ...Array(count).fill(ola));
    expect([
      (await anna.try.post('/posts', many(20))).status,
      (await anna.try.post('/posts', many(21))).status,
    ]).toEqual([200, 400]);
    expect(
      (await anna.try.post('/posts', { text: '@Ola', mentions: [{ userId: ola.id, start: 0, end: 9 }] })).body
        .fields,
    ).toHaveProperty('mentions');
  });

  test('a full post can be edited after a name in it has grown, but not made longer', async () => {
    const { id } = await anna.post('/posts', rich(['', ` ${'x'.repeat(4995)}`], ola));
    await ola.delete('/me');
    const { text, mentions } = await anna.get(`/posts/${id}`);
    expect((await anna.try.patch(`/posts/${id}`, { text: text.replace(/x$/, 'y'), mentions })).status).toBe(
      200,
    );
    for (const more of [' and more', 'x'.repeat(5000)]) {
      expect((await anna.try.patch(`/posts/${id}`, { text: text + more, mentions })).body.fields).toEqual({
        text: 'Use at most 5000 characters',
      });
    }
  });

  test('someone who has left cannot change the name on their posts', async () => {
    const { id } = await ola.post('/posts', { text: 'Bye' });
    await ola.delete('/me/membership');
    await ola.patch('/me', { displayName: 'Anything at all' });
    expect((await anna.get(`/posts/${id}`)).author.displayName).toBe('Ola');
  });

  test('no one is notified of a comment under a post that they have hidden', async () => {
    await ola.put(`/blocks/${anna.id}`);
    await admin.post(`/posts/${(await anna.post('/posts', { text: 'Hidden' })).id}/comments`, rich`${ola}`);
    expect((await ola.get('/notifications')).items).toEqual([]);
  });

  test('text cannot forge a stored mention', async () => {
    expect((await anna.post('/posts', { text: `\u0001${ola.id}\u0001` })).mentions).toEqual([]);
  });

  test('an old post can be edited after someone in it has left', async () => {
    const { id, text, mentions } = await anna.post('/posts', rich`${ola} helo`);
    await ola.delete('/me/membership');
    expect(await anna.patch(`/posts/${id}`, { text: text.replace('helo', 'hello'), mentions })).toMatchObject(
      { text: '@Ola hello', mentions },
    );
  });
});
