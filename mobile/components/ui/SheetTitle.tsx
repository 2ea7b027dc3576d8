import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '@/constants/theme';
import { Row } from './Flex';
import { GlyphButton } from './GlyphButton';
import { Words } from './Words';

/** A sheet is open for as long as it is rendered. Keep text inputs out of it, since it does not avoid the keyboard. */
export interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

export function SheetTitle({ title, onClose }: Omit<SheetProps, 'children'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Row style={{ paddingLeft: space.lg, paddingRight: space.xs }}>
      <Words kind="section" grow>
        {title}
      </Words>
      <GlyphButton glyph={X} label={t('common.close')} onPress={onClose} />
    </Row>
  );
}
