import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/ActionButton';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Flex';
import { corners } from '@/constants/theme';
import { useResident } from '@/hooks/useMe';
import { choosePhotos } from '@/lib/device/photo-library';
import { randomId } from '@/lib/device/random-id';
import { expectPhotos } from '@/lib/photos/arrivals';
import { addPhoto } from '@/lib/photos/draft-photos';
import { showProblem } from '@/lib/utils/toast';

/** What becomes of the profile photo on saving. */
export type Portrait = 'kept' | 'removed' | { key: string; localUri: string };

interface PortraitFieldProps {
  value: Portrait;
  onChange(portrait: Portrait): void;
}

const SIZE = 96;

export function PortraitField({ value, onChange }: PortraitFieldProps): ReactNode {
  const { t } = useTranslation();
  const { user } = useResident();
  const photoUrl = value === 'kept' ? user.photoUrl : null;
  const isNew = typeof value === 'object';

  async function choose(): Promise<void> {
    const [uri] = await choosePhotos(1);
    const key = randomId();
    if (uri) onChange({ key, localUri: await addPhoto(key, uri) });
  }

  return (
    <Column gap="md" align="center">
      {isNew ? (
        <Image
          source={value.localUri}
          accessibilityLabel=""
          style={{ width: SIZE, height: SIZE, borderRadius: corners.pill }}
        />
      ) : (
        <Avatar person={{ ...user, photoUrl }} size={SIZE} />
      )}
      <Row wrap style={{ justifyContent: 'center' }}>
        <ActionButton
          compact
          look="outlined"
          label={t('profile.choosePhoto')}
          onPress={() => expectPhotos(choose()).catch(() => showProblem(t('photos.unreadable')))}
        />
        {(isNew || photoUrl !== null) && (
          <ActionButton
            compact
            look="quiet"
            label={t('profile.removePhoto')}
            onPress={() => onChange('removed')}
          />
        )}
      </Row>
    </Column>
  );
}
