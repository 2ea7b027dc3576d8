import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Bound } from '@/components/forms/Fields';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Flex';
import { Tappable } from '@/components/ui/Tappable';
import { corners } from '@/constants/theme';
import { useDraftPhotos } from '@/hooks/useDraftPhotos';
import { useField } from '@/hooks/useField';
import { useTranslation } from '@/lib/i18n';
import type { DraftPhoto } from '@/lib/photos/form-photos';
import { themed, useStyles } from '@/lib/theme';
import { PhotoTile, TILE_SIDE } from './PhotoTile';

/** Holds `DraftPhoto`s, and uploads each as soon as it is chosen. */
export function PhotoField<Values extends FieldValues>({
  control,
  name,
  most,
}: Bound<Values> & { most: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const { field, error } = useField(control, name);
  const photos: DraftPhoto[] = field.value;
  const { add, upload, remove } = useDraftPhotos(photos, field.onChange, most);

  return (
    <FieldFrame label={t('photos.label')} error={error}>
      <Row wrap>
        {photos.map((photo, at) => (
          <PhotoTile
            key={photo.key}
            photo={photo}
            number={at + 1}
            onRetry={() => upload(photo)}
            onRemove={() => remove(photo)}
          />
        ))}
        {photos.length < most && (
          <Tappable style={styles.box} onPress={add}>
            <AppIcon shape={ImagePlus} size={24} color="brand" />
            <AppText kind="chip" color="brand" centred>
              {t('photos.add')}
            </AppText>
            <AppText kind="meta" color="faint">
              {t('photos.room', { count: photos.length, most })}
            </AppText>
          </Tappable>
        )}
      </Row>
    </FieldFrame>
  );
}

const sheets = themed((palette) => ({
  box: {
    flexGrow: 1,
    minWidth: TILE_SIDE,
    minHeight: TILE_SIDE,
    alignItems: 'center',
    gap: 2,
    borderRadius: corners.md,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.outline,
  },
}));
