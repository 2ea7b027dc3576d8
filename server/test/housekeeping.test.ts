import { DAY, HOUR, limits } from '@estate/contract';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { inEstate } from '../src/platform/access/directory';
import { newContext, transact } from '../src/platform/context';
import { newId } from '../src/platform/ids';
import { enqueue, MOST_JOB_TRIES } from '../src/platform/jobs';
import { everything, rich } from './support/residents';
import { onPostgres, startServer } from './support/server';

test('inbox rows and client ids are forgotten when old, however many there are', async () => {
  const server = await startServer();
  const { db } = server.services.engine;
  const { admin, add } = await server.foundEstate();
  const ola = await add('Ola');
  const post = (clientId) => admin.post('/posts', { ...rich`Hello ${ola}`, clientId });
  async function passDays(days) {
    // Neither session may lapse meanwhile.
    for (const part of [1, 2, 3].map(() => (days * DAY) / 3)) {
      await server.moveClock(part);
      await Promise.all([admin.get('/me'), ola.get('/me')]);
    }
    await server.settle();
  }

  await post('old');
  const write = { userId: admin.id, kind: 'post', cancelled: 0 };
  const many = Array.from({ length: 1200 }, (_, at) => ({
    ...write,
    clientId: `${at}`,
    resultId: newId(server.now()),
  }));
  await db.insertInto('clientWrites').values(many).execute();
  await passDays(3);
  const recent = await post('recent');
  await passDays(Math.max(limits.inboxDays, limits.clientIdDays) - 1);

  expect((await everything(ola, '/notifications')).map(({ itemId }) => itemId)).toEqual([recent.id]);
  expect(await db.selectFrom('clientWrites').select('clientId').execute()).toEqual([{ clientId: 'recent' }]);
  expect((await post('recent')).id).toBe(recent.id);
});

test('a job that keeps failing is tried less and less often, and then given up', async () => {
  const server = await startServer({ env: { LOG_LEVEL: 'silent' } });
  const { id } = await server.foundEstate();
  await transact(newContext(server.services), async (tx) =>
    enqueue(await inEstate(tx, id), { kind: 'unknown' }, {}),
  );
  await server.settle();

  const pauses = [];
  const waiting = server.services.engine.db.selectFrom('jobs').selectAll().where('kind', '=', 'unknown');
  for (let job; pauses.length < 100 && (job = await waiting.executeTakeFirst());) {
    pauses.push(job.runAt - server.now());
    await server.moveClock(pauses.at(-1));
  }
  expect(pauses).toHaveLength(MOST_JOB_TRIES - 1);
  expect([...pauses.slice(0, 3), pauses.at(-1)]).toEqual([5000, 10_000, 20_000, HOUR]);
});

test.runIf(!onPostgres)("deleting an account reads no one else's inbox", async () => {
  const server = await startServer();
  const ola = await (await server.foundEstate()).add('Ola');
  await server.settle();
  const prepare = vi.spyOn(Database.prototype, 'prepare');
  await ola.delete('/me');
  const statements = prepare.mock.calls
    .map(([text]) => text)
    .filter((text) => text.includes('"notifications"'));
  prepare.mockRestore();

  expect(statements).not.toEqual([]);
  for (const text of statements) {
    const explain = sql.raw(`explain query plan ${text.replaceAll('?', "'1'")}`);
    expect(JSON.stringify((await explain.execute(server.services.engine.db)).rows)).not.toContain(
      'SCAN notifications',
    );
  }
});
