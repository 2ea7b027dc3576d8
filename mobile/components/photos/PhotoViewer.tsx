import { API_ROOT } from '@estate/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Flex';
import { ServerImage } from '@/components/ui/ServerImage';
import { AppText } from '@/components/ui/AppText';
import { useTranslation } from '@/lib/i18n';
import { usePalette } from '@/lib/theme';
import { Pager } from './Pager';
import { Zoomable, ZoomRoot } from './Zoomable';

interface PhotoViewerProps {
  uploadIds: string[];
  index: number;
  onIndex(index: number): void;
}

export function PhotoViewer({ uploadIds, index, onIndex }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const { black } = usePalette();
  const [zoomedIds, setZoomedIds] = useState<string[]>([]);
  const notLoaded = (
    <Column grow padding="xl" style={{ justifyContent: 'center' }}>
      <AppText color="onBrand" centred>
        {t('common.loadFailed')}
      </AppText>
    </Column>
  );
  const pages = uploadIds.map((id, at) => {
    const url = `${API_ROOT}/uploads/${encodeURIComponent(id)}`;
    return (
      <Zoomable
        key={id}
        zoomed={zoomedIds.includes(id)}
        onZoomed={(zoomed) =>
          setZoomedIds((ids) => (zoomed ? [...ids, id] : ids.filter((each) => each !== id)))
        }
      >
        {/* The small copy has been seen already, so it shows at once, and offline. */}
        <ServerImage
          url={`${url}?size=list`}
          fallback={notLoaded}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
        {Math.abs(at - index) <= 1 && (
          <ServerImage
            url={url}
            alt={t('photos.numbered', { number: at + 1, count: uploadIds.length })}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
      </Zoomable>
    );
  });
  return (
    <ZoomRoot style={{ flex: 1, backgroundColor: black }}>
      <Pager
        pages={pages}
        index={index}
        onIndex={onIndex}
        locked={zoomedIds.includes(uploadIds[index] ?? '')}
      />
    </ZoomRoot>
  );
}
