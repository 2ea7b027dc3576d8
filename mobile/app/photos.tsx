import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StackScreen } from '@/components/layout/StackScreen';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { useTranslation } from '@/lib/i18n';

export default function PhotosRoute(): ReactNode {
  const { t } = useTranslation();
  const { ids = '', at } = useLocalSearchParams<{ ids?: string; at?: string }>();
  const uploadIds = ids.split(',');
  const [index, setIndex] = useState(uploadIds[Number(at)] ? Number(at) : 0);
  return (
    <StackScreen title={t('photos.numbered', { number: index + 1, count: uploadIds.length })} list="/">
      <PhotoViewer uploadIds={uploadIds} index={index} onIndex={setIndex} />
    </StackScreen>
  );
}
