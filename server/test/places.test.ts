import { limits } from '@estate/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { refusal, startServer, statusCounts } from './support/server';

const server = await startServer();
const CLINIC = { name: 'Linden Clinic', category: 'clinic', lat: 52.201234, lng: 21.004321 };

let estate, anna, ola, clinic, path;
beforeEach(async () => {
  estate = await server.foundEstate();
  [anna, ola] = [await estate.add('Anna'), await estate.add('Ola')];
  clinic = await anna.post('/places', CLINIC);
  path = `/places/${clinic.id}`;
});

const rate = (person, stars) => person.try.put(`${path}/rating`, { stars });
const names = async (person) => (await person.get('/places')).items.map(({ name }) => name);
const storedRatings = async () =>
  (await server.dump()).ratings.filter(({ placeId }) => placeId === clinic.id);
const neighbours = (count) => Promise.all(Array.from({ length: count }, (_, at) => estate.add(`N${at}`)));

describe('places', () => {
  test('neighbours see a new place, unrated and exactly where it was put', async () => {
    expect(await ola.get(path)).toEqual({
      ...CLINIC,
      id: clinic.id,
      creatorId: anna.id,
      ratingSum: 0,
      ratingCount: 0,
      averageRating: null,
      myStars: null,
      version: 1,
    });
  });

  test('the list starts with the nearest, and names are tidied', async () => {
    await ola.post('/places', { ...CLINIC, name: 'Pole', lat: -90, lng: 180 });
    await ola.post('/places', { ...CLINIC, name: '  Corner \n shop ', lat: 52.2, lng: 21 });
    expect(await names(anna)).toEqual(['Corner shop', 'Linden Clinic', 'Pole']);
  });

  test('sending the same place again adds it once', async () => {
    const send = () => ola.post('/places', { ...CLINIC, name: 'Bakery', clientId: 'once' });
    const [first, second] = await Promise.all([send(), send()]);
    expect(second.id).toBe(first.id);
    expect(await names(ola)).toEqual(['Linden Clinic', 'Bakery']);
  });

  test.each([
    ['name', ' '],
    ['name', 'x'.repeat(limits.placeName + 1)],
    ['name', 'a\0b'],
    ['category', 'pub'],
    ['lat', 90.1],
    ['lat', null],
    ['lng', -1e300],
  ])('a bad %s is refused by name (%#)', async (field, value) => {
    expect(await anna.try.post('/places', { ...CLINIC, [field]: value })).toEqual(
      refusal(400, 'invalid', { fields: { [field]: expect.any(String) } }),
    );
  });

  test('of those who race for the last room on the map, one gets it', async () => {
    const filler = { ...CLINIC, estateId: estate.id, creatorId: anna.id, ratingSum: 0, ratingCount: 0 };
    await server.services.engine.db
      .insertInto('places')
      .values(Array.from({ length: limits.places - 2 }, (_, at) => ({ ...filler, id: `filler-${at}` })))
      .execute();
    const replies = await Promise.all((await neighbours(6)).map((each) => each.try.post('/places', CLINIC)));
    expect(statusCounts(replies)).toEqual({ 200: 1, 409: 5 });
    expect(replies).toContainEqual(refusal(409, 'too_many_places'));
    expect(await names(anna)).toHaveLength(limits.places);
  });

  test('only its creator or an admin removes a place, and its ratings go with it', async () => {
    await rate(ola, 5);
    expect(await ola.try.delete(path)).toEqual(refusal(403, 'not_yours'));
    await anna.delete(path);
    expect(await ola.try.get(path)).toEqual(refusal(404, 'not_found'));
    expect(await rate(ola, 3)).toEqual(refusal(404, 'not_found'));
    expect(await storedRatings()).toEqual([]);

    await estate.admin.delete(`/places/${(await ola.post('/places', CLINIC)).id}`);
    expect(await names(ola)).toEqual([]);
  });

  test('another estate can neither see, rate nor remove it', async () => {
    const { admin: stranger } = await server.foundEstate();
    const replies = [await stranger.try.get(path), await rate(stranger, 1), await stranger.try.delete(path)];
    expect(statusCounts(replies)).toEqual({ 404: 3 });
    expect(await anna.get(path)).toEqual(clinic);
  });

  test('neighbours hear of each change', async () => {
    await server.settle();
    const socket = await server.connect(ola);
    await anna.post('/places', CLINIC);
    await rate(anna, 4);
    await anna.delete(path);
    expect(await socket.heard('changed')).toEqual(Array(3).fill({ topic: 'places' }));
  });
});

describe('ratings', () => {
  test('rating again replaces the old stars', async () => {
    await rate(ola, 4);
    expect((await rate(ola, 2)).body).toMatchObject({
      ratingSum: 2,
      ratingCount: 1,
      averageRating: 2,
      myStars: 2,
    });
    expect((await anna.get('/places')).items).toMatchObject([{ averageRating: 2, myStars: null }]);
  });

  test.each([
    [[5, 4, 4], 4.3],
    [[5, 5, 4], 4.7],
    [[5, 4, 4, 4], 4.3],
    [[...Array(7).fill(5), ...Array(13).fill(4)], 4.4],
  ])('the average of %j is %d', async (given, average) => {
    await Promise.all((await neighbours(given.length)).map((person, at) => rate(person, given[at])));
    expect((await anna.get(path)).averageRating).toBe(average);
  });

  test.each([0, 6, 2.5, '3', null, 1e20])('%j stars are refused', async (stars) => {
    expect(await rate(ola, stars)).toEqual(
      refusal(400, 'invalid', { fields: { stars: expect.any(String) } }),
    );
  });

  test('eight people who each send five ratings at once count once each', async () => {
    const people = await neighbours(8);
    const replies = await Promise.all(
      [1, 2, 3, 4, 5].flatMap((stars) => people.map((one) => rate(one, stars))),
    );
    expect(statusCounts(replies)).toEqual({ 200: 40 });
    const stored = await storedRatings();
    expect(stored).toHaveLength(8);
    expect(await anna.get(path)).toMatchObject({
      ratingCount: 8,
      ratingSum: stored.reduce((sum, { stars }) => sum + stars, 0),
    });
  });

  test('ratings that race a removal leave nothing behind', async () => {
    const people = await neighbours(6);
    const [replies] = await Promise.all([Promise.all(people.map((one) => rate(one, 3))), anna.delete(path)]);
    expect(replies.filter(({ status }) => status !== 200 && status !== 404)).toEqual([]);
    expect(await storedRatings()).toEqual([]);
  });

  test.each(['/me/membership', '/me'])(
    'after DELETE %s their place stays and their rating goes',
    async (exit) => {
      await rate(anna, 1);
      await Promise.all([rate(anna, 2), anna.delete(exit), rate(anna, 3), rate(ola, 5)]);
      expect(await ola.get(path)).toMatchObject({ ratingSum: 5, ratingCount: 1 });
      expect(await storedRatings()).toMatchObject([{ userId: ola.id }]);
    },
  );
});
