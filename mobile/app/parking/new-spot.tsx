import { limits, links, spotApi } from '@estate/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormBar } from '@/components/forms/FormBar';
import { FormBody } from '@/components/forms/FormBody';
import { StackScreen } from '@/components/layout/StackScreen';
import { SpotChooser } from '@/components/parking/SpotFields';
import { AppText } from '@/components/ui/AppText';
import { useWrite } from '@/hooks/useApi';
import { useCreateForm } from '@/hooks/useCreateForm';
import { useTranslation } from '@/lib/i18n';
import { newSpotSchema, spotChoice } from '@/lib/parking/spot-form';

export default function NewSpotRoute(): ReactNode {
  const { t } = useTranslation();
  const register = useWrite(spotApi.register);
  const form = useCreateForm({
    kind: 'spot',
    schema: newSpotSchema,
    blank: spotChoice(),
    draftKey: 'spot:new',
    send: ({ spotLabel: label, spot, clientId }, sending) =>
      register.send({ ...spot, label, clientId }, sending),
  });
  return (
    <StackScreen title={t('spot.register')} list="/parking">
      <FormBody form={form}>
        <AppText color="second">{t('spot.registerHint', { count: limits.asksPerDay })}</AppText>
        <SpotChooser control={form.control} spots={[]} />
      </FormBody>
      <FormBar
        form={form}
        label={t('spot.registerAction')}
        onSaved={(id) => router.replace(links.spot(id))}
      />
    </StackScreen>
  );
}
