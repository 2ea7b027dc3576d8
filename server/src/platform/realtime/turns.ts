const TURN_MILLISECONDS = 20;

/** Spaces out the apps that catch up together, as after a restart. One that connects alone does not wait. */
export class Turns {
  private readonly given = new Map<string, number>();
  private next = 0;

  /** The milliseconds until this person's turn. Connecting again gives no second one, so no one can lengthen the queue. */
  waitFor(userId: string, now: number): number {
    if (this.next <= now) {
      this.given.clear();
      this.next = now;
    }
    if (!this.given.has(userId)) {
      this.given.set(userId, this.next);
      this.next += TURN_MILLISECONDS;
    }
    return Math.max(0, Math.round((this.given.get(userId) ?? now) - now));
  }
}
