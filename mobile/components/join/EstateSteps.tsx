import { formatPosition, splitNames, type ZoneChoice } from '@estate/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { useWatch, type UseFormSetValue } from 'react-hook-form';
import { BuildingNamesField } from '@/components/estate/BuildingNamesField';
import { FormChips, FormText } from '@/components/forms/Fields';
import { StepHeading } from '@/components/layout/StepHeading';
import { ActionButton } from '@/components/ui/ActionButton';
import { Column } from '@/components/ui/Flex';
import type { FormControl } from '@/hooks/useField';
import { useSignInOptions } from '@/hooks/useSignIn';
import { currentPosition } from '@/lib/device/location';
import type { EstateValues } from '@/lib/estate/forms';
import { useTranslation } from '@/lib/i18n';
import { showProblem } from '@/lib/utils/toast';
import { NameField, UnitField } from './ResidentFields';
import { ZoneField } from './TimeZones';

interface StepProps {
  control: FormControl<EstateValues>;
  setValue: UseFormSetValue<EstateValues>;
  zones: ZoneChoice[];
  onChooseZone(): void;
}

export function AboutEstateStep({ control, setValue, zones, onChooseZone }: StepProps): ReactNode {
  const { t } = useTranslation();
  const [locating, setLocating] = useState(false);

  async function locate(): Promise<void> {
    setLocating(true);
    const here = await currentPosition();
    setLocating(false);
    if (here) setValue('position', formatPosition(here), { shouldValidate: true });
    else showProblem(t('founding.noPosition'));
  }

  return (
    <>
      <StepHeading step={1} steps={2} title={t('founding.estateHeading')} />
      <FormText control={control} name="name" label={t('founding.name')} autoCapitalize="words" />
      <Column gap="sm">
        <FormText
          control={control}
          name="position"
          label={t('founding.position')}
          hint={t('founding.positionHint')}
        />
        <ActionButton
          compact
          look="outlined"
          icon={LocateFixed}
          label={t('founding.useMyPosition')}
          busy={locating}
          onPress={locate}
        />
      </Column>
      <ZoneField control={control} zones={zones} onPress={onChooseZone} />
      <FormText
        control={control}
        name="currency"
        label={t('founding.currency')}
        hint={t('founding.currencyHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}

export function FounderStep({ control }: Pick<StepProps, 'control'>): ReactNode {
  const { t } = useTranslation();
  const isDemo = useSignInOptions().data?.mode === 'demo';
  const buildings = splitNames(useWatch({ control, name: 'buildings' }));
  return (
    <>
      <StepHeading step={2} steps={2} title={t('founding.peopleHeading')} />
      <BuildingNamesField
        control={control}
        name="buildings"
        label={t('founding.buildings')}
        hint={t('founding.buildingsHint')}
      />
      {buildings.length > 1 && (
        <FormChips
          control={control}
          name="ownBuilding"
          label={t('founding.ownBuilding')}
          choices={buildings.map((name) => ({ value: name, label: name }))}
        />
      )}
      <NameField control={control} name="displayName" />
      <UnitField control={control} name="unit" />
      {!isDemo && (
        <FormText
          control={control}
          name="setupCode"
          label={t('founding.setupCode')}
          hint={t('founding.setupCodeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </>
  );
}
