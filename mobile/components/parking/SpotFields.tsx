import { spotAccesses, type OwnSpot } from '@estate/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Controller, useController } from 'react-hook-form';
import { FormChips, FormText } from '@/components/forms/Fields';
import { ActionButton } from '@/components/ui/ActionButton';
import { ChipGroup, ChoiceChip } from '@/components/ui/ChoiceChip';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Column } from '@/components/ui/Flex';
import type { FormControl } from '@/hooks/useField';
import { useTranslation } from '@/lib/i18n';
import { formatSpotLabel } from '@/lib/parking/format';
import { spotChoice, type SpotChoice, type SpotValues } from '@/lib/parking/spot-form';
import { SPOT_FEATURES } from './SpotFacts';

export function SpotDetailFields<Values extends { spot: SpotValues }>(props: {
  control: FormControl<Values>;
}): ReactNode {
  const { t } = useTranslation();
  const control = props.control as unknown as FormControl<{ spot: SpotValues }>;
  return (
    <Column gap="lg">
      <FormText control={control} name="spot.garage" label={t('spot.garage')} hint={t('spot.garageHint')} />
      <FormText
        control={control}
        name="spot.location"
        label={t('spot.location')}
        placeholder={t('spot.locationPlaceholder')}
      />
      <FormChips
        control={control}
        name="spot.access"
        label={t('spot.access')}
        choices={spotAccesses.map((value) => ({ value, label: t(`spot.accesses.${value}`) }))}
      />
      <FieldFrame label={t('spot.features')}>
        <ChipGroup label={t('spot.features')}>
          {SPOT_FEATURES.map(({ name, icon }) => (
            <Controller
              key={name}
              control={control}
              name={`spot.${name}`}
              render={({ field }) => (
                <ChoiceChip
                  role="checkbox"
                  icon={icon}
                  label={t(`spot.${name}`)}
                  chosen={field.value}
                  onPress={() => field.onChange(!field.value)}
                />
              )}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      <FormText control={control} name="spot.height" label={t('spot.heightLimit')} inputMode="decimal" />
      <FormText
        control={control}
        name="spot.directions"
        label={t('spot.directions')}
        hint={t('spot.directionsHint')}
        multiline
      />
    </Column>
  );
}

/** A saved spot in one tap, or a new one. */
export function SpotChooser<Values extends SpotChoice>({
  spots,
  ...props
}: {
  control: FormControl<Values>;
  spots: OwnSpot[];
}): ReactNode {
  const { t } = useTranslation();
  const control = props.control as unknown as FormControl<SpotChoice>;
  const label = useController({ control, name: 'spotLabel' }).field;
  const isNew = useController({ control, name: 'isNewSpot' }).field;
  const details = useController({ control, name: 'spot' }).field;
  const [wantsDetails, setWantsDetails] = useState(Object.values(details.value).some(Boolean));

  function choose(saved?: OwnSpot): void {
    const choice = spotChoice(saved);
    isNew.onChange(choice.isNewSpot);
    label.onChange(choice.spotLabel);
    details.onChange(choice.spot);
  }

  return (
    <Column gap="sm">
      {spots.length > 0 && (
        <FieldFrame label={t('offerForm.spot')}>
          <ChipGroup label={t('offerForm.spot')}>
            {spots.map((spot) => (
              <ChoiceChip
                key={spot.id}
                label={formatSpotLabel(spot)}
                chosen={!isNew.value && spot.label === label.value && spot.garage === details.value.garage}
                onPress={() => choose(spot)}
              />
            ))}
            <ChoiceChip
              icon={Plus}
              label={t('offerForm.anotherSpot')}
              chosen={isNew.value}
              onPress={() => isNew.value || choose()}
            />
          </ChipGroup>
        </FieldFrame>
      )}
      {isNew.value && (
        <>
          <FormText
            control={control}
            name="spotLabel"
            label={t('spot.label')}
            placeholder={t('spot.labelPlaceholder')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          {wantsDetails ? (
            <SpotDetailFields control={control} />
          ) : (
            <ActionButton
              compact
              look="quiet"
              icon={Plus}
              label={t('spot.addDetails')}
              onPress={() => setWantsDetails(true)}
            />
          )}
        </>
      )}
    </Column>
  );
}
