import Toast from 'react-native-toast-message';
import { feel } from '@/lib/device/touch';
import { wordFailure } from '@/lib/i18n/failures';

export function showToast(
  text: string,
  { detail, onPress }: { detail?: string; onPress?: () => void } = {},
): void {
  Toast.show({
    type: onPress ? 'alert' : 'done',
    text1: text,
    text2: detail,
    visibilityTime: onPress ? 4000 : 2000,
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
}

export function showProblem(text: string): void {
  feel.failure();
  Toast.show({ type: 'problem', text1: text, visibilityTime: 3500, onPress: () => Toast.hide() });
}

export function showFailure(error: unknown): void {
  showProblem(wordFailure(error));
}
