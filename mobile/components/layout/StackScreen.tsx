import type { ReactNode } from 'react';
import { StackHeader } from './Headers';
import { ScreenFrame } from './ScreenFrame';

interface StackScreenProps {
  title: string;
  /** Where Back leads when there is no history. */
  list: string;
  /** One action, at the right of the header. */
  action?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen that is not a tab. */
export function StackScreen({ title, list, action, children }: StackScreenProps): ReactNode {
  return (
    <ScreenFrame
      header={
        <StackHeader title={title} list={list}>
          {action}
        </StackHeader>
      }
    >
      {children}
    </ScreenFrame>
  );
}
