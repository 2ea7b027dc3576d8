// Mistakes that the platform turns into errors, and promises that every feature relies on.
import { endpoints, limits } from '@estate/contract';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { features } from '../src/features';
import { newContext, transact } from '../src/platform/context';
import { openEngine } from '../src/platform/database/engine';
import { migrate, readMeta } from '../src/platform/database/migrate';
import { precompiled } from '../src/platform/database/precompiled';
import { validate } from '../src/platform/errors';
import { readSettings } from '../src/platform/settings';
import { afterThisFile, scratchStorage, startServer } from './support/server';

const server = await startServer();
const estate = await server.foundEstate();
const ola = await estate.add('Ola Bąk');

test("the server's routes are exactly the contract's endpoints", () => {
  const named = (list) => list.map(({ method, path }) => `${method} ${path}`).sort();
  const served = features.flatMap(({ routes }) => routes).map(({ endpoint }) => endpoint);
  expect(named(served)).toEqual(named(endpoints));
  expect(new Set(named(served)).size).toBe(served.length);
});

const selectMeta = (db) => db.selectFrom('meta').select('value');

describe('inside a transaction', () => {
  test.each([
    ['a query', (ctx) => selectMeta(ctx.db).execute()],
    ['raw SQL', (ctx) => sql`select 1`.execute(ctx.db)],
    ['a precompiled query', (ctx) => precompiled(selectMeta)(ctx, {})],
    ['a second transaction', (ctx) => transact(ctx, async () => 'done')],
  ])('%s on the outer context throws, and works on `tx` and afterwards', async (_, act) => {
    const ctx = newContext(server.services);
    await expect(transact(ctx, () => act(ctx))).rejects.toThrow('use `tx`');
    await expect(transact(ctx, act)).resolves.toBeDefined();
    await expect(act(ctx)).resolves.toBeDefined();
  });
});

describe('a precompiled query', () => {
  const onlyIf = (applies) =>
    precompiled((db, { name }) =>
      selectMeta(db).$if(applies(name), (query) => query.where('name', '=', name)),
    );

  test.each([
    ['is truthy', (name) => Boolean(name)],
    ['is false', (name) => name === false],
    ['is true', (name) => name === true],
    ['is empty', (name) => name !== ''],
    ['is above 0', (name) => name > 0],
  ])('is refused where it asks whether an argument %s', async (_, applies) => {
    await expect(onlyIf(applies)(newContext(server.services), { name: 'mode' })).rejects.toThrow(
      'with undefined only',
    );
  });

  test('is refused where only a value depends on an argument', async () => {
    const query = precompiled((db, { real }) => selectMeta(db).where('value', '=', real ? 'real' : 'demo'));
    await expect(query(newContext(server.services), { real: false })).rejects.toThrow('with undefined only');
  });

  test('is refused where it asks about two arguments together', async () => {
    const query = precompiled((db, { name, all }) =>
      selectMeta(db).$if(Boolean(name && !all), (narrowed) => narrowed.where('name', '=', name)),
    );
    await expect(query(newContext(server.services), { name: 'mode', all: false })).rejects.toThrow(
      'with undefined only',
    );
  });

  test('may ask whether an argument is given', async () => {
    const query = onlyIf((name) => name !== undefined);
    const ctx = newContext(server.services);
    expect(await query(ctx, { name: 'mode' })).toEqual([{ value: 'demo' }]);
    expect(await query(ctx, { name: '' })).toEqual([]);
    expect((await query(ctx, {})).length).toBeGreaterThan(1);
  });
});

test('a migration can be a function, which runs once and is undone if it fails', async () => {
  const engine = await openEngine(readSettings('demo', await scratchStorage()), () => {});
  afterThisFile(engine.close);
  const table = "create table notes (body bytetext);\ninsert into notes values ('a');";
  const backfill = async (tx) => void (await sql`update notes set body = body || 'b'`.execute(tx));
  const state = async () => [
    await readMeta(engine.db, 'version'),
    (await sql`select body from notes`.execute(engine.db)).rows,
  ];

  await migrate(engine, [table, backfill], 'demo');
  await migrate(engine, [table, backfill], 'demo');
  expect(await state()).toEqual(['2', [{ body: 'ab' }]]);

  const failing = (tx) => backfill(tx).then(() => Promise.reject(new Error('halfway')));
  await expect(migrate(engine, [table, backfill, failing], 'demo')).rejects.toThrow('halfway');
  expect(await state()).toEqual(['2', [{ body: 'ab' }]]);
});

describe('ready for translation', () => {
  test("a field's problem is a code and its values, beside the English", async () => {
    const { body } = await ola.try.post('/posts', { text: 'a'.repeat(limits.postText + 1), category: 'x' });
    expect(body).toEqual({
      code: 'invalid',
      message: 'text: Use at most 5000 characters',
      fields: { text: 'Use at most 5000 characters', category: 'This value is not valid' },
      problems: { text: { problem: 'too_long', limit: 5000 }, category: { problem: 'invalid' } },
    });
    expect((await ola.try.post('/posts', {})).body.problems).toEqual({ text: { problem: 'required' } });
  });

  test('a name of 120,000 stacked accents has the same problem as any long name', async () => {
    const { body } = await ola.try.patch('/me', { displayName: 'a'.padEnd(120_000, '\u0301\u0323') });
    expect(body.problems).toEqual({ displayName: { problem: 'too_long', limit: limits.displayName } });
  });

  test('a failure has a code even where its schema sets a message', () => {
    const schema = z.object({ a: z.string().min(2, 'Mine'), b: z.string().refine(() => false, 'Mine') });
    expect(() => validate(schema, { a: '', b: '' })).toThrow(
      expect.objectContaining({
        details: { problems: { a: { problem: 'too_short', limit: 2 }, b: { problem: 'invalid' } } },
      }),
    );
  });

  test('an author is flagged once their account is deleted, and not for leaving', async () => {
    const { id } = await ola.post('/posts', { text: 'Goodbye' });
    const author = async () => (await estate.admin.get(`/posts/${id}`)).author;
    await ola.delete('/me/membership');
    expect(await author()).toMatchObject({ displayName: 'Ola Bąk', active: false, deleted: false });
    await ola.delete('/me');
    expect(await author()).toMatchObject({ displayName: 'Former resident', deleted: true });
  });
});
