import { t } from 'i18next';
import { confirm } from '@/lib/utils/confirm';

/** Whether a form may close. If it has changes it asks, and on a yes discards them. */
export async function confirmDiscarding(form: {
  hasChanges: boolean;
  discard(): Promise<void>;
}): Promise<boolean> {
  if (!form.hasChanges) return true;
  const agreed = await confirm({
    title: t('forms.discardChangesTitle'),
    action: t('forms.discard'),
    decline: t('forms.keepEditing'),
    destructive: true,
  });
  if (agreed) void form.discard();
  return agreed;
}
