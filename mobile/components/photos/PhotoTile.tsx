import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ServerImage } from '@/components/ui/ServerImage';
import { corners, space } from '@/constants/theme';
import { useTranslation } from '@/lib/i18n';
import { restorePhoto } from '@/lib/photos/add-photo';
import { usePhotoStatuses } from '@/lib/photos/draft-photos';
import type { DraftPhoto } from '@/lib/photos/form-photos';
import { themed, usePalette, useStyles } from '@/lib/theme';

export const TILE_SIDE = 96;

interface PhotoTileProps {
  photo: DraftPhoto;
  number: number;
  onRetry(): unknown;
  onRemove(): void;
}

function LocalPhoto({ photo: { key }, number, onRetry }: PhotoTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const { brand } = usePalette();
  const { step = 'preparing', uri, progress = 0 } = usePhotoStatuses((all) => all[key]) ?? {};
  useEffect(() => void restorePhoto(key), [key]);

  if (step === 'preparing')
    return (
      <ActivityIndicator aria-label={t('photos.preparing')} color={brand} style={StyleSheet.absoluteFill} />
    );
  if (step === 'missing')
    return (
      <AppText kind="meta" color="danger" maxFontSizeMultiplier={1.2} style={styles.missing}>
        {t('photos.missing')}
      </AppText>
    );
  return (
    <>
      <Image source={uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      {step === 'failed' && (
        <IconButton
          icon={RotateCw}
          look="overPhoto"
          label={t('photos.retry', { number })}
          style={styles.retry}
          onPress={onRetry}
        />
      )}
      {step === 'uploading' && (
        <View
          accessible
          role="progressbar"
          aria-label={t('photos.uploading', { number })}
          aria-valuenow={Math.round(progress * 100)}
          style={styles.track}
        >
          <View style={[styles.sent, { width: `${progress * 100}%` }]} />
        </View>
      )}
    </>
  );
}

/** One photo of a form, with how far it has got. */
export function PhotoTile(props: PhotoTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const {
    photo: { uploaded },
    number,
    onRemove,
  } = props;
  return (
    <View style={styles.tile}>
      {uploaded ? (
        <ServerImage
          url={uploaded.listUrl}
          thumbhash={uploaded.placeholder}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <LocalPhoto {...props} />
      )}
      <IconButton
        icon={X}
        size={14}
        look="overPhoto"
        label={t('photos.remove', { number })}
        style={styles.remove}
        onPress={onRemove}
      />
    </View>
  );
}

const sheets = themed((palette) => ({
  tile: {
    width: TILE_SIDE,
    height: TILE_SIDE,
    justifyContent: 'flex-end',
    borderRadius: corners.md,
    overflow: 'hidden',
    backgroundColor: palette.sunken,
  },
  missing: { padding: space.sm },
  track: { margin: space.sm, borderRadius: corners.pill, backgroundColor: palette.scrim },
  sent: { height: 6, borderRadius: corners.pill, backgroundColor: palette.white },
  retry: { alignSelf: 'flex-start' },
  remove: { position: 'absolute', top: 0, end: 0 },
}));
