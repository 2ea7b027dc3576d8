import { Image } from 'expo-image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Bound } from '@/components/forms/Fields';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Flex';
import { AppIcon } from '@/components/ui/AppIcon';
import { IconButton } from '@/components/ui/IconButton';
import { ServerImage } from '@/components/ui/ServerImage';
import { Tappable } from '@/components/ui/Tappable';
import { AppText } from '@/components/ui/AppText';
import { corners, space } from '@/constants/theme';
import { useDraftPhotos } from '@/hooks/useDraftPhotos';
import { useUploadProgress, type DraftPhoto } from '@/lib/photos/upload';
import { themed, usePalette, useStyles } from '@/lib/theme';

interface ThumbnailProps {
  photo: DraftPhoto;
  number: number;
  onRetry(): unknown;
  onRemove(): void;
}

function Thumbnail({ photo, number, onRetry, onRemove }: ThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  // A photo from a restored draft has no progress, and waits for a retry or for the form to be sent.
  const progress = useUploadProgress((state) => state[photo.key] ?? 'failed');
  return (
    <View style={styles.thumbnail}>
      {photo.uploaded ? (
        <ServerImage
          url={photo.uploaded.listUrl}
          thumbhash={photo.uploaded.placeholder}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <Image source={photo.localUri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
          {progress === 'failed' ? (
            <IconButton
              icon={RotateCw}
              look="overPhoto"
              label={t('photos.retry', { number })}
              style={styles.retry}
              onPress={onRetry}
            />
          ) : (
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

/** Holds `DraftPhoto`s, and uploads each as soon as it is chosen. */
export function PhotoField<Values extends FieldValues>({
  control,
  name,
  most,
}: Bound<Values> & { most: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const { brand } = usePalette();
  const { field, fieldState } = useController({ control, name });
  const photos: DraftPhoto[] = field.value;
  const { preparing, add, upload, remove } = useDraftPhotos(photos, field.onChange, most);
  const count = photos.length + preparing;

  return (
    <FieldFrame label={t('photos.label')} error={fieldState.error?.message}>
      <Row wrap>
        {photos.map((photo, at) => (
          <Thumbnail
            key={photo.key}
            photo={photo}
            number={at + 1}
            onRetry={() => upload(photo)}
            onRemove={() => remove(photo)}
          />
        ))}
        {Array.from({ length: preparing }, (_, at) => (
          <View key={at} style={styles.thumbnail}>
            <ActivityIndicator
              aria-label={t('photos.preparing')}
              color={brand}
              style={StyleSheet.absoluteFill}
            />
          </View>
        ))}
        {count < most && (
          <Tappable style={styles.box} onPress={add}>
            <AppIcon shape={ImagePlus} size={24} color="brand" />
            <AppText kind="chip" color="brand" centred>
              {t('photos.add')}
            </AppText>
            <AppText kind="meta" color="faint">
              {t('photos.room', { count, most })}
            </AppText>
          </Tappable>
        )}
      </Row>
    </FieldFrame>
  );
}

const SIDE = 96;

const sheets = themed((palette) => ({
  box: {
    flexGrow: 1,
    minWidth: SIDE,
    minHeight: SIDE,
    alignItems: 'center',
    gap: 2,
    borderRadius: corners.md,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.outline,
  },
  thumbnail: {
    width: SIDE,
    height: SIDE,
    justifyContent: 'flex-end',
    borderRadius: corners.md,
    overflow: 'hidden',
    backgroundColor: palette.sunken,
  },
  track: { margin: space.sm, borderRadius: corners.pill, backgroundColor: palette.scrim },
  sent: { height: 6, borderRadius: corners.pill, backgroundColor: palette.white },
  retry: { alignSelf: 'flex-start' },
  remove: { position: 'absolute', top: 0, right: 0 },
}));
