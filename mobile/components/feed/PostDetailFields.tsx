import type { Post } from '@estate/contract';
import type { Dayjs } from 'dayjs';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FormChips, FormText, FormTime, FormToggle } from '@/components/forms/Fields';
import { ToggleRow } from '@/components/ui/ToggleRow';
import type { FormControl } from '@/hooks/useField';
import { useEstateNow } from '@/hooks/useMe';
import { useStructure } from '@/hooks/useStructure';
import type { PostValues } from '@/lib/feed/post-form';
import { useTranslation } from '@/lib/i18n';
import { toWallTime, wall } from '@/lib/time/wall-clock';
import { MailForecast } from './MailForecast';

interface Fields {
  control: FormControl<PostValues>;
}

/** A time behind a switch. It is null while that is off. */
function OptionalTime({
  control,
  name,
  label,
  initial,
}: Fields & { name: 'startsAt' | 'endsAt'; label: string; initial: Dayjs }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <>
      <ToggleRow
        label={label}
        value={field.value !== null}
        onChange={(isOn) => field.onChange(isOn ? toWallTime(initial) : null)}
      />
      {field.value !== null && <FormTime control={control} name={name} label={t(`editor.${name}`)} />}
    </>
  );
}

const useTomorrowEvening = (): Dayjs => useEstateNow().add(1, 'day').startOf('day').hour(18);

export function AnnouncementFields({ control, saved }: Fields & { saved?: Post }): ReactNode {
  const { t } = useTranslation();
  const buildings = useStructure().data?.buildings ?? [];
  const [isImportant, buildingIds] = useWatch({ control, name: ['important', 'buildingIds'] });
  return (
    <>
      <FormToggle
        control={control}
        name="important"
        label={t('editor.important')}
        hint={t('editor.importantHint')}
      />
      {buildings.length > 1 && (
        <FormChips
          control={control}
          name="buildingIds"
          label={t('editor.buildings')}
          hint={t('editor.buildingsHint')}
          choices={buildings.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {/* One that is already important is not mailed again. */}
      {isImportant && !saved?.important && (
        <MailForecast buildingIds={buildingIds} authorId={saved?.author.id} />
      )}
      <OptionalTime
        control={control}
        name="endsAt"
        label={t('editor.hasEnd')}
        initial={useTomorrowEvening()}
      />
    </>
  );
}

export function EventFields({ control }: Fields): ReactNode {
  const { t } = useTranslation();
  const startsAt = useWatch({ control, name: 'startsAt' });
  const evening = useTomorrowEvening();
  return (
    <>
      <OptionalTime control={control} name="startsAt" label={t('editor.hasTime')} initial={evening} />
      {startsAt !== null && (
        <OptionalTime
          control={control}
          name="endsAt"
          label={t('editor.hasEnd')}
          initial={(startsAt ? wall(startsAt) : evening).add(2, 'hour')}
        />
      )}
      <FormText control={control} name="place" label={t('editor.place')} />
    </>
  );
}
