import { DEMO_MAILS_PATH, HOUR, MINUTE } from '@estate/contract';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { migrations } from '../src/migrations';
import { openEngine } from '../src/platform/database/engine';
import { migrate } from '../src/platform/database/migrate';
import { readSettings } from '../src/platform/settings';
import { addSampleEstate } from '../src/samples';
import { readSwitches } from '../src/shared/notifications/preferences';
import { linksIn, mailedEstate } from './support/mailed-estate';
import { startProvider } from './support/provider';
import { rich } from './support/residents';
import { afterThisFile, inboxKinds, scratchStorage, startServer } from './support/server';

const offIn = ({ app, mail }) =>
  [app, mail].map((switches) => Object.keys(switches).filter((name) => !switches[name]));
const switchedOff = async (person) => offIn(await person.get('/preferences'));

test('switches hold on every device, outlast signing out, and go with the account', async () => {
  const { server, after, anna, jiri } = await mailedEstate();
  await anna.patch('/preferences', { app: { mentions: false }, mail: { parking: false } });
  await anna.delete('/auth/session');
  const again = await server.signIn('Anna', anna.idToken);
  const pushes = await server.device(again);
  expect(await switchedOff(again)).toEqual([['mentions'], ['parking']]);
  await jiri.post('/posts', rich`${anna}`);
  await after(HOUR);
  expect([await pushes(), anna.subjects()]).toEqual([[], ['Jiří mentioned you: @Anna']]);

  await again.delete('/me');
  const { mutes, mailStates, deliveries } = await server.dump();
  expect([...mutes, ...mailStates, ...deliveries]).toEqual([]);
});

test("a device's switch that changes takes mail along, and one that is only repeated does not", async () => {
  const { anna } = await mailedEstate();
  const putDevice = (prefs) => anna.put('/devices', { pushToken: 'phone', platform: 'ios', prefs });
  await anna.patch('/preferences', { mail: { parking: false } });
  await putDevice({ posts: false, mentions: false, parking: true });
  expect(await switchedOff(anna)).toEqual([
    ['posts', 'mentions'],
    ['parking', 'mentions'],
  ]);
  await putDevice({ mentions: true });
  expect(await switchedOff(anna)).toEqual([['posts'], ['parking']]);
});

test("what was off on any of a person's devices stays off after the upgrade", async () => {
  const engine = await openEngine(readSettings('demo', await scratchStorage()), () => {});
  afterThisFile(() => engine.close());
  await migrate(engine, migrations.slice(0, 11), 'demo');
  for (const statement of [
    `insert into users (id, "displayName", "createdAt") values ('ola', 'Ola', 0)`,
    `insert into estates (id, name, "joinCode", "timeZone", currency, "currencyDigits", lat, lng, contacts, "directoryStamp", "createdAt")
      values ('e', 'E', 'CODE', 'UTC', 'EUR', 2, 0, 0, '', '', 0)`,
    `insert into sessions (id, "tokenHash", "userId", "expiresAt") values ('a', 'a', 'ola', 0), ('b', 'b', 'ola', 0)`,
    `insert into devices values ('a', 'ola', 'e', 'a', 'ios', 0, 1, 1, 1, 1, 1), ('b', 'ola', 'e', 'b', 'web', 0, 1, 1, 1, 0, 1)`,
  ])
    await sql.raw(statement).execute(engine.db);
  await migrate(engine, migrations, 'demo');
  expect(offIn(await readSwitches(engine, 'ola'))).toEqual([['posts', 'parking'], ['parking']]);
});

