/**
 * The states of a form, and what each event does to them. What is on the screen is what is saved:
 *
 * - Values change only when their owner types, discards or settles a conflict, or once they are stored.
 * - A request that has left is an attempt. No second one leaves until the server has said what became of it.
 * - Each attempt has an id of its own, so a create never turns into an edit.
 */
import { dequal } from 'dequal';

export type Phase =
  | 'editing'
  /** Locked. Photos are going up, and the request has not left. */
  | 'preparing'
  /** Locked. The request is on its way. */
  | 'sending'
  /** Locked. It got no reply or was cancelled, and the server is being asked what became of it. */
  | 'checking'
  /** The server could not be asked. Typing goes on, and it is asked again before the next send. */
  | 'unsure'
  /** Locked. Someone else has changed the item, and the person must choose. */
  | 'conflict'
  | 'saved';

/** What a form starts from: blank values, or an item as it is stored. */
export interface Base<Values> {
  values: Values;
  version?: number;
}

export interface Attempt<Values> {
  clientId: string;
  values: Values;
}

export interface Draft<Values = unknown> {
  values: Values;
  attempt: Attempt<Values> | null;
}

export interface FormState<Values> extends Draft<Values> {
  phase: Phase;
  base: Base<Values>;
  /** In a conflict, the item as it is stored now. */
  theirs: Base<Values> | null;
  savedId: string | null;
  notice: 'restored' | 'earlierSent' | null;
  failure: unknown;
}

/** What became of an attempt. */
export type Outcome<Values> =
  | { is: 'stored'; id: string; item?: Base<Values> }
  | { is: 'notStored' }
  | { is: 'overtaken'; theirs: Base<Values> };

export type FormEvent<Values> =
  | { type: 'typed'; values: Values }
  | { type: 'reopened' | 'submitted' | 'discarded' | 'keptMine' | 'tookTheirs' }
  | { type: 'left'; attempt: Attempt<Values> }
  /** With no failure, the person cancelled. */
  | { type: 'stopped'; failure: unknown }
  | { type: 'refused' | 'unreachable'; failure: unknown }
  | { type: 'answered'; clientId: string; outcome: Outcome<Values> };

/** The two sides of a conflict, and what both started from. */
export type Versions<Values> = Record<'base' | 'mine' | 'theirs', Values>;

export interface FormRules<Values> {
  /** Makes the form a composer, which takes typing while it sends. Gives what remains once `sent` is stored. */
  withoutSent?(sent: Values, now: Values): Values;
  /** An edit's values once its owner keeps their changes in a conflict. */
  merge?(versions: Versions<Values>): Values;
}

export function openForm<Values>(base: Base<Values>, draft?: Draft<Values>): FormState<Values> {
  const { values = base.values, attempt = null } = draft ?? {};
  const phase = attempt ? 'unsure' : 'editing';
  return { phase, base, values, attempt, theirs: null, savedId: null, notice: null, failure: null };
}

export const isBusy = (phase: Phase): boolean => ['preparing', 'sending', 'checking'].includes(phase);
export const isOpen = (phase: Phase): boolean => phase === 'editing' || phase === 'unsure';

export function hasChanges<Values>({ phase, values, base }: FormState<Values>): boolean {
  return phase !== 'saved' && !dequal(values, base.values);
}

/** The fields of `after` that differ from `before`. If one of `together` does, they all count. */
export function changedFields<Values extends object>(
  before: Values,
  after: Values,
  together: (keyof Values)[] = [],
): Partial<Values> {
  const differs = (name: keyof Values): boolean => !dequal(before[name], after[name]);
  const names = (Object.keys(after) as (keyof Values)[]).filter(
    (name) => differs(name) || (together.includes(name) && together.some(differs)),
  );
  return Object.fromEntries(names.map((name) => [name, after[name]])) as Partial<Values>;
}

function afterStoring<Values>(
  state: FormState<Values>,
  sent: Values,
  { id, item: base = state.base }: Extract<Outcome<Values>, { is: 'stored' }>,
  { withoutSent }: FormRules<Values>,
): FormState<Values> {
  const isAllSent = dequal(sent, state.values);
  if (withoutSent) {
    const values = isAllSent ? base.values : withoutSent(sent, state.values);
    return { ...openForm(base), values, savedId: id };
  }
  // Someone who has opened the form again is there to write something new, and is not led away.
  if (isAllSent && state.notice === 'restored') return { ...openForm(base), notice: 'earlierSent' };
  if (isAllSent) return { ...state, phase: 'saved', attempt: null, savedId: id, notice: null, failure: null };
  const phase = state.phase === 'preparing' ? 'preparing' : 'editing';
  return { ...state, phase, base, attempt: null, notice: 'earlierSent', failure: null };
}

function afterAnswer<Values>(
  state: FormState<Values>,
  sent: Values,
  outcome: Outcome<Values>,
  rules: FormRules<Values>,
): FormState<Values> {
  if (outcome.is === 'stored') return afterStoring(state, sent, outcome, rules);
  const phase = state.phase === 'preparing' ? 'preparing' : 'editing';
  if (outcome.is === 'notStored') return { ...state, phase, attempt: null };
  const { theirs } = outcome;
  // A change to something that this form does not show is no conflict.
  if (dequal(theirs.values, state.base.values)) return { ...state, phase, attempt: null, base: theirs };
  return { ...state, phase: 'conflict', attempt: null, theirs, failure: null };
}

/** An event that does not belong in the present phase changes nothing. */
export function nextState<Values extends object>(
  state: FormState<Values>,
  event: FormEvent<Values>,
  rules: FormRules<Values> = {},
): FormState<Values> {
  const { phase, base, attempt, theirs } = state;
  const open = attempt ? 'unsure' : 'editing';
  switch (event.type) {
    case 'typed':
      if (!isOpen(phase) && !rules.withoutSent) return state;
      return { ...state, values: event.values, failure: null };
    case 'reopened':
      return hasChanges(state) ? { ...state, notice: 'restored' } : state;
    case 'submitted':
      if (!isOpen(phase)) return state;
      return { ...state, phase: 'preparing', savedId: null, notice: null, failure: null };
    case 'left':
      return phase === 'preparing' && !attempt
        ? { ...state, phase: 'sending', attempt: event.attempt }
        : state;
    case 'refused':
      return phase === 'sending'
        ? { ...state, phase: 'editing', attempt: null, failure: event.failure }
        : state;
    case 'stopped':
      if (!isBusy(phase)) return state;
      return { ...state, phase: phase === 'sending' ? 'checking' : open, failure: event.failure };
    case 'unreachable':
      return phase === 'checking' ? { ...state, phase: 'unsure', failure: event.failure } : state;
    case 'answered':
      return attempt?.clientId === event.clientId
        ? afterAnswer(state, attempt.values, event.outcome, rules)
        : state;
    case 'discarded':
      return openForm(base, { values: base.values, attempt });
    case 'tookTheirs':
      return theirs ? openForm(theirs) : state;
    case 'keptMine':
      if (!theirs || !rules.merge) return state;
      return {
        ...openForm(theirs),
        values: rules.merge({ base: base.values, mine: state.values, theirs: theirs.values }),
      };
  }
}
