// These need control of the moment at which bytes arrive, so they write to the test server's socket themselves.
import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { startServer } from './support/server';

async function connectTo({ url }) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  await once(socket, 'connect');
  return socket;
}

const head = ({ token }, line, type, length) =>
  `${line.replace(' ', ' /api/v1')} HTTP/1.1\r\nhost: test\r\nauthorization: Bearer ${token}\r\n` +
  `content-type: ${type}\r\ncontent-length: ${length}\r\n\r\n`;

/** Sends the requests in one turn of the event loop, so that all are authorised before any writes. Gives their statuses. */
async function sendTogether(person, requests) {
  const sockets = await Promise.all(Object.keys(requests).map(() => connectTo(person)));
  await person.get('/health');
  return Promise.all(
    Object.entries(requests).map(async ([line, input], at) => {
      const body = JSON.stringify(input);
      sockets[at].write(head(person, line, 'application/json', body.length) + body);
      const [answer] = await once(sockets[at], 'data');
      sockets[at].destroy();
      return Number(String(answer).split(' ')[1]);
    }),
  );
}

test('an upload whose client hangs up at once does not hold up a shutdown', async () => {
  const server = await startServer();
  const { admin } = await server.foundEstate();
  const socket = await connectTo(server);
  const arrived = once(server.services.realtime.io.httpServer, 'request');
  socket.write(`${head(admin, 'POST /uploads', 'multipart/form-data; boundary=b', 900_000)}--b\r\n`);
  (await arrived)[0].destroy();
  socket.destroy();
  await expect(server.close()).resolves.toBeUndefined();
});

test('a rename or a join that races the deletion of the account leaves no trace', async () => {
  const server = await startServer();
  const { joinCode: code, buildings, add } = await server.foundEstate();
  const displayName = 'Zenobia';
  const statuses = [
    ...(await sendTogether(await add('Ola'), { 'DELETE /me': {}, 'PATCH /me': { displayName } })),
    ...(await sendTogether(await server.signIn('Jan'), {
      'DELETE /me': {},
      'POST /join': { code, displayName, buildingId: buildings[0].id, unit: '9' },
    })),
  ];
  expect(statuses.filter((status) => status >= 500)).toEqual([]);
  const { users, memberships } = await server.dump();
  expect(users.map((user) => user.displayName).sort()).toEqual(['', '', 'Marta Lis']);
  expect(memberships).toHaveLength(1);
});

test('a device that registers as its session ends is not kept', async () => {
  const server = await startServer();
  const { admin } = await server.foundEstate();
  const statuses = await sendTogether(admin, {
    'PUT /devices': { pushToken: 'token', platform: 'ios' },
    'DELETE /auth/session': {},
  });
  expect([200, 401]).toContain(statuses[0]);
  expect((await server.dump()).devices).toEqual([]);
});
