import assert from 'node:assert/strict';
import { createInterface } from 'node:readline';
import { stop } from './shell.js';

/** @param {import('node:stream').Readable} output */
export async function addressIn(output) {
  for await (const line of createInterface(output)) {
    const url = /ready at (\S+)/.exec(line)?.[1];
    if (url) return url;
  }
  return stop('The server stopped before it was ready.');
}

/**
 * @param {string} url
 * @param {string} [token]
 * @returns {(path: string, body?: object, method?: string) => Promise<any>} By default a GET, or a POST of the body.
 */
function caller(url, token) {
  return async (path, body, method = body ? 'POST' : 'GET') => {
    const response = await fetch(`${url}/api/v1${path}`, {
      method,
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    assert.ok(response.ok, `${path} answered ${response.status} ${text}`);
    return text && JSON.parse(text);
  };
}

/**
 * @param {string} url
 * @param {string} idToken
 */
export async function signIn(url, idToken) {
  const { token, user } = await caller(url)('/auth/session', { idToken });
  return { ...user, token, call: caller(url, token) };
}

/**
 * On a running demo: loads the web app, mentions a neighbour in a post, and lends them a parking spot.
 * @param {string} url
 */
export async function doMainJob(url) {
  const script = /<script src="([^"]+)"/.exec(await (await fetch(url)).text())?.[1];
  assert.ok(script, 'The web app is missing.');
  assert.match((await fetch(url + script)).headers.get('content-type') ?? '', /javascript/);

  const lender = await signIn(url, 'sample-lender');
  const borrower = await signIn(url, 'sample-borrower');
  const mention = `@${borrower.displayName}`;
  const post = await lender.call('/posts', {
    text: `${mention} my spot is free`,
    mentions: [{ userId: borrower.id, start: 0, end: mention.length }],
  });
  assert.equal((await borrower.call('/posts')).items[0].id, post.id);
  // The demo's own jobs also write to the inbox, at any moment after it starts.
  /** @type {{ items: { kind: string, link: string }[] }} */
  const inbox = await borrower.call('/notifications');
  assert.equal(inbox.items.find(({ link }) => link.includes(post.id))?.kind, 'mention');

  const day = new Date(Date.now() + 200 * 86_400_000).toISOString().slice(0, 10);
  const hours = { from: `${day}T08:00`, to: `${day}T18:00` };
  const offer = await lender.call('/parking/offers', { spotLabel: 'Z-99', ...hours });
  const request = await borrower.call('/parking/requests', { offerId: offer.id, ...hours });
  await lender.call(`/parking/offers/${offer.id}/accept`, { requestId: request.id });
  assert.equal((await borrower.call(`/parking/offers/${offer.id}`)).status, 'taken');
}
