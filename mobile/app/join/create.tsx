import { membershipApi, type Reply } from '@estate/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { FormBar } from '@/components/forms/FormBar';
import { FormBody } from '@/components/forms/FormBody';
import { AboutEstateStep, FounderStep } from '@/components/join/EstateSteps';
import { ZoneList } from '@/components/join/TimeZones';
import { StackHeader } from '@/components/layout/Headers';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Loaded } from '@/components/shared/Loaded';
import { useResource, useWrite } from '@/hooks/useApi';
import { useCreateForm } from '@/hooks/useCreateForm';
import { useMe } from '@/hooks/useMe';
import { checkSoon } from '@/lib/api/query-client';
import { deviceRegion } from '@/lib/device/region';
import { newEstateSchema } from '@/lib/estate/forms';
import { useTranslation } from '@/lib/i18n';
import { currentLanguage } from '@/lib/i18n/locale';
import { showBanner } from '@/lib/utils/toast';

const FIRST_STEP = ['name', 'position', 'timeZone', 'currency'] as const;

function EstateForm({ zones, suggested }: Reply<typeof membershipApi.estateOptions>): ReactNode {
  const { t } = useTranslation();
  const displayName = useMe().data?.user.displayName ?? '';
  const create = useWrite(membershipApi.createEstate, {
    onDone: () =>
      showBanner(t('founding.done'), t('founding.doneDetail'), () => router.push('/admin/join-code')),
  });
  const [isLastStep, setIsLastStep] = useState(false);
  const [isChoosingZone, setChoosingZone] = useState(false);
  const form = useCreateForm({
    kind: 'estate',
    schema: newEstateSchema,
    blank: {
      timeZone: suggested.timeZone,
      currency: deviceRegion().currency ?? suggested.currency,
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

  if (isChoosingZone) {
    const close = (): void => setChoosingZone(false);
    return (
      <ScreenFrame header={<StackHeader title={t('founding.timeZone')} list="/join" onBack={close} />}>
        <ZoneList control={form.control} zones={zones} onChosen={close} />
      </ScreenFrame>
    );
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
          <AboutEstateStep
            control={form.control}
            setValue={form.setValue}
            zones={zones}
            onChooseZone={() => setChoosingZone(true)}
          />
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

export default function CreateEstateRoute(): ReactNode {
  const { t } = useTranslation();
  const { timeZone, locale } = deviceRegion();
  const options = useResource(
    membershipApi.estateOptions,
    { language: currentLanguage(), timeZone, locale },
    { transient: true, staleTime: Infinity },
  );
  // A form's values never change by themselves, so it waits for the suggestions.
  if (options.data) return <EstateForm {...options.data} />;
  return (
    <ScreenFrame header={<StackHeader title={t('join.create')} list="/join" />}>
      <Loaded query={options}>{() => null}</Loaded>
    </ScreenFrame>
  );
}
