import type { ReactNode } from 'react';
import { StickyBar } from '@/components/layout/ScreenFrame';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';

interface SubmitBarProps {
  form: { failure: string | null; busy: boolean };
  label: string;
  onPress(): unknown;
}

/** A form's pinned button, with the reason for a failure just above it. */
export function SubmitBar({ form, label, onPress }: SubmitBarProps): ReactNode {
  return (
    <StickyBar>
      {form.failure && <Callout accent="danger" text={form.failure} />}
      <ActionButton label={label} busy={form.busy} onPress={onPress} />
    </StickyBar>
  );
}
