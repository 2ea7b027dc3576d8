import { readdir } from 'node:fs/promises';
import { DAY, limits } from '@estate/contract';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { client } from './support/residents';
import { fetchPhoto, picture, refusal, startServer, tryUpload, uploadPhoto } from './support/server';

const server = await startServer();
let admin, anna, ola;
beforeEach(async () => {
  const estate = await server.foundEstate();
  [admin, anna, ola] = [estate.admin, await estate.add('Anna'), await estate.add('Ola')];
});

const inspect = async (url) => sharp(await (await fetchPhoto(anna, url)).arrayBuffer()).metadata();
const filesOf = async (url) =>
  (await readdir(server.services.photos.folder)).filter((name) => name.startsWith(url.split('/').at(-1)));

test('a photo is turned upright, shrunk, stripped and given a small copy', async () => {
  const original = picture(4000, 3000)
    .withExif({ IFD0: { Copyright: 'private' } })
    .withMetadata({ orientation: 6 });
  const { body } = await tryUpload(anna, await original.jpeg().toBuffer());
  expect(body).toMatchObject({
    width: 1200,
    height: 1600,
    placeholder: expect.stringMatching(/^[\w+/=]{20,40}$/),
  });
  const [full, small] = [await inspect(body.url), await inspect(body.listUrl)];
  expect([full.width, full.height, full.exif, full.orientation, small.height]).toEqual([
    1200,
    1600,
    undefined,
    undefined,
    800,
  ]);
});

test('a transparent PNG is stored on white', async () => {
  const clear = sharp({ create: { width: 8, height: 8, channels: 4, background: '#00000000' } });
  const { body } = await tryUpload(anna, await clear.png().toBuffer());
  const { channels } = await sharp(await (await fetchPhoto(anna, body.url)).arrayBuffer()).stats();
  expect(channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

test.each([
  ['an interlaced PNG', () => picture(5000, 3500).png({ progressive: true, compressionLevel: 1 })],
  ['a progressive JPEG', () => picture(3000, 3000).jpeg({ progressive: true, chromaSubsampling: '4:4:4' })],
  ['a 16-bit PNG', () => picture(3000, 3000).toColourspace('rgb16').png({ compressionLevel: 1 })],
  ['a WebP', () => picture(5000, 3500).webp({ effort: 0 })],
  ['a very wide PNG', () => picture(limits.pngWidth + 1, 2).png()],
])('%s that would not fit in memory is refused', async (_, make) => {
  expect(await tryUpload(anna, await make().toBuffer())).toEqual(refusal(413, 'photo_too_complex'));
});

test("a phone's 12 megapixels pass as a progressive JPEG too", async () => {
  const { body } = await tryUpload(anna, await picture(4032, 3024).jpeg({ progressive: true }).toBuffer());
  expect(body.width).toBe(limits.photoEdge);
});

test.each([
  ['HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1')],
  ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['nothing', Buffer.alloc(0)],
])('%s in a file named a.jpg is refused clearly', async (_, bytes) => {
  expect(await tryUpload(anna, bytes)).toEqual(refusal(400, 'photo_unreadable'));
});

test('a bad file holds up none of those sent with it', async () => {
  const good = await picture(300, 200).jpeg().toBuffer();
  const replies = await Promise.all(
    [good, Buffer.from('no photo'), good].map((bytes) => tryUpload(anna, bytes)),
  );
  expect(replies.map(({ body }) => body.width ?? body.code)).toEqual([300, 'photo_unreadable', 300]);
});

test('too many bytes or pixels, or no file, is refused', async () => {
  expect(await tryUpload(anna, Buffer.alloc(limits.photoBytes + 1))).toEqual(refusal(413, 'photo_too_large'));
  expect(await tryUpload(anna, await picture(8000, 7000).jpeg({ quality: 1 }).toBuffer())).toEqual(
    refusal(413, 'photo_too_large'),
  );
  expect((await anna.try.post('/uploads', {})).body.fields).toEqual({ file: 'Fill this in' });
});

test("a post uses only its author's uploads, which neighbours see only once it does", async () => {
  const url = await uploadPhoto(anna);
  expect(await ola.try.post('/posts', { text: 'x', photoUrls: [url] })).toEqual(
    refusal(400, 'photo_not_yours'),
  );
  expect((await fetchPhoto(ola, url)).status).toBe(404);
  expect((await anna.post('/posts', { text: 'x', photoUrls: [url] })).photoUrls).toEqual([url]);
  expect([(await fetchPhoto(ola, url)).status, (await fetchPhoto(client(server.url), url)).status]).toEqual([
    200, 401,
  ]);
  await ola.delete('/me/membership');
  expect((await fetchPhoto(ola, url)).status).toBe(403);
});

test('photos that are edited out, deleted or never used are removed', async () => {
  const [kept, dropped, unused] = [await uploadPhoto(anna), await uploadPhoto(anna), await uploadPhoto(anna)];
  const { id } = await anna.post('/posts', { text: 'x', photoUrls: [dropped, kept] });
  await anna.patch(`/posts/${id}`, { photoUrls: [kept] });
  await server.moveClock((limits.unusedUploadDays + 1) * DAY);
  expect((await Promise.all([kept, dropped, unused].map(filesOf))).map(({ length }) => length)).toEqual([
    2, 0, 0,
  ]);
  await anna.delete(`/posts/${id}`);
  await server.settle();
  expect(await filesOf(kept)).toEqual([]);
});

test("an admin can take a photo off a resident's post, but not put one on", async () => {
  const path = `/posts/${(await anna.post('/posts', { text: 'x', photoUrls: [await uploadPhoto(anna)] })).id}`;
  expect(await admin.try.patch(path, { photoUrls: [await uploadPhoto(admin)] })).toEqual(
    refusal(400, 'photo_not_yours'),
  );
  expect((await admin.patch(path, { photoUrls: [] })).photos).toEqual([]);
});
