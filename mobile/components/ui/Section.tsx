import type { ReactNode } from 'react';
import { Column } from './Flex';
import { Words } from './Words';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <Words kind="section">{title}</Words>
      {children}
    </Column>
  );
}
