import type { ReactNode } from 'react';
import { StickyBar } from '@/components/layout/ScreenFrame';
import { ActionButton } from '@/components/ui/ActionButton';
import { FormLifecycle, type FormLifecycleProps } from './FormLifecycle';
import { SendingStatus } from './SendingStatus';

interface FormBarProps extends FormLifecycleProps {
  label: string;
  /** What the person commits to, such as a price. */
  children?: ReactNode;
  /** Replaces the submit, on any step of a form but its last. */
  onNext?(): unknown;
}

/** A form's pinned button, with the progress of a send or the reason for its failure just above. */
export function FormBar({ form, label, onSaved, onNext, children }: FormBarProps): ReactNode {
  return (
    <StickyBar>
      <FormLifecycle form={form} onSaved={onSaved} />
      <SendingStatus form={form} />
      {children}
      {form.phase !== 'conflict' && (
        <ActionButton
          label={label}
          busy={form.busy || form.phase === 'saved'}
          onPress={onNext ?? form.submit}
        />
      )}
    </StickyBar>
  );
}
