import type { ReactNode } from 'react';
import type { TextColor } from '@/constants/theme';
import { Row } from './Flex';
import { AppIcon, type IconShape } from './AppIcon';
import { AppText } from './AppText';

interface FactProps {
  icon: IconShape;
  text: string;
  color?: TextColor;
}

export function Fact({ icon, text, color = 'second' }: FactProps): ReactNode {
  return (
    <Row gap="xs" style={{ maxWidth: '100%' }}>
      <AppIcon shape={icon} size={15} color={color} />
      <AppText kind="fact" color={color}>
        {text}
      </AppText>
    </Row>
  );
}
