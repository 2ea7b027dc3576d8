// Walks every route and socket event. On PostgreSQL, a twin on SQLite gets the same input and must answer alike.
import path from 'node:path';
import { API_ROOT, clientEventInputs, hasBody, paramNames, problems } from '@estate/contract';
import { expect, test, vi } from 'vitest';
import { features } from '../src/features';
import { migrations } from '../src/migrations';
import { loadArchive } from '../src/platform/archive/reading';
import { writeArchive } from '../src/platform/archive/writing';
import { newContext } from '../src/platform/context';
import { openEngine } from '../src/platform/database/engine';
import { runRoute } from '../src/platform/http/route';
import { PhotoStore } from '../src/platform/photo-store';
import { readSettings } from '../src/platform/settings';
import { addSampleEstate } from '../src/samples';
import {
  BAD_TEXTS,
  BROKEN_BODIES,
  inUrl,
  overgrown,
  plausible,
  shapeOf,
  spoilt,
  stackedAccents,
} from './support/bad-values';
import { ask, hours, lend, offerSpot } from './support/parking';
import { scratchFolder } from './support/processes';
import { onPostgres, scratchStorage, startServer, uploadPhoto } from './support/server';

const routes = features.flatMap((feature) => feature.routes);
const events = features.flatMap(({ socketEvents = [] }) => socketEvents);

function wrap(handlers, around) {
  for (const handler of handlers) {
    const { handle } = handler;
    handler.handle = (...args) => around(handler, handle, ...args);
  }
}

// What the sample residents send shows what a good input is.
const sampleInputs = new Map(routes.map((route) => [route, []]));
let recording = true;
wrap(routes, (route, handle, ctx, input, call) => {
  if (recording) sampleInputs.get(route).unshift(call.input);
  return handle(ctx, input, call);
});

const home = await startServer({ storage: { DATA_DIR: await scratchFolder() } });
await addSampleEstate(home.services);
const people = await Promise.all(
  ['sample-admin', 'sample-lender', 'sample-borrower', 'outsider'].map((idToken) => home.signIn('', idToken)),
);
const unusedPhoto = await uploadPhoto(people[0]);

// None of these people has a running loan or a price to answer in the sample estate.
const [, lender, borrower] = people;
const spot = { spotLabel: 'Z-1' };
const offer = await offerSpot(lender, { ...spot, ...hours(9, 20, 7) });
const running = await lend(lender, offer, borrower, hours(9, 12, 7));
await borrower.post(`/parking/loans/${running.id}/extend`, { to: hours(9, 13, 7).to });
const request = await ask(borrower, null, hours(9, 12, 27));
await lender.post(`/parking/requests/${request.id}/proposals`, { ...spot, pricePerDayMinor: 400 });

await home.settle();
recording = false;
const tables = await home.dump();
const idOfEachKind = Object.values(tables).flatMap((rows) => rows.at(-1)?.id ?? []);

async function twinOnPostgres() {
  const archive = path.join(await scratchFolder(), 'estate.tar.gz');
  const { manifest } = await writeArchive(home.services, archive);
  const storage = await scratchStorage();
  const engine = await openEngine(readSettings('demo', storage), () => {});
  await loadArchive(archive, manifest, {
    engine,
    migrations,
    photos: new PhotoStore(storage.DATA_DIR),
  }).finally(engine.close);
  return startServer({ storage });
}
const servers = onPostgres ? [home, await twinOnPostgres()] : [home];

// Each call is rolled back, so every input meets the same estate and none is refused for what an earlier one did.
wrap([...routes, ...events], async (_handler, handle, ctx, ...rest) => {
  const db = await ctx.db.startTransaction().execute();
  return handle({ ...ctx, db, effects: [] }, ...rest).finally(() => db.rollback().execute());
});

const rowsNamed = (noun) =>
  Object.keys(tables).flatMap((table) => (table.toLowerCase().endsWith(`${noun}s`) ? tables[table] : []));

/** Real values for a path's parameter: the ids of the table that the path names, or a column of the same name. */
function valuesFor(endpoint, name) {
  const noun = /(\w+?)s?\/:id/.exec(endpoint.path)?.[1];
  const rows = name === 'id' ? [...rowsNamed(noun), ...tables.users] : Object.values(tables).flat();
  const values = new Set(rows.flatMap((row) => row[name === 'code' ? 'joinCode' : name] ?? []));
  return [...values].slice(0, name === 'id' ? 30 : 6);
}

