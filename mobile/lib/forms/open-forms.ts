// The forms that are on screen or still sending. It ties each to its draft, its photos and the connection.
import { dequal } from 'dequal';
import { t } from 'i18next';
import { hasCode } from '@/lib/api/http';
import { forgetPhoto, forgetUpload } from '@/lib/photos/draft-photos';
import { photosIn } from '@/lib/photos/form-photos';
import { isOffline, useConnection } from '@/lib/stores/connection.store';
import { drafts } from '@/lib/stores/drafts.store';
import { showProblem, showToast } from '@/lib/utils/toast';
import type { FormRunner } from './form-runner';
import { hasChanges, isBusy, isOpen, type Draft, type FormState } from './form-state';

interface OpenForm {
  draftKey: string | undefined;
  screens: number;
  /** The state that it would open in, on the draft as that is stored now. */
  reopen(): AnyState;
  stopFollowing(): void;
}

type AnyRunner = FormRunner<object>;
type AnyState = FormState<object>;

const forms = new Map<AnyRunner, OpenForm>();
/** The state that a form last took from another tab, which has stored it already. */
let takenFromOtherTab: AnyState | undefined;

/** The form that is already writing this draft, as when its screen was left during a send. */
export function findOpenForm<Values extends object>(draftKey: string): FormRunner<Values> | undefined {
  const [runner] =
    [...forms].find(([{ state }, form]) => form.draftKey === draftKey && state.phase !== 'saved') ?? [];
  return runner as FormRunner<Values> | undefined;
}

function draftOf(state: AnyState): Draft | undefined {
  const { values, attempt } = state;
  return hasChanges(state) || attempt ? { values, attempt } : undefined;
}

/** A form that is open in two tabs shows one draft, so that neither writes over the other, and it is sent once. */
function takeStoredDraft(runner: AnyRunner, { reopen }: OpenForm): void {
  takenFromOtherTab = { ...reopen(), savedId: runner.state.savedId };
  runner.store.setState(takenFromOtherTab, true);
}

/** False where another tab has typed during this form's send. What it typed outlasts that send. */
function keepDraft(draftKey: string, state: AnyState, before: AnyState): boolean {
  const draft = draftOf(state);
  if (state === takenFromOtherTab || (state.phase === before.phase && dequal(draft, draftOf(before))))
    return true;
  if (isBusy(before.phase) && !dequal(drafts.useAll.getState()[draftKey], draftOf(before))) return false;
  if (draft) drafts.save(draftKey, draft);
  else drafts.drop(draftKey);
  return true;
}

/** Another tab's draft may still show a photo that this form is done with. */
function releasePhoto(key: string): void {
  const drafted = Object.values(drafts.useAll.getState()).flatMap(({ values }) => photosIn(values));
  if (drafted.some((photo) => photo.key === key)) forgetUpload(key);
  else forgetPhoto(key);
}

function tidyPhotos(state: AnyState, before: AnyState): void {
  const kept = new Set(photosIn(state.values).map(({ key }) => key));
  for (const { key } of photosIn(before.values)) if (!kept.has(key)) releasePhoto(key);
  // An upload belongs to one item, and the server removes one that lies unused.
  const wentWithEarlier = state.notice === 'earlierSent' && before.attempt && !state.attempt;
  if (wentWithEarlier || hasCode(state.failure, 'photo_not_yours')) kept.forEach(forgetUpload);
}

function reportUnseen(state: AnyState, before: AnyState): void {
  if (state.savedId && !before.savedId) showToast(t('forms.sent'));
  else if (state.notice === 'earlierSent' && before.attempt) showToast(t('forms.earlierSent'));
  else if (state.failure && !state.attempt) showProblem(t('forms.notSentDraftKept'));
}

function closeIfIdle(runner: AnyRunner, form: OpenForm): void {
  const { phase, attempt, values } = runner.state;
  if (form.screens > 0 || isBusy(phase) || (attempt && form.draftKey)) return;
  form.stopFollowing();
  forms.delete(runner);
  if (!form.draftKey || phase === 'saved') for (const { key } of photosIn(values)) releasePhoto(key);
}

function follow(runner: AnyRunner, draftKey: string | undefined, reopen: () => AnyState): OpenForm {
  const stopFollowing = runner.store.subscribe((state, before) => {
    const isOvertaken = draftKey && !keepDraft(draftKey, state, before);
    tidyPhotos(state, before);
    if (form.screens === 0 && draftKey) reportUnseen(state, before);
    if (isOvertaken && isOpen(state.phase) && !hasChanges(state)) takeStoredDraft(runner, form);
    closeIfIdle(runner, form);
  });
  const form = { draftKey, reopen, screens: 0, stopFollowing };
  forms.set(runner, form);
  return form;
}

/** Call when a screen shows this form, and call what it returns when the screen goes. A send goes on without it. */
export function showForm<Values extends object>(
  shown: FormRunner<Values>,
  draftKey: string | undefined,
  reopen: () => FormState<Values>,
): () => void {
  const runner = shown as unknown as AnyRunner;
  const form = forms.get(runner) ?? follow(runner, draftKey, reopen);
  form.screens++;
  runner.dispatch({ type: 'reopened' });
  void runner.check();
  return () => {
    form.screens--;
    if (forms.has(runner)) closeIfIdle(runner, form);
  };
}

/** When the person signs out or leaves the estate. Their drafts stay as they were last stored. */
export function closeForms(): void {
  for (const [runner, form] of forms) {
    form.stopFollowing();
    if (runner.state.phase === 'preparing') void runner.cancel();
  }
  forms.clear();
}

useConnection.subscribe((now, before) => {
  if (isOffline(before) && !isOffline(now)) for (const runner of forms.keys()) void runner.check();
});

drafts.onChangeElsewhere((draftKey) => {
  for (const [runner, form] of forms)
    if (form.draftKey === draftKey && isOpen(runner.state.phase)) takeStoredDraft(runner, form);
});
