import { links, spotApi, type OwnSpot } from '@estate/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormBar } from '@/components/forms/FormBar';
import { FormBody } from '@/components/forms/FormBody';
import { LoadedForEditing } from '@/components/forms/LoadedForEditing';
import { goBack } from '@/components/layout/Headers';
import { StackScreen } from '@/components/layout/StackScreen';
import { SpotDetailFields } from '@/components/parking/SpotFields';
import { useWrite } from '@/hooks/useApi';
import { useEditForm } from '@/hooks/useEditForm';
import { useOwnSpot } from '@/hooks/useParking';
import { request } from '@/lib/api/http';
import { useTranslation } from '@/lib/i18n';
import { describeSpotValues, spotEditSchema, spotValues } from '@/lib/parking/spot-form';

function EditSpot({ spot }: { spot: OwnSpot }): ReactNode {
  const { t } = useTranslation();
  const edit = useWrite(spotApi.edit);
  const { id } = spot;
  const form = useEditForm({
    schema: spotEditSchema,
    item: spot,
    toValues: (stored) => ({ spot: spotValues(stored) }),
    describe: describeSpotValues,
    reload: () => request(spotApi.get, { id }),
    save: (changes, sending) => edit.send({ ...changes, id }, sending),
  });
  return (
    <>
      <FormBody form={form}>
        <SpotDetailFields control={form.control} />
      </FormBody>
      <FormBar form={form} label={t('common.save')} onSaved={() => goBack(links.spot(id))} />
    </>
  );
}

export default function EditSpotRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StackScreen title={t('spot.edit')} list={links.spot(id)}>
      <LoadedForEditing query={useOwnSpot(id)}>{(spot) => <EditSpot spot={spot} />}</LoadedForEditing>
    </StackScreen>
  );
}
