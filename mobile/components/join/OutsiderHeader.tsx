import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/components/layout/Headers';
import { ActionButton } from '@/components/ui/ActionButton';
import { useSignOut } from '@/hooks/useSignIn';

/** The header of someone who has no estate yet, and so no Profile. */
export function OutsiderHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabHeader title={t('join.title')}>
      <ActionButton compact look="quiet" label={t('common.signOut')} onPress={useSignOut()} />
    </TabHeader>
  );
}
