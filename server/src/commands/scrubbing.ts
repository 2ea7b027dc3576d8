// SQLite zeroes a deleted row at once, but its words stay in three more places:
// - The search index keeps them until it is merged.
// - The write-ahead log keeps older forms of their pages until it is emptied.
// - A page that was split keeps stray copies, as do pages that an older version freed, until the file is rewritten.
import type { Services } from '../platform/context';
import type { Scrubber } from '../platform/database/engine';
import { readMeta, writeMeta } from '../platform/database/migrate';
import { SharedPass } from '../platform/shared-pass';
import { lastNight } from './last-night';

const SCRUB_EVERY = 10_000;
/** The next purge waits this long for each step of the last, so that a large index takes little of the server's time. */
const REST_PER_STEP = 1000;
const LAST_PURGE_MILLISECONDS = 5000;

/** Once for each night, also across restarts. A failure, such as a full disk, waits for the next night or start. */
function nightlyRewrites({ engine, clock, log }: Services, scrubber: Scrubber): () => Promise<void> {
  let triedFor: string | undefined;
  return async () => {
    const night = String(lastNight(clock.now()));
    if (night === triedFor) return;
    triedFor = night;
    try {
      if (night === (await readMeta(engine.db, 'rewrittenFor'))) return;
      await scrubber.rewrite();
      await writeMeta(engine.db, 'rewrittenFor', night);
    } catch (err) {
      log.error({ err }, 'database not rewritten');
    }
  };
}

/** Returns how to stop, which makes one last pass. A missed night's rewrite comes first, before any resident waits. */
export async function startScrubbing(services: Services): Promise<(() => void) | undefined> {
  const { engine, background } = services;
  const { scrubber } = engine;
  if (!scrubber) return undefined;

  const rewriteIfDue = nightlyRewrites(services, scrubber);
  const cutOff = new AbortController();
  let restUntil = 0;
  let isStopping = false;
  const passes = new SharedPass(async () => {
    try {
      if (isStopping || performance.now() >= restUntil) {
        const steps = await scrubber.purgeIndex(cutOff.signal);
        restUntil = performance.now() + steps * REST_PER_STEP;
      }
      if (!isStopping) await rewriteIfDue();
    } finally {
      await scrubber.emptyLog();
    }
  });
  const scrub = (): void => background.run(() => passes.run());

  await rewriteIfDue();
  const timer = setInterval(scrub, SCRUB_EVERY).unref();
  scrub();

  return () => {
    clearInterval(timer);
    isStopping = true;
    setTimeout(() => cutOff.abort(), LAST_PURGE_MILLISECONDS).unref();
    scrub();
  };
}
