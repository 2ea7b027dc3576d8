import { useState, type ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { Column, Row } from '@/components/ui/Flex';
import { TimeField } from '@/components/ui/TimeField';
import { useTranslation } from '@/lib/i18n';

interface EndPickerProps {
  label: string;
  initial: string;
  action: string;
  busy: boolean;
  onPick(end: string): unknown;
  onCancel(): void;
  /** Stands above the field. */
  children: ReactNode;
}

/** Picks a new end for an offer or a loan. */
export function EndPicker({
  label,
  initial,
  action,
  busy,
  onPick,
  onCancel,
  children,
}: EndPickerProps): ReactNode {
  const { t } = useTranslation();
  const [end, setEnd] = useState(initial);
  return (
    <Column gap="md">
      <Row wrap>{children}</Row>
      <TimeField label={label} value={end} onChange={setEnd} />
      <Row>
        <ActionButton grow compact look="outlined" label={t('common.cancel')} onPress={onCancel} />
        <ActionButton grow compact label={action} busy={busy} onPress={() => onPick(end)} />
      </Row>
    </Column>
  );
}
