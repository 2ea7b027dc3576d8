import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Bound } from '@/components/forms/Fields';
import { ActionButton } from '@/components/ui/ActionButton';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Flex';
import { corners } from '@/constants/theme';
import { useDraftPhotos } from '@/hooks/useDraftPhotos';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { usePhotoStatuses } from '@/lib/photos/draft-photos';
import type { DraftPhoto } from '@/lib/photos/form-photos';

const SIZE = 96;

/** Holds one `DraftPhoto`, or none. */
export function PortraitField<Values extends FieldValues>(bound: Bound<Values>): ReactNode {
  const { t } = useTranslation();
  const { user } = useResident();
  const { field } = useController(bound);
  const photos: DraftPhoto[] = field.value;
  const [photo] = photos;
  const { add, remove } = useDraftPhotos(photos, field.onChange, 1);
  const localUri = usePhotoStatuses((all) => photo && all[photo.key]?.uri);

  return (
    <Column gap="md" align="center">
      {localUri ? (
        <Image
          source={localUri}
          accessibilityLabel=""
          style={{ width: SIZE, height: SIZE, borderRadius: corners.pill }}
        />
      ) : (
        <Avatar person={{ ...user, photoUrl: photo?.uploaded?.listUrl }} size={SIZE} />
      )}
      <Row wrap style={{ justifyContent: 'center' }}>
        <ActionButton compact look="outlined" label={t('profile.choosePhoto')} onPress={() => void add()} />
        {photo && (
          <ActionButton compact look="quiet" label={t('profile.removePhoto')} onPress={() => remove(photo)} />
        )}
      </Row>
    </Column>
  );
}
