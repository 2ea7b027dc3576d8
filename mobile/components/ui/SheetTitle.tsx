import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { space } from '@/constants/theme';
import { useTranslation } from '@/lib/i18n';
import { Row } from './Flex';
import { IconButton } from './IconButton';
import { AppText } from './AppText';

/** A sheet is open for as long as it is rendered. Keep text inputs out of it, since it does not avoid the keyboard. */
export interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

export function SheetTitle({ title, onClose }: Omit<SheetProps, 'children'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Row style={{ paddingStart: space.lg, paddingEnd: space.xs }}>
      <AppText kind="section" grow>
        {title}
      </AppText>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    </Row>
  );
}
