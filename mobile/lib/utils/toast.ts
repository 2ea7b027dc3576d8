import { reloadAppAsync } from 'expo';
import { t } from 'i18next';
import { Keyboard } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { UnansweredWrite } from '@/lib/api/http';
import { haptics } from '@/lib/device/haptics';
import { Declined, formatFailure, OutdatedApp } from '@/lib/i18n/failures';
import { useSession } from '@/lib/stores/session.store';
import { confirm } from './confirm';

// The library moves a toast that is showing when an offset changes, and not when only its position does.
const AT_TOP = { position: 'top', bottomOffset: 0 } as const;
const AT_BOTTOM = { position: 'bottom', topOffset: 0 } as const;

let latestType: string | undefined;

function show(toast: ToastShowParams): void {
  latestType = toast.type;
  Toast.show(toast);
}

/** News of an earlier success would cover a refusal, or pass for its outcome. */
export function hideSuccessToast(): void {
  if (latestType === 'done') Toast.hide();
}

/** What one person was told is not for whoever holds the phone next. Returns the function that stops watching. */
export function hideToastOnSignOut(): () => void {
  return useSession.subscribe(({ session }, before) => {
    if (before.session && !session) Toast.hide();
  });
}

/** What came of a tap shows near the thumb, unless Android's keyboard might hide it there. */
function showOutcome(toast: ToastShowParams): void {
  const place = Keyboard.isVisible() ? AT_TOP : AT_BOTTOM;
  show({ ...toast, ...place, onPress: () => Toast.hide() });
}

export function showToast(text: string, { detail }: { detail?: string } = {}): void {
  showOutcome({ type: 'done', text1: text, text2: detail, visibilityTime: 2000 });
}

export function showProblem(text: string): void {
  haptics.failure();
  showOutcome({ type: 'problem', text1: text, visibilityTime: 3500 });
}

async function offerReload({ message: body }: OutdatedApp): Promise<void> {
  if (await confirm({ title: t('install.newVersion'), body, action: t('install.reload') }))
    await reloadAppAsync();
}

/** Saying no to a question is no failure, and shows nothing. */
export function showFailure(error: unknown): void {
  if (error instanceof OutdatedApp) void offerReload(error);
  else if (error instanceof UnansweredWrite) showProblem(t('common.unanswered'));
  else if (!(error instanceof Declined)) showProblem(formatFailure(error));
}

/** News from someone else comes from the top, as the phone's own notifications do. */
export function showBanner(headline: string, detail: string, onOpen: () => void): void {
  show({
    type: 'alert',
    text1: headline,
    text2: detail,
    visibilityTime: 4000,
    ...AT_TOP,
    onPress() {
      Toast.hide();
      onOpen();
    },
  });
}
