import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/ActionButton';
import { useDrafts } from '@/lib/stores/drafts.store';
import { confirm } from '@/lib/utils/confirm';

/** Shows only while there is a draft. */
export function DiscardDraft({ draftKey, onDiscard }: { draftKey: string; onDiscard(): void }): ReactNode {
  const { t } = useTranslation();
  const hasDraft = useDrafts((drafts) => draftKey in drafts);

  async function discard(): Promise<void> {
    if (await confirm({ title: t('editor.discardTitle'), action: t('editor.discard'), destructive: true }))
      onDiscard();
  }

  return hasDraft && <ActionButton compact look="quiet" label={t('editor.discard')} onPress={discard} />;
}
