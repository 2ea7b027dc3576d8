import { once } from 'node:events';
import { mkdir, readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { connect } from 'node:net';
import path from 'node:path';
import { DAY, HOUR, limits } from '@estate/contract';
import { afterEach, expect, test, vi } from 'vitest';
import { newId } from '../src/platform/ids';
import { eventually } from './support/processes';
import { picture, refusal, startServer, statusCounts, tryUpload, uploadPhoto } from './support/server';

const server = await startServer({ env: { LOG_LEVEL: 'silent' } });
const { photos, engine } = server.services;
const jpeg = await picture().jpeg().toBuffer();
afterEach(() => vi.restoreAllMocks());

/** An upload whose body never ends. Destroy it to hang up. */
function stalledUpload({ url, headers }) {
  const upload = request(`${url}/api/v1/uploads`, {
    method: 'POST',
    agent: false,
    headers: { ...headers, 'content-type': 'multipart/form-data; boundary=b' },
  });
  upload.on('error', () => {});
  upload.write('--b\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nstart');
  return upload;
}

/** The function returned counts the uploads whose bodies the server is reading. */
function watchReading() {
  const requests = [];
  server.http.on('request', (each) => requests.push(each));
  return () => requests.filter((each) => each.readableFlowing && !each.complete && !each.destroyed).length;
}

async function addEarlierUploads(estate, count, itemId) {
  const row = { estateId: estate.id, ownerId: estate.admin.id, itemId, position: 0, discarded: 0 };
  const stored = { ...row, width: 1, height: 1, placeholder: '', createdAt: server.now() };
  const rows = Array.from({ length: count }, () => ({ ...stored, id: newId(server.now()) }));
  await engine.db.insertInto('uploads').values(rows).execute();
}

test("a few bodies are read at once, and one member's stalled uploads hold up nobody else", async () => {
  const { admin, add } = await server.foundEstate();
  const [ola, ...others] = await Promise.all(['Ola', 'Jan', 'Ewa', 'Adam'].map((name) => add(name)));
  const reading = watchReading();

  const stalled = Array.from({ length: 10 }, () => stalledUpload(admin));
  await eventually(reading).toBe(limits.uploadsAtOncePerMember);
  const sixPhotos = await Promise.all(Array.from({ length: limits.postPhotos }, () => uploadPhoto(ola)));
  expect((await ola.post('/posts', { text: 'Six', photoUrls: sixPhotos })).photos).toHaveLength(6);
  expect(reading()).toBe(limits.uploadsAtOncePerMember);

  stalled.push(...[...others, ...others].map(stalledUpload));
  await eventually(reading).toBe(limits.uploadsAtOnce);
  const waiting = tryUpload(ola, jpeg);
  await ola.get('/me');
  expect(reading()).toBe(limits.uploadsAtOnce);

  for (const upload of stalled) upload.destroy();
  expect((await waiting).status).toBe(200);
  expect((await tryUpload(admin, jpeg)).status).toBe(200);
});

test("a member's line has an end", async () => {
  const { admin } = await server.foundEstate();
  const stalled = Array.from({ length: limits.uploadsInLinePerMember + 1 }, () => stalledUpload(admin));
  const [response] = await Promise.any(stalled.map((upload) => once(upload, 'response')));
  expect(response.statusCode).toBe(429);
  for (const upload of stalled) upload.destroy();
  await server.settle();
});

test('the limit on unused photos holds when they all come at once', async () => {
  const estate = await server.foundEstate();
  await addEarlierUploads(estate, limits.unusedUploads - 3, null);
  const replies = await Promise.all(Array.from({ length: 20 }, () => tryUpload(estate.admin, jpeg)));
  expect(statusCounts(replies)).toEqual({ 200: 3, 429: 17 });
});

test("photos in use count towards the day's limit too", async () => {
  const estate = await server.foundEstate();
  await addEarlierUploads(estate, limits.uploadsPerDay - 1, 'a post');
  expect((await tryUpload(estate.admin, jpeg)).status).toBe(200);
  expect(await tryUpload(estate.admin, jpeg)).toEqual(refusal(429, 'too_many_photos_today'));
  await server.moveClock(DAY);
  expect((await tryUpload(estate.admin, jpeg)).status).toBe(200);
});

test('a nearly full disk takes text and no photos', async () => {
  const { admin } = await (
    await startServer({ env: { DISK_RESERVE_MB: '1000000000', LOG_LEVEL: 'silent' } })
  ).foundEstate();
  expect(await tryUpload(admin, jpeg)).toEqual(refusal(507, 'no_room_for_photos'));
  expect((await admin.try.post('/posts', { text: 'Still here' })).status).toBe(200);
});

test('the sweep removes what a killed upload or restore left, and no photo that it does not know', async () => {
  const { admin } = await server.foundEstate();
  await photos.save('of-another-database', { full: jpeg, list: jpeg });
  const before = await readdir(photos.folder);

  // The files are written, and then nothing more happens.
  const save = photos.save.bind(photos);
  vi.spyOn(photos, 'save').mockImplementationOnce((...file) =>
    save(...file).then(() => Promise.reject(new Error())),
  );
  vi.spyOn(photos, 'remove').mockRejectedValueOnce(new Error('Killed'));
  await tryUpload(admin, jpeg);
  await mkdir(path.join(photos.folder, 'restoring-AbC123', 'tables'), { recursive: true });
  expect(await readdir(photos.folder)).toHaveLength(before.length + 3);

  await server.moveClock(HOUR);
  expect(await readdir(photos.folder)).toEqual(before);
});

test('a client that asks for photos and reads none costs little, and is cut off', async () => {
  const { admin } = await server.foundEstate();
  const url = await uploadPhoto(admin);
  const read = vi.spyOn(photos, 'read').mockResolvedValue(Buffer.alloc(64 * 2 ** 20));
  const usualTimeout = server.http.timeout;
  expect(usualTimeout).toBeGreaterThan(0);

  server.http.timeout = 1000;
  const client = connect(Number(new URL(server.url).port), '127.0.0.1').pause();
  const [accepted] = await once(server.http, 'connection');
  client.write(
    `GET ${url} HTTP/1.1\r\nhost: a\r\nauthorization: ${admin.headers.authorization}\r\n\r\n`.repeat(20),
  );
  await once(accepted, 'close');
  server.http.timeout = usualTimeout;
  client.destroy();
  // Cutting off the first reply may let the second begin.
  expect(read.mock.calls.length).toBeLessThanOrEqual(2);
});
