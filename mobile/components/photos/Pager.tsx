import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';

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
  const turnTo = (page: number, animated = true): void =>
    scroller.current?.scrollTo({ x: page * size.width, animated });

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        scrollEnabled={!locked && pages.length > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onContentSizeChange={() => turnTo(index, false)}
        onScroll={({ nativeEvent }) =>
          size.width > 0 && onIndex(Math.round(nativeEvent.contentOffset.x / size.width))
        }
        style={StyleSheet.absoluteFill}
      >
        {pages.map((page, at) => (
          <View key={at} style={size}>
            {page}
          </View>
        ))}
      </ScrollView>
      {Platform.OS === 'web' && index > 0 && (
        <IconButton
          repeats
          icon={ChevronLeft}
          look="overPhoto"
          label={t('photos.previous')}
          style={styles.left}
          onPress={() => turnTo(index - 1)}
        />
      )}
      {Platform.OS === 'web' && index < pages.length - 1 && (
        <IconButton
          repeats
          icon={ChevronRight}
          look="overPhoto"
          label={t('photos.next')}
          style={styles.right}
          onPress={() => turnTo(index + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center' },
  left: { position: 'absolute', left: 0 },
  right: { position: 'absolute', right: 0 },
});
