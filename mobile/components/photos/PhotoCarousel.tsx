import type { Photo } from '@estate/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ServerImage } from '@/components/ui/ServerImage';
import { Tappable } from '@/components/ui/Tappable';
import { AppText } from '@/components/ui/AppText';
import { corners, space } from '@/constants/theme';
import { useTranslation } from '@/lib/i18n';
import { themed, useStyles } from '@/lib/theme';
import { Pager } from './Pager';

interface PhotoCarouselProps {
  photos: Photo[];
  /** On a detail screen: taller, and with a counter in place of dots. */
  large?: boolean;
}

export function PhotoCarousel({ photos, large }: PhotoCarouselProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const [index, setIndex] = useState(0);
  const count = photos.length;
  if (count === 0) return null;

  const ids = photos.map(({ url }) => url.slice(url.lastIndexOf('/') + 1)).join();
  const pages = photos.map(({ url, listUrl, placeholder }, at) => (
    <Tappable
      key={url}
      aria-label={t('photos.numbered', { number: at + 1, count })}
      style={styles.fill}
      onPress={() => router.push({ pathname: '/photos', params: { ids, at } })}
    >
      <ServerImage url={listUrl} thumbhash={placeholder} style={styles.fill} />
    </Tappable>
  ));

  return (
    <View style={[styles.frame, { height: large ? 288 : 210 }]}>
      {count > 1 ? <Pager pages={pages} index={index} onIndex={setIndex} /> : pages}
      {count > 1 && (
        <View aria-hidden style={styles.position}>
          {large ? (
            <AppText kind="tag" color="onBrand">{`${index + 1} / ${count}`}</AppText>
          ) : (
            photos.map(({ url }, at) => (
              <View key={url} style={[styles.dot, at !== index && styles.otherDot]} />
            ))
          )}
        </View>
      )}
    </View>
  );
}

const sheets = themed((palette) => ({
  frame: { backgroundColor: palette.sunken },
  fill: { flex: 1 },
  position: {
    position: 'absolute',
    bottom: space.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corners.pill,
    backgroundColor: palette.scrim,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: corners.pill, backgroundColor: palette.white },
  otherDot: { opacity: 0.45 },
}));
