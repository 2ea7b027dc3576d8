/**
 * Runs in a page before the app, and notes what the app has begun and not finished: requests, scripts, a socket
 * that has not been welcomed, and short timers such as the pause after typing. It gives the page `untilIdle`, which
 * resolves once none of that is left and nothing shows that it is loading.
 */
export function trackPendingWork() {
  if (globalThis.untilIdle) return;
  const LONGEST_TIMER = 500;
  // Tests hold replies back and silence sockets on purpose, so nothing is waited for longer than this.
  const HELD_BACK_AFTER = 3000;
  const { setTimeout, clearTimeout, requestAnimationFrame, fetch, WebSocket } = globalThis;
  const { send } = XMLHttpRequest.prototype;
  const pending = new Set();

  function begin(work = {}) {
    const end = () => void pending.delete(work);
    pending.add(work);
    setTimeout(end, HELD_BACK_AFTER);
    return end;
  }

  globalThis.setTimeout = function tracked(work, wait = 0, ...rest) {
    const timer = setTimeout(work, wait, ...rest);
    // A test's clock takes this function's place, and then ticks by it for ever.
    if (wait <= LONGEST_TIMER && globalThis.setTimeout === tracked) setTimeout(begin(timer), wait);
    return timer;
  };
  globalThis.clearTimeout = (timer) => {
    pending.delete(timer);
    clearTimeout(timer);
  };

  globalThis.fetch = (...request) => fetch(...request).finally(begin());
  XMLHttpRequest.prototype.send = function (body) {
    this.addEventListener('loadend', begin());
    send.call(this, body);
  };

  globalThis.WebSocket = class extends WebSocket {
    constructor(...address) {
      super(...address);
      const end = begin();
      this.addEventListener('message', ({ data }) => String(data).includes('"welcome"') && end());
      this.addEventListener('close', end);
    }
  };

  new MutationObserver((changes) => {
    for (const node of changes.flatMap(({ addedNodes }) => [...addedNodes]))
      if (node instanceof HTMLScriptElement && node.src) {
        const end = begin();
        for (const outcome of ['load', 'error']) node.addEventListener(outcome, end);
      }
  }).observe(document, { childList: true, subtree: true });

  // A bar with a value shows an upload, which a test may leave unfinished. A long list ends in a spinner, out of sight.
  const LOADING = '[role="progressbar"]:not([aria-valuenow], [aria-hidden="true"])';
  const isLoading = () =>
    [...document.querySelectorAll(LOADING)].some(
      (sign) => sign.checkVisibility() && sign.getBoundingClientRect().top < innerHeight,
    );

  globalThis.untilIdle = async () => {
    const patience = AbortSignal.timeout(30_000);
    // One step leads to the next through a render or a measurement, which takes up to two frames.
    for (let idleFrames = 0; idleFrames < 3;) {
      await new Promise((resolve) => requestAnimationFrame(resolve));
      idleFrames = pending.size > 0 || isLoading() ? 0 : idleFrames + 1;
      if (patience.aborted)
        throw new Error(isLoading() ? 'The screen is still loading.' : 'The app never rests.');
    }
  };
}
