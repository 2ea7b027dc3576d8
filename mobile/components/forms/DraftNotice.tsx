import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { corners, space } from '@/constants/theme';
import type { FormStatus } from '@/hooks/useRunningForm';
import { useTranslation } from '@/lib/i18n';
import { themed, useStyles } from '@/lib/theme';
import { confirm } from '@/lib/utils/confirm';

export function DiscardDraft({ form }: { form: FormStatus }): ReactNode {
  const { t } = useTranslation();
  const action = t('forms.discardDraft');

  async function discard(): Promise<void> {
    // A send would otherwise finish behind the question.
    if (form.busy) void form.cancel();
    if (await confirm({ title: t('forms.discardDraftTitle'), action, destructive: true }))
      await form.discard();
  }

  return <ActionButton compact look="quiet" label={action} onPress={discard} />;
}

export function RestoredDraft({ form }: { form: FormStatus }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  return (
    form.hasChanges && (
      <Row style={styles.notice}>
        <AppText kind="small" color="brand" grow>
          {t('forms.restored')}
        </AppText>
        <DiscardDraft form={form} />
      </Row>
    )
  );
}

const sheets = themed((palette) => ({
  notice: { paddingStart: space.md, borderRadius: corners.md, backgroundColor: palette.brandTint },
}));
