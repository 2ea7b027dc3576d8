import { linesThatDiffer } from '@/lib/forms/differences';
import { mergeEdits } from '@/lib/forms/merging';

const withPhotos = (keys) => ({ photos: [...keys].map((key) => ({ key, uploaded: { url: key } })) });

test.each([
  ['each removes another', 'abc', 'bc', 'ac', 'c'],
  ['both remove the same', 'abc', 'bc', 'bc', 'bc'],
  ['each adds one', 'a', 'ax', 'ay', 'ayx'],
  ['one removes and the other adds', 'ab', 'b', 'aby', 'by'],
  ['one adds and the other removes', 'ab', 'abx', 'b', 'bx'],
])('photos are merged where %s', (_, base, mine, theirs, merged) => {
  const versions = { base: withPhotos(base), mine: withPhotos(mine), theirs: withPhotos(theirs) };
  expect(mergeEdits(versions)).toEqual(withPhotos(merged));
});

test('a nested object is merged by field, and fields that go together are not', () => {
  const base = { spot: { garage: 'A', covered: false }, free: false, price: '4', days: [1, 2] };
  const mine = { spot: { garage: 'B', covered: false }, free: false, price: '5', days: [1] };
  const theirs = { spot: { garage: 'A', covered: true }, free: true, price: '', days: [2] };
  expect(mergeEdits({ base, mine, theirs }, ['free', 'price'])).toEqual({
    ...mine,
    spot: { garage: 'B', covered: true },
  });
});

test('a field that differs is shown even where it reads the same, and a shared line is shown once', () => {
  const before = { buildingId: 'a', from: 1, to: 2, spot: { garage: 'A', covered: false } };
  const after = { buildingId: 'b', from: 3, to: 4, spot: { garage: 'A', covered: true } };
  const lines = {
    buildingId: ['Building', 'Alder House'],
    from: ['When', '3 to 4'],
    to: ['When', '3 to 4'],
    spot: { garage: ['Garage', 'A'], covered: ['Covered', true] },
  };
  expect(linesThatDiffer(before, after, lines)).toEqual([lines.buildingId, lines.from, lines.spot.covered]);
  expect(linesThatDiffer(after, after, lines)).toEqual([]);
});
