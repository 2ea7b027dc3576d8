import { cards, expect } from './app';

/** The conflict shows just these words, and this many photos. */
export async function expectTheirs(page, words, photos = 0) {
  const theirs = cards(page, 'their-changes');
  // Isolating marks keep names apart in a line, and are not seen.
  const readWords = async () =>
    (await theirs.innerText())
      .replace(/\p{Cf}/gu, '')
      .replace(/\s+/g, ' ')
      .trim();
  await expect.poll(readWords).toEqual(typeof words === 'string' ? words : expect.stringMatching(words));
  const loaded = (images) => images.filter((image) => image.naturalWidth > 0).length;
  await expect.poll(() => theirs.locator('img[src^="blob:"][alt^="Photo"]').evaluateAll(loaded)).toBe(photos);
}
