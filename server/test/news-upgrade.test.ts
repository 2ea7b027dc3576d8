import { DAY } from '@estate/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { migrations } from '../src/migrations';
import { PRIORITIES } from '../src/platform/mail/allowance';
import { openEngine } from '../src/platform/database/engine';
import { migrate } from '../src/platform/database/migrate';
import { readSettings } from '../src/platform/settings';
import { afterThisFile, scratchStorage } from './support/server';

const notice = (number, kind, actorId, read, mailLane = null, threadId = 'p') => ({
  ...{ id: `n${number}`, sourceId: `c${number}`, link: `link ${number}`, preview: `Words ${number}` },
  ...{ kind, actorId, read, mailLane, threadId, itemId: threadId },
  ...{ estateId: 'e', userId: 'ola', blockable: 1, createdAt: number },
});
const delivery = (id, kind, priority, state) => ({
  ...{ id, kind, priority, state },
  ...{ userId: 'ola', payload: '{"userId":"ola"}', dueAt: 5, tries: 1, triedAt: 4 },
});

test("version 25's rows of comments become one for each thread, and its waiting mail still waits", async () => {
  const engine = await openEngine(readSettings('demo', await scratchStorage()), () => {});
  afterThisFile(() => engine.close());
  const { db } = engine;
  await migrate(engine, migrations.slice(0, 25), 'demo');
  const users = ['ola', 'jan', 'pest'].map((id) => ({ id, displayName: id, createdAt: 0 }));
  await db.insertInto('users').values(users).execute();
  await sql`insert into estates (id, name, "joinCode", "timeZone", currency, "currencyDigits", lat, lng, contacts, "directoryStamp", "createdAt")
    values ('e', 'E', 'CODE', 'UTC', 'EUR', 2, 0, 0, '', '', 0)`.execute(db);
  await db.insertInto('blocks').values({ blockerId: 'ola', blockedId: 'pest' }).execute();
  const notices = [
    notice(1, 'followed_comment', 'jan', 1, 'conversation'),
    notice(2, 'followed_comment', 'jan', 0),
    notice(3, 'mention', 'jan', 0, 'conversation'),
    notice(4, 'followed_comment', 'jan', 0, 'conversation'),
    notice(5, 'followed_comment', 'pest', 0),
    notice(6, 'comment', 'jan', 1, 'conversation', 'q'),
    notice(7, 'comment', 'jan', 1, 'conversation', 'q'),
  ];
  await db.insertInto('notifications').values(notices).execute();
  const deliveries = [
    delivery('a', 'announcement-news', 3, 'waiting'),
    delivery('b', 'conversation-news', 2, 'waiting'),
    delivery('c', 'prompt-news', 1, 'sent'),
  ];
  await db.insertInto('deliveries').values(deliveries).execute();

  await migrate(engine, migrations, 'demo');
  const rowsOf = (table) => db.selectFrom(table).selectAll().orderBy('id').execute();
  expect(await rowsOf('notifications')).toMatchObject([
    { id: 'n3', sourceId: 'c3', lastId: null, read: 0, mailState: 'owed' },
    { id: 'n4', sourceId: 'p comments', firstId: 'c2', lastId: 'c4', read: 0, mailState: 'owed' },
    { id: 'n7', sourceId: 'q comments', firstId: 'c6', lastId: 'c7', read: 1, mailState: null },
  ]);
  const waiting = (await rowsOf('deliveries')).filter(({ state }) => state === 'waiting');
  expect(waiting.map(({ kind, priority, expiresAt }) => [kind, PRIORITIES[priority], expiresAt])).toEqual([
    ['announcement-news', 'announcement', 3 * DAY + 5],
    ['conversation-news', 'usual', 3 * DAY + 5],
    ['daily-news', 'daily', 3 * DAY + 5],
  ]);
  expect(await rowsOf('spentMails')).toMatchObject([{ spentAt: 4 }]);
});
