import { use, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, Text, TextInput, View, type TextInputProps } from 'react-native';
import { usePalette, useStyles } from '@/lib/theme';
import { alignInput } from './Direction';
import { fieldSheets } from './FieldFrame';
import { directionByLine } from './line-direction';
import { Locked } from './Locked';

interface GrowingInputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
  wrong?: boolean;
  minHeight?: number;
  /** Past this height it scrolls. */
  maxHeight?: number;
  /** The same text with parts of it tinted. It is drawn, unseen but for the tint, behind the input. */
  backdrop?: ReactNode;
}

/** A multi-line input that is as tall as its text. An unseen copy of the text sets the height. */
export function GrowingInput({
  label,
  wrong,
  minHeight,
  maxHeight,
  backdrop,
  ...input
}: GrowingInputProps): ReactNode {
  const field = useStyles(fieldSheets);
  const { faint } = usePalette();
  const layers = (
    <View style={{ minHeight }}>
      <Text
        aria-hidden
        maxFontSizeMultiplier={2}
        textBreakStrategy="simple"
        style={[field.text, directionByLine, styles.unseen]}
      >
        {input.value ? (backdrop ?? input.value) : input.placeholder}
        {'\u200b'}
      </Text>
      <TextInput
        multiline
        aria-label={label}
        readOnly={use(Locked)}
        scrollEnabled={false}
        placeholderTextColor={faint}
        maxFontSizeMultiplier={2}
        textBreakStrategy="simple"
        style={[field.text, StyleSheet.absoluteFill, styles.input, !input.value && alignInput()]}
        {...input}
      />
    </View>
  );
  return (
    <View style={[field.box, wrong && field.wrong]}>
      {maxHeight ? (
        <ScrollView keyboardShouldPersistTaps="always" style={{ maxHeight }}>
          {layers}
        </ScrollView>
      ) : (
        layers
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Android reads `transparent` as no colour at all, and would draw the copy in black.
  unseen: { color: '#ffffff00' },
  input: {
    height: '100%',
    overflow: 'hidden',
    borderRadius: 11,
    textAlignVertical: 'top',
    outlineOffset: -1,
  },
});
