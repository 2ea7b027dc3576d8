import { membershipApi } from '@estate/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { FormBar } from '@/components/forms/FormBar';
import { FormBody } from '@/components/forms/FormBody';
import { AboutEstateStep, FounderStep } from '@/components/join/EstateSteps';
import { StackHeader } from '@/components/layout/Headers';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useWrite } from '@/hooks/useApi';
import { useCreateForm } from '@/hooks/useCreateForm';
import { useMe } from '@/hooks/useMe';
import { checkSoon } from '@/lib/api/query-client';
import { deviceRegion } from '@/lib/device/region';
import { newEstateSchema } from '@/lib/estate/forms';
import { useTranslation } from '@/lib/i18n';
import { showBanner } from '@/lib/utils/toast';

const FIRST_STEP = ['name', 'position', 'timeZone', 'currency'] as const;

export default function CreateEstateRoute(): ReactNode {
  const { t } = useTranslation();
  const displayName = useMe().data?.user.displayName ?? '';
  const create = useWrite(membershipApi.createEstate, {
    onDone: () =>
      showBanner(t('founding.done'), t('founding.doneDetail'), () => router.push('/admin/join-code')),
  });
  const [isLastStep, setIsLastStep] = useState(false);
  const form = useCreateForm({
    kind: 'estate',
    schema: newEstateSchema,
    blank: {
      ...deviceRegion(),
      displayName,
      name: '',
      position: '',
      setupCode: '',
      buildings: '',
      ownBuilding: '',
      unit: '',
    },
    draftKey: 'estate',
    send: create.send,
  });
  const { errors } = useFormState({ control: form.control });
  // The server may refuse a field of the first step.
  if (isLastStep && FIRST_STEP.some((name) => errors[name])) setIsLastStep(false);

  async function goOn(): Promise<void> {
    setIsLastStep(await form.trigger(FIRST_STEP, { shouldFocus: true }));
  }

  return (
    <ScreenFrame
      header={
        <StackHeader
          title={t('join.create')}
          list="/join"
          onBack={isLastStep ? () => setIsLastStep(false) : undefined}
        />
      }
    >
      <FormBody form={form} key={String(isLastStep)}>
        {isLastStep ? (
          <FounderStep control={form.control} />
        ) : (
          <AboutEstateStep control={form.control} setValue={form.setValue} />
        )}
      </FormBody>
      <FormBar
        form={form}
        label={t(isLastStep ? 'founding.action' : 'common.continue')}
        onNext={isLastStep ? undefined : goOn}
        onSaved={() => checkSoon()}
      />
    </ScreenFrame>
  );
}
