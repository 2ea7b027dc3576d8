import { rates, type RateName } from '@estate/contract';
// The package's index would load a limiter for every kind of store.
import RateLimiterMemory from 'rate-limiter-flexible/lib/RateLimiterMemory.js';
import { Refusal } from './errors';

/** Counts in this process's memory, so several processes each allow the full rate. */
export class RateLimiter {
  private readonly counters = Object.fromEntries(
    Object.entries(rates).map(([name, { count, seconds }]) => [
      name,
      new RateLimiterMemory({ points: count, duration: seconds }),
    ]),
  ) as Record<RateName, RateLimiterMemory>;

  constructor(private readonly enabled: boolean) {}

  async spend(rate: RateName, who: string): Promise<void> {
    if (!this.enabled) return;
    await this.counters[rate].consume(who).catch(() => {
      throw new Refusal('too_fast');
    });
  }

  /** The share of this period's count that is spent. */
  async shareSpent(rate: RateName, who: string): Promise<number> {
    return ((await this.counters[rate].get(who))?.consumedPoints ?? 0) / rates[rate].count;
  }

  /** For rates that count only failures: spend first, so that parallel tries count too, and refund a success. */
  async refund(rate: RateName, who: string): Promise<void> {
    if (this.enabled) await this.counters[rate].reward(who);
  }

  /**
   * Counts a guess only if `find` gives nothing, so a room full of people on one network can all be right at
   * once. The rate is checked again afterwards, so that parallel guesses learn no more than it allows.
   */
  async guess<Found>(
    rate: RateName,
    who: string,
    find: () => Promise<Found | undefined>,
  ): Promise<Found | undefined> {
    await this.requireRoom(rate, who);
    const found = await find();
    await (found === undefined ? this.spend(rate, who) : this.requireRoom(rate, who));
    return found;
  }

  private async requireRoom(rate: RateName, who: string): Promise<void> {
    const counted = await this.counters[rate].get(who);
    if (counted?.remainingPoints === 0 && counted.msBeforeNext > 0) throw new Refusal('too_fast');
  }
}
