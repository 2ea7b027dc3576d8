import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { FormStatus } from '@/hooks/useRunningForm';
import { guardBrowserExit } from '@/lib/device/browser-exit';
import { confirmDiscarding } from '@/lib/forms/leaving';

export interface FormLifecycleProps {
  form: FormStatus;
  /** Called only while the form's screen is in front, so that it may navigate. */
  onSaved(id: string): unknown;
}

/** Asks before changes are left behind, by any kind of Back, and says when the form is saved. It draws nothing. */
export function FormLifecycle({ form, onSaved }: FormLifecycleProps): null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const wouldLose = form.hasChanges && !form.keepsDraft;

  usePreventRemove(wouldLose, ({ data }) => {
    void confirmDiscarding(form).then((agreed) => agreed && navigation.dispatch(data.action));
  });
  const mayLeave = useEffectEvent(() => confirmDiscarding(form));
  const isInFront = useEffectEvent(() => isFocused);
  useEffect(() => {
    if (!wouldLose) return;
    return guardBrowserExit(
      () => mayLeave(),
      () => isInFront(),
    );
  }, [wouldLose]);

  const reported = useRef(form.savedId);
  const report = useEffectEvent(onSaved);
  useEffect(() => {
    if (!isFocused || reported.current === form.savedId) return;
    reported.current = form.savedId;
    if (form.savedId) report(form.savedId);
  }, [form.savedId, isFocused]);
  return null;
}
