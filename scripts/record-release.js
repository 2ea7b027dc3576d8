// Records what a release stored and answered, for server/test/upgrade.test.ts. Give it a checkout of that
// release, built with `npm ci`, and a name: node scripts/record-release.js ../released 0.1.0
import { execFileSync, spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { create as pack } from 'tar';
import { addressIn, signIn } from './lib/main-job.js';
import { announce, inRoot, stop } from './lib/shell.js';

const NOW = '2027-06-07T09:00:00+02:00';
const RESIDENTS = ['sample-admin', 'sample-lender', 'sample-borrower'];

/** What to ask each resident. A list's `:id` paths are asked for each of its items. */
const MEMBER_PATHS = {
  '/me': [],
  '/estate': [],
  '/members': ['/members/:id'],
  '/members/all': [],
  '/members/new': [],
  '/blocks': [],
  '/notifications': [],
  '/notifications/unread': [],
  '/posts': ['/posts/:id', '/posts/:id/comments', '/posts/:id/reactions'],
  '/posts?category=lost_found': [],
  '/posts/important': [],
  '/tags': [],
  '/conversations': ['/conversations/:id', '/conversations/:id/messages'],
  '/conversations/unread': [],
  '/parking/summary': [],
  '/parking/spots': [],
  '/parking/offers': ['/parking/offers/:id'],
  '/parking/offers?mine=true': [],
  '/parking/requests': ['/parking/requests/:id'],
  '/parking/requests?box=sent': [],
  '/parking/requests?box=received': [],
  '/parking/loans': ['/parking/loans/:id'],
  '/listings': ['/listings/:id'],
  '/spaces': ['/spaces/:id', '/spaces/:id/slots'],
  '/bookings': [],
  '/bookings?when=past': [],
  '/places': ['/places/:id'],
  '/votes': ['/votes/:id'],
};
const ADMIN_PATHS = {
  '/admin/memberships': [],
  '/admin/memberships?status=active': [],
  '/admin/join-code': [],
  '/admin/reports': [],
  '/admin/waiting': [],
  '/admin/spaces': [],
  '/admin/votes': [],
  '/parking/claims': [],
};

const [checkout, name] = process.argv.slice(2);
if (!checkout || !name) throw stop('Give the path of a built checkout, and a name for its release.');
const fixture = inRoot('server/test/releases', name);
const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'estate-release-'));
const env = { DATA_DIR, PORT: '0', RATE_LIMITS: 'off' };
const frozenClock = `data:text/javascript,Date.now = () => ${Date.parse(NOW)}`;
const estate = ['--import', frozenClock, path.resolve(checkout, 'dist/estate.js')];

const server = spawn(process.execPath, [...estate, 'serve', '--demo'], {
  env,
  stdio: ['ignore', 'pipe', 'inherit'],
});
process.once('exit', () => server.kill());
const url = await addressIn(server.stdout);
const people = await Promise.all(RESIDENTS.map((idToken) => signIn(url, idToken)));

// The sample estate lacks a former resident, a report and a write that is sent again later.
const [, lender, borrower] = people;
await (await signIn(url, 'sample Tomás Reyes')).call('/me', undefined, 'DELETE');
const repeated = { text: 'Sent twice: "quotes", Żółć and 🐈 #upgrade', clientId: 'repeated' };
const post = await lender.call('/posts', repeated);
await borrower.call('/reports', { kind: 'post', itemId: post.id, reason: 'Twice is too often' });
// Inboxes are written by jobs, just after the reply.
await pause(2000);

/** @param {any} person */
async function askEverything({ call }) {
  const isAdmin = (await call('/me')).membership.role === 'admin';
  /** @type {Record<string, any>} */
  const answers = {};
  for (const [list, details] of Object.entries({ ...MEMBER_PATHS, ...(isAdmin && ADMIN_PATHS) })) {
    answers[list] = await call(list);
    for (const pattern of details)
      for (const { id } of answers[list].items)
        answers[pattern.replace(':id', id)] = await call(pattern.replace(':id', id));
  }
  return answers;
}

const residents = [];
for (const [at, person] of people.entries())
  residents.push({ idToken: RESIDENTS[at], token: person.token, answers: await askEverything(person) });

/** @type {Record<string, string>} */
const photoHashes = {};
for (const photo of new Set(JSON.stringify(residents).match(/\/api\/v1\/uploads\/[^"]+/g))) {
  const reply = await fetch(url + photo, { headers: { authorization: `Bearer ${lender.token}` } });
  photoHashes[photo] = createHash('sha256')
    .update(Buffer.from(await reply.arrayBuffer()))
    .digest('hex');
}
const { paths } = await lender.call('/openapi.json');
const routes = Object.entries(paths).flatMap(([route, methods]) =>
  Object.keys(methods).map((method) => `${method} ${route}`),
);

server.kill();
await once(server, 'exit');
rmSync(fixture, { recursive: true, force: true });
mkdirSync(fixture, { recursive: true });
execFileSync(process.execPath, [...estate, 'backup', path.join(fixture, 'archive.tar.gz')], { env });
await pack({ file: path.join(fixture, 'data.tar.gz'), cwd: DATA_DIR, gzip: { level: 9 } }, [
  'estate.sqlite',
  'photos',
]);
const record = { now: NOW, url, residents, photoHashes, routes, repeated: { ...repeated, id: post.id } };
writeFileSync(path.join(fixture, 'answers.json.gz'), gzipSync(JSON.stringify(record)));
rmSync(DATA_DIR, { recursive: true });
announce(`Recorded ${fixture}`);
