import { membershipApi } from '@estate/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { AboutEstateStep, FounderStep } from '@/components/join/EstateSteps';
import { StackHeader } from '@/components/layout/Headers';
import { ScreenFrame, ScrollBody } from '@/components/layout/ScreenFrame';
import { useWrite } from '@/hooks/useApi';
import { useDraftedForm } from '@/hooks/useDraftedForm';
import { useMe } from '@/hooks/useMe';
import { deviceRegion } from '@/lib/device/region';
import { estateFormSchema } from '@/lib/utils/estate-form';

export default function CreateEstateRoute(): ReactNode {
  const { t } = useTranslation();
  const displayName = useMe().data?.user.displayName ?? '';
  const create = useWrite(membershipApi.createEstate, { refreshes: ['me'] });
  const [isLastStep, setIsLastStep] = useState(false);
  const form = useDraftedForm({
    schema: estateFormSchema,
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

  const goOn = async (): Promise<void> =>
    setIsLastStep(await form.trigger(['name', 'timeZone', 'currency', 'position'], { shouldFocus: true }));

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
        onPress={isLastStep ? form.submit(create.send) : goOn}
      />
    </ScreenFrame>
  );
}
