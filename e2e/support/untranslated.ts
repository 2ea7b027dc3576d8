// Arabic serves as the pseudo-language: a Latin letter that came neither from the server nor from the Arabic
// catalogue has bypassed that catalogue.
import { FORMER_RESIDENT } from '../../contract/src';
import { ar } from '../../contract/src/wording/ar';

const stringsIn = (value) =>
  typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(stringsIn);

/** Everything that is shown or read out. */
function wordsOnScreen() {
  const texts = [];
  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) texts.push(walker.currentNode.textContent);
  for (const name of ['aria-label', 'aria-valuetext', 'placeholder', 'alt', 'title'])
    for (const element of document.querySelectorAll(`[${name}]`)) texts.push(element.getAttribute(name));
  return texts;
}

/** Call it before the page loads in Arabic. The function returned lists the text that has bypassed the catalogue. */
export function watchForUntranslated(page) {
  const replies = [];
  const keep = (reply) => reply.url().includes('/api/') && replies.push(reply.json().catch(() => null));
  page.on('response', keep);

  return async () => {
    page.off('response', keep);
    // A code such as `open` or `lost_found` must not be shown as it came.
    const data = stringsIn(await Promise.all(replies)).filter(
      (each) => !/^[a-z_]+$/.test(each) && each !== FORMER_RESIDENT,
    );
    const known = [...data, ...stringsIn(ar).map((each) => each.replace(/\{\{\w+\}\}/g, ''))].join('\n');
    return (await page.evaluate(wordsOnScreen))
      .flatMap((each) => each.match(/\p{sc=Latin}+( \p{sc=Latin}+)*/gu) ?? [])
      .filter((run) => !/^\p{Lu}{1,4}$/u.test(run) && !known.includes(run));
  };
}
