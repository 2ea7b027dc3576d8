import type { ReactNode } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { ChipGroup, ChoiceChip } from '@/components/ui/ChoiceChip';
import { FieldFrame, type FieldFrameProps } from '@/components/ui/FieldFrame';
import type { Choice } from '@/components/ui/Segments';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { TimeFieldProps } from '@/components/ui/time-field';
import { TimeField } from '@/components/ui/TimeField';
import { ToggleRow, type ToggleRowProps } from '@/components/ui/ToggleRow';
import { useField, type FormControl } from '@/hooks/useField';

export interface Bound<Values extends FieldValues> {
  control: FormControl<Values>;
  name: Path<Values>;
}

export function FormText<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values> & TextFieldProps): ReactNode {
  const { field, error } = useField(control, name);
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={error} {...props} />
  );
}

export function FormToggle<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values> & Omit<ToggleRowProps, 'value' | 'onChange'>): ReactNode {
  const { field } = useController({ control, name });
  return <ToggleRow value={field.value} onChange={field.onChange} {...props} />;
}

export function FormTime<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values> & Omit<TimeFieldProps, 'value' | 'onChange'>): ReactNode {
  const { field, error } = useField(control, name);
  return <TimeField value={field.value} onChange={field.onChange} error={error} {...props} />;
}

interface FormChipsProps<Values extends FieldValues> extends Bound<Values>, FieldFrameProps {
  label: string;
  choices: Choice<unknown>[];
}

/** One of the choices or, where the field holds an array, any of them. */
export function FormChips<Values extends FieldValues>({
  control,
  name,
  choices,
  ...frame
}: FormChipsProps<Values>): ReactNode {
  const { field, error } = useField(control, name);
  const several = Array.isArray(field.value);
  const chosen: unknown[] = several ? field.value : [field.value];
  const toggled = (value: unknown): unknown[] =>
    choices.map((choice) => choice.value).filter((each) => (each === value) !== chosen.includes(each));
  return (
    <FieldFrame error={error} {...frame}>
      <ChipGroup label={frame.label}>
        {choices.map(({ value, label }) => (
          <ChoiceChip
            key={String(value)}
            role={several ? 'checkbox' : 'radio'}
            label={label}
            chosen={chosen.includes(value)}
            onPress={() => field.onChange(several ? toggled(value) : value)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
