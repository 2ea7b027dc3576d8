import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph, type GlyphShape } from '@/components/ui/Glyph';
import { CountPill } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';
import { themed, useStyles } from '@/lib/theme';

export interface Tab {
  /** The route's name. */
  name: string;
  label: string;
  glyph: GlyphShape;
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
      {tabs.map(({ name, label, glyph, unread = 0 }) => {
        const isOpen = state.routes[state.index]?.name === name;
        const ink = isOpen ? 'brand' : 'faint';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={isOpen}
            aria-label={unread > 0 ? t('tabs.withUnread', { name: label, count: unread }) : label}
            style={styles.tab}
            onPress={() => open(name)}
          >
            <Glyph shape={glyph} size={22} ink={ink} />
            <Words kind="tag" ink={ink} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {label}
            </Words>
            <View style={styles.count}>
              <CountPill count={unread} />
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const sheets = themed((hues) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: hues.divider, backgroundColor: hues.card },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 6 },
  count: { position: 'absolute', top: 2, left: '55%' },
}));
