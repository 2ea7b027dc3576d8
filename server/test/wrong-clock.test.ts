import { DAY, HOUR, MINUTE } from '@estate/contract';
import { expect, test, vi } from 'vitest';
import { client, postTexts } from './support/residents';
import { scratchStorage, START, startServer } from './support/server';

/** The real server, with none of the memory of an earlier one. */
async function restart(storage, now) {
  vi.resetModules();
  const { buildApp } = await import('../src/app');
  const { readSettings } = await import('../src/platform/settings');
  const app = await buildApp(readSettings('demo', storage), { clock: { now: () => now } });
  await app.services.jobs.start();
  return { ...app, url: await app.http.listen({ host: '127.0.0.1', port: 0 }) };
}

const nextSweep = async ({ engine }) =>
  (await engine.db.selectFrom('jobs').select('runAt').where('id', '=', 'sweep').executeTakeFirst()).runAt;

test('after a run with the clock 60 days ahead, the sweep runs and new posts are on top', async () => {
  const storage = await scratchStorage();
  const wrong = await startServer({ storage });
  const { admin } = await wrong.foundEstate();
  await wrong.moveClock(60 * DAY);
  await admin.post('/posts', { text: 'Ahead' });
  await wrong.close();

  const texts = ['Ahead'];
  for (const later of [MINUTE, 2 * MINUTE, 61 * DAY, 121 * DAY]) {
    const now = Date.parse(START) + later;
    const app = await restart(storage, now);
    const marta = client(app.url, admin.token);
    texts.unshift((await marta.post('/posts', { text: `After ${later}` })).text);
    expect(await postTexts(marta)).toEqual(texts);
    await app.services.jobs.runDue();
    expect(await nextSweep(app.services)).toBe(now + HOUR);
    await app.close();
  }
});

test('the same holds when the clock is put right while the server runs', async () => {
  const server = await startServer();
  const { admin } = await server.foundEstate();
  await server.moveClock(60 * DAY);
  await admin.post('/posts', { text: 'Ahead' });
  await server.moveClock(START);
  await admin.post('/posts', { text: 'Now' });
  expect(await postTexts(admin)).toEqual(['Now', 'Ahead']);
  expect(await nextSweep(server.services)).toBe(server.now() + HOUR);
});
