import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppIcon, type IconShape } from '@/components/ui/AppIcon';
import { CountPill } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { AppText } from '@/components/ui/AppText';
import { useTranslation } from '@/lib/i18n';
import { themed, useStyles } from '@/lib/theme';

export interface Tab {
  /** The route's name. */
  name: string;
  label: string;
  icon: IconShape;
  unread?: number;
}

/** Our own, because the stock bar has a fixed height that clips its labels. */
export function TabBar({ state, navigation, insets, tabs }: BottomTabBarProps & { tabs: Tab[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);

  function open(name: string): void {
    // A list scrolls to its top on this event.
    navigation.emit({
      type: 'tabPress',
      target: state.routes.find((route) => route.name === name)?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, label, icon, unread = 0 }) => {
        const isOpen = state.routes[state.index]?.name === name;
        const color = isOpen ? 'brand' : 'faint';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={isOpen}
            aria-label={unread > 0 ? t('tabs.withUnread', { name: label, count: unread }) : label}
            style={styles.tab}
            onPress={() => open(name)}
          >
            <AppIcon shape={icon} size={22} color={color} />
            <AppText kind="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {label}
            </AppText>
            <View style={styles.count}>
              <CountPill count={unread} />
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const sheets = themed((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 6 },
  count: { position: 'absolute', top: 2, start: '55%' },
}));
