import { splitAtCommas, splitNames } from '@estate/contract';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { FormText, type Bound } from '@/components/forms/Fields';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { useTranslation } from '@/lib/i18n';

interface BuildingNamesFieldProps<Values extends FieldValues> extends Bound<Values> {
  label: string;
  hint: string;
}

/** A typed or pasted list, with a preview of the buildings that it stands for. */
export function BuildingNamesField<Values extends FieldValues>(
  props: BuildingNamesFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: props.control, name: props.name });
  const names = splitNames(field.value);
  const split = splitAtCommas(field.value);
  return (
    <Column gap="sm">
      <FormText multiline {...props} />
      {names.length > 0 && (
        <Card testID="buildings-preview">
          <AppText kind="label">{t('estate.buildingCount', { count: names.length })}</AppText>
          <AppText color="second">{names.map((name) => t('estate.listedName', { name })).join('\n')}</AppText>
          {split && (
            <ActionButton
              compact
              look="outlined"
              label={t('estate.splitBuildings', { count: splitNames(split).length })}
              onPress={() => field.onChange(split)}
            />
          )}
        </Card>
      )}
    </Column>
  );
}
