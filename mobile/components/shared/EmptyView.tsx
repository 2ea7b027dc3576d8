import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { Column } from '@/components/ui/Flex';
import { AppIcon, type IconShape } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { space } from '@/constants/theme';

export interface EmptyViewProps {
  icon: IconShape;
  title: string;
  body?: string;
  action?: { label: string; onPress(): unknown };
}

export function EmptyView({ icon, title, body, action }: EmptyViewProps): ReactNode {
  return (
    <Column gap="md" padding="xxl" align="center" style={{ flexGrow: 1, justifyContent: 'center' }}>
      <AppIcon shape={icon} size={48} color="faint" />
      <AppText kind="header" centred>
        {title}
      </AppText>
      {body ? (
        <AppText color="second" centred>
          {body}
        </AppText>
      ) : null}
      {action && <ActionButton compact style={{ paddingHorizontal: space.xl }} {...action} />}
    </Column>
  );
}
