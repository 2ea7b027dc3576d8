// Each folder in releases/ holds what a release stored and answered. scripts/record-release.js makes one.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { DAY, MINUTE } from '@estate/contract';
import { extract } from 'tar';
import { describe, expect, test } from 'vitest';
import { run, scratchFolder } from './support/processes';
import { client } from './support/residents';
import { fetchPhoto, onPostgres, scratchStorage, startServer } from './support/server';

const RELEASES = path.join(import.meta.dirname, 'releases');

async function restored(archive) {
  const storage = await scratchStorage();
  expect(await run(['restore', archive], storage).exited).toMatchObject({ code: 0 });
  return storage;
}

/** On PostgreSQL, the old folder is moved there as the manual says. */
async function opened(dataFolder) {
  const DATA_DIR = await scratchFolder();
  await extract({ file: dataFolder, cwd: DATA_DIR });
  if (!onPostgres) return { DATA_DIR };
  const archive = path.join(await scratchFolder(), 'move.tar.gz');
  expect(await run(['backup', archive], { DATA_DIR }).exited).toMatchObject({ code: 0 });
  return restored(archive);
}

describe.each(readdirSync(RELEASES))('release %s', (release) => {
  const inRelease = (file) => path.join(RELEASES, release, file);
  const recorded = JSON.parse(String(gunzipSync(readFileSync(inRelease('answers.json.gz')))));

  describe.each([
    ['its data folder', () => opened(inRelease('data.tar.gz'))],
    ['its archive', () => restored(inRelease('archive.tar.gz'))],
  ])('%s', async (_, open) => {
    const env = { PUBLIC_URL: recorded.url };
    const server = await startServer({ storage: await open(), now: recorded.now, env });
    await server.settle();
    const [, lender] = recorded.residents.map(({ token }) => client(server.url, token));

    test('gives the old sessions every old answer, to which fields may be added', async () => {
      for (const { idToken, token, answers } of recorded.residents) {
        for (const [route, answer] of Object.entries(answers)) {
          const given = await client(server.url, token).get(route);
          // What awaits an answer now comes first.
          if (route === '/notifications') given.items.sort((a, b) => b.id.localeCompare(a.id));
          expect.soft(given, `${idToken} ${route}`).toMatchObject(answer);
        }
        expect((await server.signIn('', idToken)).id).toBe(answers['/me'].user.id);
      }
    });

    test('finds old posts by their words and by their comments', async () => {
      const posts = (await lender.get('/posts')).items;
      const commented = posts.find(({ commentCount }) => commentCount > 0);
      for (const q of [commented.text.slice(0, 30), commented.latestComment.text.slice(0, 20)])
        expect((await lender.get('/posts', { q })).items.map(({ id }) => id)).toContain(commented.id);
    });

    test('has every photo and every route', async () => {
      expect(recorded.photoHashes).not.toEqual({});
      for (const [url, hash] of Object.entries(recorded.photoHashes)) {
        const bytes = Buffer.from(await (await fetchPhoto(lender, url)).arrayBuffer());
        expect(createHash('sha256').update(bytes).digest('hex')).toBe(hash);
      }
      const { paths } = await lender.get('/openapi.json');
      const gone = recorded.routes
        .map((route) => route.split(' '))
        .filter(([method, route]) => !paths[route]?.[method]);
      expect(gone).toEqual([]);
    });

    test('knows a write that is sent again, takes new ones, and runs the jobs that were waiting', async () => {
      await server.moveClock(MINUTE);
      const { id, ...post } = recorded.repeated;
      expect((await lender.post('/posts', post)).id).toBe(id);
      const fresh = await lender.post('/posts', { text: 'After the upgrade' });
      expect((await lender.get('/posts')).items[0].id).toBe(fresh.id);

      const jobs = server.services.engine.db.selectFrom('jobs').selectAll().where('kind', '<>', 'sweep');
      expect(await jobs.where('runAt', '>', server.now()).execute()).not.toEqual([]);
      await server.moveClock(60 * DAY);
      expect(await jobs.where('failures', '>', 0).execute()).toEqual([]);
    });
  });
});
