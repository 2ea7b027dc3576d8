import { batches } from '../collections';

const SOCKETS_AT_A_TIME = 50;

/**
 * Writing to hundreds of sockets would hold up every request, so it is spread over rounds of the event loop.
 * Whatever is sent meanwhile waits behind it, and each socket gets its events in order.
 */
export class SendQueue {
  private readonly waiting: (() => void)[] = [];

  add(socketIds: string[], send: (socketIds: string[]) => void): void {
    const isIdle = this.waiting.length === 0;
    for (const batch of batches(socketIds, SOCKETS_AT_A_TIME)) this.waiting.push(() => send(batch));
    if (isIdle) this.sendSome();
  }

  /** Settles once all that waits now has been sent. */
  caughtUp(): Promise<void> {
    return new Promise((resolve) => (this.waiting.length > 0 ? this.waiting.push(resolve) : resolve()));
  }

  private sendSome(): void {
    // A long queue goes faster, so that it cannot grow without end.
    for (const send of this.waiting.splice(0, Math.ceil(this.waiting.length / 200))) send();
    if (this.waiting.length > 0) setImmediate(() => this.sendSome());
  }
}
