import { spaceApi, spaceKinds, type ManagedSpace } from '@estate/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChips, FormText, FormTime, FormToggle } from '@/components/forms/Fields';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { goBack } from '@/components/layout/Headers';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { useWrite } from '@/hooks/useApi';
import { useDraftedForm } from '@/hooks/useDraftedForm';
import { AFTER_MANAGING } from '@/hooks/useReservations';
import { spaceFormSchema, spaceValues } from '@/lib/reservations/space-form';
import { formatComingBookings } from '@/lib/reservations/format';
import { confirm } from '@/lib/utils/confirm';

const leave = (): void => goBack('/admin/spaces');

/** Adds a space, or changes the one given. */
export function SpaceForm({ space }: { space?: ManagedSpace }): ReactNode {
  const { t } = useTranslation();
  const create = useWrite(spaceApi.create, AFTER_MANAGING);
  const edit = useWrite(spaceApi.edit, AFTER_MANAGING);
  const remove = useWrite(spaceApi.remove, AFTER_MANAGING);
  const form = useDraftedForm({
    schema: spaceFormSchema,
    defaults: spaceValues(space),
    draftKey: `space:${space?.id ?? 'new'}`,
  });
  const { control } = form;
  const coming = space && formatComingBookings(space);

  const save = form.submit((terms, clientId) =>
    (space ? edit.send({ ...terms, id: space.id }) : create.send({ ...terms, clientId })).then(leave),
  );

  async function askAndRemove({ id, name }: ManagedSpace): Promise<void> {
    const question = {
      title: t('reservations.admin.removeTitle', { name }),
      body: t('reservations.admin.removeBody'),
      action: t('common.remove'),
      destructive: true,
    };
    if (await confirm(question)) await remove.run({ id }, leave);
  }

  return (
    <>
      <ScrollBody>
        {coming ? <Callout text={t('reservations.admin.bookingsStay', { coming })} /> : null}
        <FormText control={control} name="name" label={t('reservations.admin.name')} />
        <FormChips
          control={control}
          name="kind"
          label={t('reservations.admin.kind')}
          choices={spaceKinds.map((value) => ({ value, label: t(`reservations.kinds.${value}`) }))}
        />
        <FormTime control={control} name="openFrom" mode="time" label={t('reservations.admin.opens')} />
        <FormTime
          control={control}
          name="openTo"
          mode="time"
          label={t('reservations.admin.closes')}
          hint={t('reservations.admin.closesHint')}
        />
        <FormText
          control={control}
          name="slotMinutes"
          inputMode="numeric"
          label={t('reservations.admin.slotMinutes')}
          hint={t('reservations.admin.slotMinutesHint')}
        />
        <FormText
          control={control}
          name="maxHoursPerWeek"
          inputMode="numeric"
          label={t('reservations.admin.maxHours')}
        />
        {space && (
          <>
            <FormToggle control={control} name="bookable" label={t('reservations.admin.bookable')} />
            <ActionButton
              compact
              look="danger"
              label={t('reservations.admin.remove')}
              busy={remove.pending}
              onPress={() => askAndRemove(space)}
            />
          </>
        )}
      </ScrollBody>
      <SubmitBar form={form} label={t('common.save')} onPress={save} />
    </>
  );
}
