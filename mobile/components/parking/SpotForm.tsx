import { links, spotApi, type OwnSpot } from '@estate/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { goBack } from '@/components/layout/Headers';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { ActionButton } from '@/components/ui/ActionButton';
import { useWrite } from '@/hooks/useApi';
import { useDraftedForm } from '@/hooks/useDraftedForm';
import { spotFormSchema, spotValues } from '@/lib/parking/forms';
import { confirm } from '@/lib/utils/confirm';
import { SpotDetailFields } from './SpotFields';

const leave = (): void => goBack(links.myParking);

export function SpotForm({ spot }: { spot: OwnSpot }): ReactNode {
  const { t } = useTranslation();
  const { id, label } = spot;
  const edit = useWrite(spotApi.edit);
  const release = useWrite(spotApi.release);
  const form = useDraftedForm({
    schema: spotFormSchema,
    defaults: { spot: spotValues(spot) },
    draftKey: `spot:${id}`,
  });

  async function remove(): Promise<void> {
    const question = {
      title: t('spot.removeTitle', { label }),
      body: t('spot.removeBody'),
      action: t('common.remove'),
      destructive: true,
    };
    if (await confirm(question)) await release.run({ id }, leave);
  }

  return (
    <>
      <ScrollBody>
        <SpotDetailFields control={form.control} />
        <ActionButton
          compact
          look="danger"
          label={t('spot.remove')}
          busy={release.pending}
          onPress={remove}
        />
      </ScrollBody>
      <SubmitBar
        form={form}
        label={t('common.save')}
        onPress={form.submit((values) => edit.send({ ...values.spot, id }).then(leave))}
      />
    </>
  );
}
