import type { ReactNode } from 'react';
import { StickyBar } from '@/components/layout/ScreenFrame';
import { ActionButton } from '@/components/ui/ActionButton';
import { FormLifecycle, type FormLifecycleProps } from './FormLifecycle';
import { SendingStatus } from './SendingStatus';

interface FormBarProps extends FormLifecycleProps {
  label: string;
  /** For a form with no fields that could say what is missing. */
  disabled?: boolean;
  /** What the person commits to, such as a price. */
  children?: ReactNode;
  /** Replaces the submit, on any step of a form but its last. */
  onNext?(): unknown;
}

/** A form's pinned button, with the progress of a send or the reason for its failure just above. */
export function FormBar({ form, label, disabled, onSaved, onNext, children }: FormBarProps): ReactNode {
  return (
    <StickyBar>
      <FormLifecycle form={form} onSaved={onSaved} />
      <SendingStatus form={form} />
      {children}
      {form.phase !== 'conflict' && (
        <ActionButton
          label={label}
          disabled={disabled}
          busy={form.busy || form.phase === 'saved'}
          onPress={onNext ?? form.submit}
        />
      )}
    </StickyBar>
  );
}
