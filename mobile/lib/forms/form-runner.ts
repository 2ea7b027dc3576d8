import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  isOpen,
  nextState,
  type Attempt,
  type Base,
  type FormEvent,
  type FormRules,
  type FormState,
  type Outcome,
} from './form-state';

/** All that a form needs from the world outside it. */
export interface FormPorts<Values> extends FormRules<Values> {
  newClientId(): string;
  /** What must be done before the request can leave, such as uploading photos. */
  prepare(values: Values): Promise<unknown>;
  /** Gives the stored item's id. */
  send(attempt: Attempt<Values>, base: Base<Values>, signal: AbortSignal): Promise<string>;
  /** Whether this failure of `send` leaves open what is stored. */
  needsChecking(failure: unknown): boolean;
  findOut(attempt: Attempt<Values>, base: Base<Values>): Promise<Outcome<Values>>;
}

/** Does the sending and asking that the states of `form-state.ts` call for. It can outlive its screen. */
export class FormRunner<Values extends object> {
  readonly store: StoreApi<FormState<Values>>;
  private sending = new AbortController();

  constructor(
    state: FormState<Values>,
    private ports: FormPorts<Values>,
  ) {
    this.store = createStore(() => state);
  }

  get state(): FormState<Values> {
    return this.store.getState();
  }

  connect(ports: FormPorts<Values>): void {
    this.ports = ports;
  }

  dispatch(event: FormEvent<Values>): void {
    this.store.setState(nextState(this.state, event, this.ports), true);
  }

  async submit(): Promise<void> {
    if (!isOpen(this.state.phase)) return;
    const { signal } = (this.sending = new AbortController());
    const { values } = this.state;
    const isWanted = (): boolean => !signal.aborted && this.state.phase === 'preparing';
    this.dispatch({ type: 'submitted' });
    try {
      await this.settleAttempt();
      if (isWanted()) await this.ports.prepare(values);
    } catch (failure) {
      if (isWanted()) this.dispatch({ type: 'stopped', failure });
    }
    if (isWanted()) await this.send({ clientId: this.ports.newClientId(), values }, signal);
  }

  cancel(): Promise<void> {
    return this.stop({ type: 'stopped', failure: null });
  }

  discard(): Promise<void> {
    return this.stop({ type: 'discarded' });
  }

  /** Asks what became of an attempt that has had no answer. */
  async check(): Promise<void> {
    const { phase, attempt } = this.state;
    if (phase !== 'checking' && phase !== 'unsure') return;
    await this.settleAttempt().catch((failure: unknown) => {
      if (this.state.attempt === attempt) this.dispatch({ type: 'unreachable', failure });
    });
  }

  private stop(event: FormEvent<Values>): Promise<void> {
    this.sending.abort();
    this.dispatch(event);
    return this.check();
  }

  private async send(attempt: Attempt<Values>, signal: AbortSignal): Promise<void> {
    const { base } = this.state;
    this.dispatch({ type: 'left', attempt });
    try {
      const id = await this.ports.send(attempt, base, signal);
      if (!signal.aborted)
        this.dispatch({ type: 'answered', clientId: attempt.clientId, outcome: { is: 'stored', id } });
    } catch (failure) {
      if (signal.aborted) return;
      this.dispatch({ type: this.ports.needsChecking(failure) ? 'stopped' : 'refused', failure });
      await this.check();
      // Only the version was out of date, so there is nothing for the person to decide.
      const { phase, notice, base: now } = this.state;
      if (!signal.aborted && phase === 'editing' && !notice && now.version !== base.version)
        await this.submit();
    }
  }

  private async settleAttempt(): Promise<void> {
    const { attempt, base } = this.state;
    if (!attempt) return;
    const outcome = await this.ports.findOut(attempt, base);
    this.dispatch({ type: 'answered', clientId: attempt.clientId, outcome });
  }
}