/** The input as it is, and then with each real request in place of its `requestId`, and the like. */
function withRealIds(input) {
  const keys = Object.keys(input).filter((key) => key.endsWith('Id'));
  return [
    input,
    ...keys.flatMap((key) => rowsNamed(key.slice(0, -2)).map(({ id }) => ({ ...input, [key]: id }))),
  ];
}

function* possibleCalls(route) {
  const { endpoint } = route;
  const inputs = [
    ...sampleInputs.get(route).slice(0, 3),
    endpoint.example,
    plausible(shapeOf(endpoint.input), people[1].id),
  ]
    .filter((input) => endpoint.input.safeParse(input).success)
    .map((input) => (input.photoUrls ? { ...input, photoUrls: [unusedPhoto] } : input))
    .flatMap(withRealIds);
  const paramSets = paramNames(endpoint).reduce(
    (sets, name) =>
      sets.flatMap((set) => valuesFor(endpoint, name).map((value) => ({ ...set, [name]: value }))),
    [{}],
  );
  for (const params of paramSets)
    for (const { token } of people) for (const input of inputs) yield { token, params, input };
}

const callDirectly = (route, call) =>
  runRoute(newContext(home.services), route, {
    ...call,
    address: '',
    readPhoto: async () => Buffer.alloc(0),
  });

/** A call that succeeds or, failing that, one that gets as far into the handler as any. */
async function bestCall(route) {
  const depthOf = ({ status }) => [401, 403, 404, 400, 409].indexOf(status);
  let best;
  for (const call of possibleCalls(route)) {
    const depth = await callDirectly(route, call).then(() => Infinity, depthOf);
    if (!best || depth > best.depth) best = { ...call, depth };
    if (depth === Infinity) break;
  }
  return best;
}

async function send(server, endpoint, { token, params, input, raw }) {
  const filled = endpoint.path.replace(/:(\w+)/g, (_, name) => inUrl(params[name]));
  const pairs = Object.entries(hasBody(endpoint) ? {} : (input ?? {})).flatMap(([name, value]) =>
    [value ?? []]
      .flat()
      .slice(0, 3)
      .map((each) => `${name}=${inUrl(each)}`),
  );
  const [type, body] = raw ?? ['application/json', hasBody(endpoint) ? JSON.stringify(input) : undefined];
  const response = await fetch(`${server.url}${API_ROOT}${filled}?${pairs.join('&')}`, {
    method: endpoint.method,
    headers: { authorization: `Bearer ${token}`, 'content-type': type },
    body,
  });
  const text = await response.text();
  // A write's reply holds new ids, which differ.
  return { status: response.status, text: response.ok && endpoint.method !== 'GET' ? '' : text };
}

/** All that get past the schema, and so reach the database, and every fifth of the rest. */
const worthSending = (schema, inputs) =>
  [...inputs].filter((input, at) => schema.safeParse(input).success || at % 5 === 0);

const brief = (value) =>
  JSON.stringify(value, (_, part) => (typeof part === 'string' ? part.slice(0, 80) : part))?.slice(0, 600);

