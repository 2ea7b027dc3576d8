import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type Path } from 'react-hook-form';
import { SendingStatus } from '@/components/forms/SendingStatus';
import { ActionButton } from '@/components/ui/ActionButton';
import { Column } from '@/components/ui/Flex';
import type { RunningForm } from '@/hooks/useRunningForm';

interface ShortFormProps<Values extends FieldValues, Output> {
  form: RunningForm<Values, Output>;
  /** Its only field. */
  name: Path<Values>;
  action: string;
  children: ReactNode;
}

/** One field with its button right below, where an error beside the field needs no second mention. */
export function ShortForm<Values extends FieldValues, Output>({
  form,
  name,
  action,
  children,
}: ShortFormProps<Values, Output>): ReactNode {
  const { errors } = useFormState({ control: form.control, name });
  return (
    <Column gap="md">
      {children}
      {!errors[name] && !form.busy && <SendingStatus form={form} />}
      <ActionButton label={action} busy={form.busy} onPress={form.submit} />
    </Column>
  );
}
