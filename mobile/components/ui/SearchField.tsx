import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { corners, space, TOUCH_TARGET, typeScale } from '@/constants/theme';
import { useTranslation } from '@/lib/i18n';
import { themed, usePalette, useStyles } from '@/lib/theme';
import { AppIcon } from './AppIcon';
import { alignInput } from './Direction';
import { IconButton } from './IconButton';

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...input }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const { faint } = usePalette();
  return (
    <View style={styles.box}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={faint}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        maxFontSizeMultiplier={2}
        style={[styles.input, alignInput(), input.value !== '' && styles.clearable]}
        {...input}
      />
      <View style={styles.lens}>
        <AppIcon shape={Search} size={18} color="faint" />
      </View>
      {input.value !== '' && (
        <IconButton
          icon={X}
          size={16}
          label={t('common.clear')}
          style={styles.clear}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const sheets = themed((palette) => ({
  box: { justifyContent: 'center' },
  input: {
    ...typeScale.input,
    minHeight: TOUCH_TARGET,
    paddingStart: 40,
    color: palette.main,
    borderRadius: corners.md,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.sunken,
  },
  clearable: { paddingEnd: TOUCH_TARGET },
  lens: { position: 'absolute', start: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', end: 0 },
}));