describe('unsubscribing', () => {
  async function mentioned() {
    const world = await mailedEstate();
    await world.jiri.post('/posts', rich`${world.anna}`);
    await world.after(5 * MINUTE);
    const [mail] = world.anna.mails();
    return { ...world, mail, url: world.locally(linksIn(mail).at(-1)) };
  }
  const oneClick = (url) =>
    fetch(url, { method: 'POST', body: new URLSearchParams('List-Unsubscribe=One-Click') });

  test('opening the link changes nothing, and one click stops that kind, in either encoding', async () => {
    const { after, anna, jiri, mail, url } = await mentioned();
    const header = (name) => mail.headerLines.find(({ key }) => key === name).line.replace(/\s+/g, ' ');
    expect(header('list-unsubscribe')).toBe(`List-Unsubscribe: <${linksIn(mail).at(-1)}>`);
    expect(header('list-unsubscribe-post')).toBe('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
    expect(await (await fetch(url)).text()).toContain('<button>Stop mail of this kind</button>');
    expect(await switchedOff(anna)).toEqual([[], []]);

    const form = new FormData();
    form.append('List-Unsubscribe', 'One-Click');
    for (const reply of [await oneClick(url), await fetch(url, { method: 'POST', body: form })])
      expect(reply).toMatchObject({ status: 200, redirected: false });
    expect(await switchedOff(anna)).toEqual([[], ['mentions']]);
    await jiri.post('/posts', rich`${anna}`);
    await after(HOUR);
    expect(anna.mails()).toHaveLength(1);
  });

  test('its page can stop all mail, and important announcements still come in the app', async () => {
    const { server, estate, after, anna, jiri, url } = await mentioned();
    const [, action] = /action="([^"]+)"><button>Stop all mail/.exec(await (await fetch(url)).text());
    expect(await (await oneClick(server.url + action.replaceAll('&amp;', '&'))).text()).toContain(
      'All mail is stopped',
    );
    const pushes = await server.device(anna);
    await estate.admin.post('/posts', { text: 'No water', category: 'announcement', important: true });
    await after(HOUR);
    expect([anna.mails().length, jiri.subjects()]).toEqual([1, ['Important: No water']]);
    expect([await inboxKinds(anna), await pushes()]).toMatchObject([
      ['mention', 'announcement'],
      [{ kind: 'announcement' }],
    ]);
  });

  test('a link that is damaged, or was sent to a former address, stops nothing', async () => {
    const { giveAddress, anna, jiri, url } = await mentioned();
    const damaged = [
      url.slice(0, -3),
      url.split('?')[0],
      url.replace(anna.id, jiri.id),
      url.replace('key=', 'key=é'),
    ];
    for (const each of damaged) expect((await oneClick(each)).status).toBe(404);
    await giveAddress(anna, 'new@example.org');
    const reply = await oneClick(url);
    expect([reply.status, await reply.text()]).toEqual([
      404,
      expect.stringContaining('This link no longer works'),
    ]);
    expect([await switchedOff(anna), await switchedOff(jiri)].flat(2)).toEqual([]);
  });
});

describe("the demo's page of mails", () => {
  test('it shows what the sample residents would get, as text', async () => {
    const server = await startServer();
    await addSampleEstate(server.services);
    const [anna, jiri] = [
      await server.signIn('Anna Kowal', 'sample-lender'),
      await server.signIn('', 'sample-borrower'),
    ];
    expect(await anna.get('/me/email')).toMatchObject({ mail: 'demo', email: 'anna.kowal@example.org' });
    await jiri.post('/posts', rich`<script> ${anna}`);
    await server.moveClock(5 * MINUTE);
    await server.services.outbox.sendDue();
    const page = await (await fetch(server.url + DEMO_MAILS_PATH)).text();
    expect(page).toMatch(
      /To anna.kowal@example.org.*Jiří Novák mentioned you<br>“&lt;script&gt; @Anna Kowal”/,
    );
    expect(page).not.toContain('<script');
  });

  test('it does not exist in real mode, or where mail is really sent', async () => {
    const provider = await startProvider();
    afterThisFile(provider.close);
    for (const { url } of [
      await startServer({ mode: 'real', env: provider.env }),
      (await mailedEstate()).server,
    ])
      expect((await fetch(url + DEMO_MAILS_PATH)).status).toBe(404);
  });
});
