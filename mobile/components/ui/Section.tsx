import type { ReactNode } from 'react';
import { Column } from './Flex';
import { AppText } from './AppText';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <AppText kind="section">{title}</AppText>
      {children}
    </Column>
  );
}
