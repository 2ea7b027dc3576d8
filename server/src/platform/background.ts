import type { Logger } from 'pino';

/** The work under way, which shutdown waits for. */
export class Background {
  private readonly running = new Set<Promise<unknown>>();

  constructor(private readonly log: Logger) {}

  /** For work that no caller waits for. Its failures are logged. */
  run(work: () => unknown): void {
    this.waitFor((async () => work())()).catch((err: unknown) =>
      this.log.error({ err }, 'background work failed'),
    );
  }

  waitFor<Result>(task: Promise<Result>): Promise<Result> {
    const forget = (): boolean => this.running.delete(task);
    this.running.add(task);
    task.then(forget, forget);
    return task;
  }

  async idle(): Promise<void> {
    while (this.running.size > 0) await Promise.allSettled(this.running);
  }
}
