import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Flex';

export function SignInHeading({ title, body }: { title: string; body?: string }): ReactNode {
  return (
    <Column gap="sm">
      <AppText kind="hero">{title}</AppText>
      {body ? <AppText color="second">{body}</AppText> : null}
    </Column>
  );
}
