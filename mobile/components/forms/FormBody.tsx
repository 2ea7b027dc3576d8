import type { ReactNode } from 'react';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { Callout } from '@/components/ui/Callout';
import { Locked } from '@/components/ui/Locked';
import type { FormStatus } from '@/hooks/useRunningForm';
import { isOpen } from '@/lib/forms/form-state';
import { useTranslation } from '@/lib/i18n';
import { DiscardDraft, RestoredDraft } from './DraftNotice';

/** A form's fields, which are locked while it is being sent, with what there is to say about its draft. */
export function FormBody({ form, children }: { form: FormStatus; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isRestored = form.notice === 'restored';
  return (
    <ScrollBody>
      {isRestored && <RestoredDraft form={form} />}
      {form.notice === 'earlierSent' && <Callout text={t('forms.earlierSent')} />}
      <Locked value={!isOpen(form.phase)}>{children}</Locked>
      {!isRestored && form.keepsDraft && form.hasChanges && <DiscardDraft form={form} />}
    </ScrollBody>
  );
}
