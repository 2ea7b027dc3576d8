/** Runs some work one pass at a time. Calls that are made during a pass share the one after it. */
export class SharedPass {
  private running: Promise<void> = Promise.resolve();
  private queued?: Promise<void>;

  constructor(private readonly work: () => Promise<void>) {}

  run(): Promise<void> {
    const pass = (): Promise<void> => {
      this.queued = undefined;
      return this.work();
    };
    this.queued ??= this.running = this.running.then(pass, pass);
    return this.queued;
  }
}
