import type { TimeWindow } from '@estate/contract';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup, ChoiceChip } from '@/components/ui/ChoiceChip';
import { Column } from '@/components/ui/Flex';
import { TimeField } from '@/components/ui/TimeField';
import type { FormControl } from '@/hooks/useField';
import { useEstateNow } from '@/hooks/useMe';
import { formatFieldProblem } from '@/lib/i18n/failures';
import { moveStart, presetNames, presetWindow, problemWith } from '@/lib/parking/presets';

interface WindowProps<Value> {
  value: Value;
  onChange(window: TimeWindow): void;
}

export function PresetChips({ value, onChange }: WindowProps<TimeWindow | null>): ReactNode {
  const { t } = useTranslation();
  const now = useEstateNow();
  return presetNames.map((name) => {
    const preset = presetWindow(name, now);
    return (
      <ChoiceChip
        key={name}
        label={t(`parking.presets.${name}`)}
        chosen={preset.from === value?.from && preset.to === value.to}
        onPress={() => onChange(preset)}
      />
    );
  });
}

/** Says what is wrong with the window while it is being picked. */
export function WindowFields({ value, onChange }: WindowProps<TimeWindow>): ReactNode {
  const { t } = useTranslation();
  const problem = problemWith(value, useEstateNow());
  const errorAt = (field: 'from' | 'to'): string | undefined =>
    problem?.field === field ? formatFieldProblem(problem) : undefined;
  return (
    <Column gap="md">
      <TimeField
        label={t('time.from')}
        value={value.from}
        error={errorAt('from')}
        onChange={(from) => onChange(moveStart(value, from))}
      />
      <TimeField
        label={t('time.until')}
        value={value.to}
        error={errorAt('to')}
        onChange={(to) => onChange({ ...value, to })}
      />
    </Column>
  );
}

interface FormWindowProps<Values extends FieldValues> {
  control: FormControl<Values>;
  /** Chips to show in place of the usual presets. */
  shortcuts?(props: WindowProps<TimeWindow>): ReactNode;
}

/** Presets and pickers over a form's `from` and `to`. */
export function FormWindow<Values extends Partial<TimeWindow>>({
  control,
  shortcuts,
}: FormWindowProps<Values>): ReactNode {
  const { t } = useTranslation();
  const bound = control as unknown as FormControl<TimeWindow>;
  const from = useController({ control: bound, name: 'from' }).field;
  const to = useController({ control: bound, name: 'to' }).field;
  const props: WindowProps<TimeWindow> = {
    value: { from: from.value, to: to.value },
    onChange(window) {
      from.onChange(window.from);
      to.onChange(window.to);
    },
  };
  return (
    <Column gap="sm">
      <ChipGroup label={t('parking.shortcuts')}>
        {shortcuts ? shortcuts(props) : <PresetChips {...props} />}
      </ChipGroup>
      <WindowFields {...props} />
    </Column>
  );
}
