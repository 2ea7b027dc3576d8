import { membershipApi } from '@estate/contract';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { AboutEstateStep, FounderStep } from '@/components/join/EstateSteps';
import { StackHeader } from '@/components/layout/Headers';
import { ScreenFrame, ScrollBody } from '@/components/layout/ScreenFrame';
import { useWrite } from '@/hooks/useApi';
import { useDraftedForm } from '@/hooks/useDraftedForm';
import { useMe } from '@/hooks/useMe';
import { deviceRegion } from '@/lib/device/region';
import { newEstateSchema, type EstateValues } from '@/lib/estate/forms';
import { showBanner } from '@/lib/utils/toast';

const FIRST_STEP = ['name', 'position', 'timeZone', 'currency'] as const;

export default function CreateEstateRoute(): ReactNode {
  const { t } = useTranslation();
  const displayName = useMe().data?.user.displayName ?? '';
  const create = useWrite(membershipApi.createEstate, {
    refreshes: ['me'],
    onDone: () =>
      showBanner(t('founding.done'), t('founding.doneDetail'), () => router.push('/admin/join-code')),
  });
  const [isLastStep, setIsLastStep] = useState(false);
  const form = useDraftedForm({
    schema: newEstateSchema,
    defaults: {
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
  });

  // The form checks a field again as it is typed only after a submit, and the first step has none.
  const { subscribe, clearErrors } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name }) => name && clearErrors(name as keyof EstateValues),
      }),
    [subscribe, clearErrors],
  );

  async function goOn(): Promise<void> {
    setIsLastStep(await form.trigger(FIRST_STEP, { shouldFocus: true }));
  }

  async function finish(): Promise<void> {
    await form.submit((input) => create.send(input))();
    if (FIRST_STEP.some((name) => form.getFieldState(name).invalid)) setIsLastStep(false);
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
      <ScrollBody key={String(isLastStep)}>
        {isLastStep ? (
          <FounderStep control={form.control} />
        ) : (
          <AboutEstateStep control={form.control} setValue={form.setValue} />
        )}
      </ScrollBody>
      <SubmitBar
        form={form}
        label={t(isLastStep ? 'founding.action' : 'common.continue')}
        onPress={isLastStep ? finish : goOn}
      />
    </ScreenFrame>
  );
}
