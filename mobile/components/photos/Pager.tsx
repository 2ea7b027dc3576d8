import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Direction } from '@/components/ui/Direction';
import { IconButton } from '@/components/ui/IconButton';
import { useTranslation } from '@/lib/i18n';
import { isRightToLeft } from '@/lib/i18n/locale';

interface PagerProps {
  pages: ReactNode[];
  index: number;
  onIndex(index: number): void;
  locked?: boolean;
}

/** Fills its parent with pages that swipe sideways. A mouse cannot swipe, so a browser gets arrows too. */
export function Pager({ pages, index, onIndex, locked }: PagerProps): ReactNode {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  // Each platform measures a mirrored scroll in its own way, so the pages are reversed and the scroll is not.
  const slotOf = (page: number): number => (isRightToLeft() ? pages.length - 1 - page : page);
  const turnTo = (page: number, animated = true): void =>
    scroller.current?.scrollTo({ x: slotOf(page) * size.width, animated });

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      <Direction dir="ltr" style={StyleSheet.absoluteFill}>
        <ScrollView
          ref={scroller}
          horizontal
          pagingEnabled
          scrollEnabled={!locked && pages.length > 1}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onContentSizeChange={() => turnTo(index, false)}
          onScroll={({ nativeEvent }) =>
            size.width > 0 && onIndex(slotOf(Math.round(nativeEvent.contentOffset.x / size.width)))
          }
          style={StyleSheet.absoluteFill}
        >
          {pages.map((_, at) => (
            <View key={at} style={size}>
              {pages[slotOf(at)]}
            </View>
          ))}
        </ScrollView>
      </Direction>
      {Platform.OS === 'web' && index > 0 && (
        <IconButton
          repeats
          icon={ChevronLeft}
          look="overPhoto"
          label={t('photos.previous')}
          style={styles.previous}
          onPress={() => turnTo(index - 1)}
        />
      )}
      {Platform.OS === 'web' && index < pages.length - 1 && (
        <IconButton
          repeats
          icon={ChevronRight}
          look="overPhoto"
          label={t('photos.next')}
          style={styles.next}
          onPress={() => turnTo(index + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center' },
  previous: { position: 'absolute', start: 0 },
  next: { position: 'absolute', end: 0 },
});
