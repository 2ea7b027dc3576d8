import { API_ROOT } from '@estate/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { usePalette } from '@/lib/theme';
import { Pager } from './Pager';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  uploadIds: string[];
  index: number;
  onIndex(index: number): void;
}

export function PhotoViewer({ uploadIds, index, onIndex }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const { black } = usePalette();
  const [zoomedIds, setZoomedIds] = useState<string[]>([]);
  const pages = uploadIds.map((id, at) => (
    <ZoomablePhoto
      key={id}
      url={`${API_ROOT}/uploads/${encodeURIComponent(id)}`}
      alt={t('photos.numbered', { number: at + 1, count: uploadIds.length })}
      zoomed={zoomedIds.includes(id)}
      onZoomed={(zoomed) =>
        setZoomedIds((ids) => (zoomed ? [...ids, id] : ids.filter((each) => each !== id)))
      }
    />
  ));
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: black }}>
      <Pager
        pages={pages}
        index={index}
        onIndex={onIndex}
        locked={zoomedIds.includes(uploadIds[index] ?? '')}
      />
    </GestureHandlerRootView>
  );
}
