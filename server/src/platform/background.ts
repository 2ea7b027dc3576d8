import type { Logger } from 'pino';

/** Work that no caller waits for. Its failures are logged, and shutdown waits for it. */
export class Background {
  private readonly running = new Set<Promise<unknown>>();

  constructor(private readonly log: Logger) {}

  run(work: () => unknown): void {
    const task = (async () => work())()
      .catch((err: unknown) => this.log.error({ err }, 'background work failed'))
      .finally(() => this.running.delete(task));
    this.running.add(task);
  }

  async idle(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running);
  }
}
