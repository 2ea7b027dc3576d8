import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { afterCommit, newContext, transact } from '../src/platform/context';
import { onPostgres, startServer } from './support/server';

/** Starts all the writes in one turn of the event loop, as HTTP cannot be made to. */
async function writeAtOnce({ services, settle }, writes) {
  const announced = [];
  const outcomes = await Promise.allSettled(
    Object.entries(writes).map(([name, then]) =>
      transact(newContext(services), async (tx) => {
        await tx.db.insertInto('meta').values({ name, value: 'written' }).execute();
        afterCommit(tx, () => announced.push(name));
        return then(tx);
      }),
    ),
  );
  await settle();
  const rows = await services.engine.db
    .selectFrom('meta')
    .select('name')
    .where('value', '=', 'written')
    .execute();
  return {
    answers: outcomes.map(({ value, reason }) => value ?? reason.message),
    stored: rows.map(({ name }) => name).sort(),
    announced: announced.sort(),
  };
}

test('a write that fails among others is undone alone', async () => {
  expect(
    await writeAtOnce(await startServer(), {
      a: () => 'first',
      b: () => Promise.reject(new Error('Refused')),
      c: () => 'third',
    }),
  ).toEqual({ answers: ['first', 'Refused', 'third'], stored: ['a', 'c'], announced: ['a', 'c'] });
});

test('hundreds of writes at once each get their own answer', async () => {
  const names = Array.from({ length: 200 }, (_, at) => String(100 + at));
  const writes = Object.fromEntries(names.map((name) => [name, () => name]));
  expect(await writeAtOnce(await startServer(), writes)).toEqual({
    answers: names,
    stored: names,
    announced: names,
  });
});

test.runIf(!onPostgres)('when SQLite abandons a shared commit, no write in it is acknowledged', async () => {
  const server = await startServer();
  await server.settle();
  const abandon = async ({ db }) => {
    await sql`rollback`.execute(db);
    throw new Error('Disk full');
  };
  expect(await writeAtOnce(server, { a: () => 'first', b: abandon, c: () => 'third' })).toEqual({
    answers: Array(3).fill('Disk full'),
    stored: [],
    announced: [],
  });
  expect((await writeAtOnce(server, { d: () => 'later' })).stored).toEqual(['d']);
});
