import { splitAtMentions } from '@estate/contract';
import type { ComponentProps, ReactNode } from 'react';
import { Text } from 'react-native';
import { GrowingInput } from '@/components/ui/GrowingInput';
import { corners } from '@/constants/theme';
import type { MentionEditor } from '@/hooks/useMentionEditor';
import { usePalette } from '@/lib/theme';

interface MentionInputProps extends ComponentProps<typeof GrowingInput> {
  editor: MentionEditor;
}

/** The input itself stays plain, since styled text in one is reported to hang Android's keyboard. The tint lies behind it. */
export function MentionInput({
  editor: { value, input, inputProps },
  ...props
}: MentionInputProps): ReactNode {
  const tint = { backgroundColor: usePalette().mentionTint, borderRadius: corners.xs };
  const backdrop = splitAtMentions(value).map(({ kind, text }, at) =>
    kind === 'mention' ? (
      <Text key={at} style={tint} testID="typed-mention">
        {text}
      </Text>
    ) : (
      text
    ),
  );
  return <GrowingInput ref={input} backdrop={backdrop} {...inputProps} {...props} />;
}