/** A refusal has a code and a whole sentence, and so has each field that it names. */
function isClear({ status, text }) {
  if (status < 400) return true;
  if (status >= 500 || !/^\{"code":"\w+","message":"/.test(text)) return false;
  const { fields = {}, problems: byField = {} } = JSON.parse(text);
  return Object.entries(fields).every(
    ([field, english]) => byField[field]?.problem in problems && !english.includes('undefined'),
  );
}

async function faultsAmong(calls, ask) {
  const faults = [];
  for (const call of calls) {
    const answers = await Promise.all(servers.map((server, at) => ask(server, call, at)));
    const agree = answers.every(
      ({ status, text }) => status === answers[0].status && text === answers[0].text,
    );
    if (!agree || !answers.every(isClear))
      faults.push(`${brief({ ...call, token: undefined })} gave ${brief(answers)}`);
  }
  return faults.slice(0, 5);
}

/** Each field in turn is made far too long. It must be named in the refusal, and the schema must never run. */
async function expectRefusedUnread(schema, good, text, refusalOf) {
  const parse = vi.spyOn(schema, 'safeParse');
  // A text with no stated length has room for 1,000 units, so it must be a format that is never that long.
  for (const { path, shape, input } of overgrown(shapeOf(schema), good, 'a'.repeat(1001))) {
    const isBounded =
      shape.maxItems ?? shape.maxLength ?? (shape.type !== 'array' && !schema.safeParse(input).success);
    expect(isBounded, `${path.join('.')} needs a max`).toBeTruthy();
  }
  for (const { path, input } of overgrown(shapeOf(schema), good, text)) {
    const field = path.join('.');
    parse.mockClear();
    const refusal = await refusalOf(input);
    expect(Object.keys(refusal?.problems ?? {})).toEqual([field]);
    expect(parse, field).not.toHaveBeenCalled();
  }
  parse.mockRestore();
}

const succeeded = [];

test.each(routes.map((route) => [`${route.endpoint.method} ${route.endpoint.path}`, route]))(
  '%s',
  async (title, route) => {
    const { endpoint } = route;
    const good = await bestCall(route);
    expect(good, 'The endpoint needs an example, or a use in the sample estate').toBeDefined();
    if (good.depth === Infinity) succeeded.push(title);

    const inputs = worthSending(endpoint.input, spoilt(shapeOf(endpoint.input), good.input, idOfEachKind));
    const calls = [
      ...inputs.map((input) => ({ ...good, input })),
      ...paramNames(endpoint).flatMap((name) =>
        [...BAD_TEXTS, 'a'.repeat(200), '2999-12-31'].map((value) => ({
          ...good,
          params: { ...good.params, [name]: value },
        })),
      ),
      ...(hasBody(endpoint) ? BROKEN_BODIES.map((raw) => ({ ...good, raw })) : []),
    ];
    expect(await faultsAmong(calls, (server, call) => send(server, endpoint, call))).toEqual([]);

    await expectRefusedUnread(endpoint.input, good.input, stackedAccents(120_000), (input) =>
      callDirectly(route, { ...good, input }).catch((refusal) => refusal.body),
    );
    for (const name of paramNames(endpoint)) {
      const handle = vi.spyOn(route, 'handle');
      const answer = await send(home, endpoint, {
        ...good,
        params: { ...good.params, [name]: stackedAccents(200) },
      });
      expect([answer.status >= 400 && isClear(answer), handle.mock.calls.length], name).toEqual([true, 0]);
      handle.mockRestore();
    }
  },
);

test('most routes were tried from a call that succeeds, so that bad input reached their depths', () => {
  expect(succeeded.length / routes.length).toBeGreaterThan(0.75);
});

test('so was every route of parking and the feed', () => {
  const core = routes
    .map(({ endpoint }) => `${endpoint.method} ${endpoint.path}`)
    .filter((title) => / \/(parking|posts|comments|pauses|tags)/.test(title));
  expect(core.filter((title) => !succeeded.includes(title))).toEqual([]);
});

test.each(events.map(({ name }) => name))('socket event %s', async (name) => {
  const person = people[1];
  const sockets = await Promise.all(servers.map((server) => server.connect(person)));
  const [{ id }] = (await person.get('/conversations')).items;
  const shape = shapeOf(clientEventInputs[name]);
  const good = plausible(shape, id);
  const calls = [...spoilt(shape, good, idOfEachKind), Buffer.from('bytes')].map((input) => ({ input }));

  const faults = await faultsAmong(calls, async (_server, { input }, at) => {
    const { ok, error } = await sockets[at].emitWithAck(name, input);
    return { status: ok ? 200 : error.code === 'server_fault' ? 500 : 400, text: JSON.stringify(error) };
  });
  expect(faults).toEqual([]);
  await expectRefusedUnread(
    clientEventInputs[name],
    good,
    stackedAccents(30_000),
    async (input) => (await sockets[0].emitWithAck(name, input)).error,
  );

  for (const socket of sockets) {
    socket.emit(name).emit('error', 'made up').emit('no such event', good);
    expect(await socket.emitWithAck(name, good)).toMatchObject({ ok: true });
  }
});

test.each([null, 7, {}, ['a'], '\0', '\ud800'])('a socket with the token %j is refused', async (token) => {
  for (const server of servers)
    await expect(server.connect({ token })).rejects.toMatchObject({ data: { code: 'unauthorized' } });
});
