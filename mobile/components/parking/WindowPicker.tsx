import type { TimeWindow } from '@estate/contract';
import { dequal } from 'dequal';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { AppText } from '@/components/ui/AppText';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Column } from '@/components/ui/Flex';
import { TimeField } from '@/components/ui/TimeField';
import type { FormControl } from '@/hooks/useField';
import { useEstateNow } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { formatFieldProblem } from '@/lib/i18n/failures';
import {
  lengthNames,
  moveStart,
  presetNames,
  presetWindow,
  problemWith,
  withLength,
} from '@/lib/parking/presets';
import { formatWindow } from '@/lib/time/format';
import { ChipRow } from './ChipRow';

interface WindowProps<Value> {
  value: Value;
  onChange(window: TimeWindow): void;
}

/** A preset stays chosen when only its length is changed. */
export function PresetChips({ value, onChange }: WindowProps<TimeWindow | null>): ReactNode {
  const { t } = useTranslation();
  const now = useEstateNow();
  const presets = presetNames.map((name) => ({ name, window: presetWindow(name, now) }));
  const startsAlike = presets.filter(({ window }) => window.from === value?.from);
  const chosen = startsAlike.find(({ window }) => window.to === value?.to) ?? startsAlike[0];
  return presets.map(({ name, window }) => (
    <ChoiceChip
      key={name}
      label={t(`parking.presets.${name}`)}
      chosen={name === chosen?.name}
      onPress={() => onChange(window)}
    />
  ));
}

export function LengthChips({ value, onChange }: WindowProps<TimeWindow>): ReactNode {
  const { t } = useTranslation();
  const chosen = lengthNames.find((name) => withLength(value, name).to === value.to);
  return (
    <ChipRow label={t('parking.length')}>
      {lengthNames.map((name) => (
        <ChoiceChip
          key={name}
          label={t(`parking.lengths.${name}`)}
          chosen={name === chosen}
          onPress={() => onChange(withLength(value, name))}
        />
      ))}
    </ChipRow>
  );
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
  /** Windows to offer in place of the usual presets. Null shows no chips at all. */
  shortcuts?: TimeWindow[] | null;
}

/** Chips and pickers over a form's `from` and `to`. */
export function FormWindow<Values extends TimeWindow>({
  control,
  shortcuts,
}: FormWindowProps<Values>): ReactNode {
  const { t } = useTranslation();
  const now = useEstateNow();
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
  if (shortcuts === null) return <WindowFields {...props} />;
  return (
    <Column gap="sm">
      <ChipRow label={t('parking.shortcuts')}>
        {shortcuts?.map((window) => (
          <ChoiceChip
            key={window.from + window.to}
            label={formatWindow(window, now)}
            chosen={dequal(window, props.value)}
            onPress={() => props.onChange(window)}
          />
        )) ?? <PresetChips {...props} />}
      </ChipRow>
      <Column>
        <AppText kind="label">{t('parking.length')}</AppText>
        <LengthChips {...props} />
      </Column>
      <WindowFields {...props} />
    </Column>
  );
}
