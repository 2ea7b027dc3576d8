// Asks for what the Feed opens with while the app's script is still downloading.
// lib/device/first-replies.web.ts hands the replies to the app.
(() => {
  const session = JSON.parse(localStorage.getItem('vault:session'));
  // With a service worker the script is on the device, and there is no wait to fill.
  if (location.pathname !== '/' || !session?.estateId || navigator.serviceWorker?.controller) return;
  const { token } = session;
  // After any failure the app asks again itself, and deals with the answer.
  const ask = (path) =>
    fetch(`/api/v1${path}`, {
      headers: { Authorization: `Bearer ${token}` },
      signal: AbortSignal.timeout(5000),
    })
      .then((reply) => (reply.ok ? reply.json() : undefined))
      .catch(() => undefined);
  const paths = ['/me', '/posts', '/posts/important', '/members/new', '/parking/summary'];
  globalThis.firstReplies = { token, byPath: new Map(paths.map((path) => [path, ask(path)])) };
})();
