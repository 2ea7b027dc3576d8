// Walks the whole route table, so that a new route is covered without anyone remembering.
import { fillPath, paramNames } from '@estate/contract';
import { describe, expect, test } from 'vitest';
import { features } from '../src/features';
import { addSampleEstate } from '../src/samples';
import { client } from './support/residents';
import { startServer } from './support/server';

const endpoints = features.flatMap(({ routes }) =>
  routes.map(({ endpoint }) => ({ ...endpoint, title: `${endpoint.method} ${endpoint.path}` })),
);
const scoped = (...scopes) => endpoints.filter(({ access }) => scopes.includes(access));

const server = await startServer();
await addSampleEstate(server.services);
await server.settle();
const sampleRows = await server.dump();

const estate = await server.foundEstate();
const resident = await estate.add('Resident');
const pending = await estate.apply('Pending');
const rejected = await estate.apply('Rejected');
await estate.admin.post('/admin/memberships/reject', { ids: [rejected.membershipId] });
const departed = await estate.add('Departed');
await departed.delete('/me/membership');

function call(person, endpoint, id = 'any', params = {}) {
  const { path } = fillPath(endpoint, {
    ...Object.fromEntries(paramNames(endpoint).map((name) => [name, id])),
    ...params,
  });
  return person.try[endpoint.method.toLowerCase()](path, endpoint.example);
}

test('only these routes are open to people outside an estate', () => {
  expect(scoped('public', 'user').map(({ access, title }) => `${access} ${title}`)).toEqual([
    'public GET /health',
    'public GET /openapi.json',
    'public GET /auth/options',
    'public POST /auth/exchange',
    'public POST /auth/session',
    'user DELETE /auth/session',
    'public GET /invitations/:code',
    'public POST /auth/email',
    'public POST /auth/email/session',
    'user GET /me/email',
    'user POST /me/email/code',
    'user PUT /me/email',
    'user DELETE /me/email',
    'user GET /me',
    'user PATCH /me',
    'user DELETE /me',
    'user GET /estate-options',
    'user POST /estates',
    'user GET /join/:code',
    'user POST /join',
    'user DELETE /me/membership',
    'user GET /me/namesake',
    'user POST /reads/check',
    'user POST /writes/settle',
  ]);
});

test('every route under /admin is for admins', () => {
  expect(endpoints.filter(({ path, access }) => path.startsWith('/admin') && access !== 'admin')).toEqual([]);
});

test.each(scoped('user', 'member', 'admin'))(
  '$title: no token, or a made-up one, gets 401',
  async (endpoint) => {
    for (const token of [undefined, 'made-up'])
      expect((await call(client(server.url, token), endpoint)).status).toBe(401);
  },
);

test.each(scoped('member', 'admin'))(
  '$title: pending, rejected and departed people get 403',
  async (endpoint) => {
    for (const person of [pending, rejected, departed])
      expect((await call(person, endpoint)).body.code).toBe('not_member');
  },
);

test.each(scoped('admin'))('$title: a resident gets 403', async (endpoint) => {
  expect(await call(resident, endpoint)).toMatchObject({ status: 403, body: { code: 'admins_only' } });
});

describe("another estate's ids give 404, even to an admin", () => {
  const ends = (rows) => [rows[0], rows.at(-1)].flatMap((row) => row?.id ?? row?.itemId ?? []);
  const foreignIds = [...new Set(Object.values(sampleRows).flatMap(ends))];

  test.each(scoped('member', 'admin').filter((endpoint) => paramNames(endpoint).length > 0))(
    '$title',
    async (endpoint) => {
      const replies = await Promise.all(foreignIds.map((id) => call(estate.admin, endpoint, id)));
      expect(replies.length).toBeGreaterThan(20);
      expect(replies.filter(({ status }) => status !== 404)).toEqual([]);
    },
  );

  test.each(
    scoped('member', 'admin').filter(
      (endpoint) => endpoint.method === 'GET' && paramNames(endpoint).length === 0,
    ),
  )('$title shows none of them', async (endpoint) => {
    const { status, body } = await call(estate.admin, endpoint);
    expect(status).toBe(200);
    expect(foreignIds.filter((id) => id !== 'sweep' && JSON.stringify(body).includes(id))).toEqual([]);
  });
});

test('the socket needs a token, and its events need a membership', async () => {
  await expect(server.connect({ token: 'made-up' })).rejects.toMatchObject({
    data: { code: 'unauthorized' },
  });
  const socket = await server.connect(pending);
  for (const { name } of features.flatMap(({ socketEvents = [] }) => socketEvents)) {
    expect(await socket.emitWithAck(name, {})).toMatchObject({ ok: false, error: { code: 'not_member' } });
  }
});

test('the OpenAPI document lists every route', async () => {
  const { paths } = await client(server.url).get('/openapi.json');
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(endpoints.length);
  expect(paths['/posts'].post.requestBody.content['application/json'].schema.required).toEqual(['text']);
  expect(
    paths['/posts/{id}'].get.responses[200].content['application/json'].schema.properties,
  ).toHaveProperty('commentCount');
});
