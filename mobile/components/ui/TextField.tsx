import { use, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette, useStyles } from '@/lib/theme';
import { alignInput } from './Direction';
import { FieldFrame, fieldSheets, type FieldFrameProps } from './FieldFrame';
import { Locked } from './Locked';

export interface TextFieldProps extends TextInputProps, FieldFrameProps {
  label: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, grow, ...input }: TextFieldProps): ReactNode {
  const styles = useStyles(fieldSheets);
  const { faint } = usePalette();
  return (
    <FieldFrame label={label} hint={hint} error={error} grow={grow}>
      <TextInput
        aria-label={label}
        readOnly={use(Locked)}
        placeholderTextColor={faint}
        maxFontSizeMultiplier={2}
        style={[
          styles.box,
          styles.text,
          alignInput(),
          input.multiline && styles.tall,
          Boolean(error) && styles.wrong,
        ]}
        {...input}
      />
    </FieldFrame>
  );
}
