import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Column } from '@/components/ui/Flex';
import { AppIcon, type IconShape } from '@/components/ui/AppIcon';
import { Tappable } from '@/components/ui/Tappable';
import { AppText } from '@/components/ui/AppText';
import { corners, floatingShadow, space, type Accent } from '@/constants/theme';
import { useSpoken } from '@/lib/device/screen-reader';
import { themed, useStyles } from '@/lib/theme';
import { hideToastOnSignOut } from '@/lib/utils/toast';

type ToastCardProps = ToastConfigParams<unknown> & { icon: IconShape; accent: Accent };

function ToastCard({ text1, text2, isVisible, onPress, icon, accent }: ToastCardProps): ReactNode {
  const styles = useStyles(sheets);
  useSpoken(isVisible && text1);

  if (!isVisible) return null;
  return (
    <Tappable onPress={onPress} style={styles.card} testID="toast">
      <AppIcon shape={icon} color={accent} />
      <Column grow role="alert">
        <AppText kind="label">{text1}</AppText>
        {text2 ? (
          <AppText kind="fact" color="second" numberOfLines={2}>
            {text2}
          </AppText>
        ) : null}
      </Column>
    </Tappable>
  );
}

const config: ToastConfig = {
  done: (toast) => <ToastCard {...toast} icon={CircleCheck} accent="success" />,
  problem: (toast) => <ToastCard {...toast} icon={CircleAlert} accent="danger" />,
  alert: (toast) => <ToastCard {...toast} icon={Bell} accent="brand" />,
};

// A toast covers neither Back, nor the tab bar or a pinned button.
const HEADER_CLEARANCE = 60;
const BAR_CLEARANCE = 88;

export function ToastHost(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => hideToastOnSignOut(), []);
  return (
    <Toast
      config={config}
      type="done"
      topOffset={top + HEADER_CLEARANCE}
      bottomOffset={bottom + BAR_CLEARANCE}
    />
  );
}

const sheets = themed((palette) => ({
  card: {
    width: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: corners.lg,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    ...floatingShadow,
  },
}));
