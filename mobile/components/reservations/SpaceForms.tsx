import { spaceApi, spaceKinds, type Space } from '@estate/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormChips, FormText, FormTime, FormToggle } from '@/components/forms/Fields';
import { FormBar } from '@/components/forms/FormBar';
import { FormBody } from '@/components/forms/FormBody';
import { goBack } from '@/components/layout/Headers';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { useWrite } from '@/hooks/useApi';
import { useCreateForm } from '@/hooks/useCreateForm';
import { useEditForm } from '@/hooks/useEditForm';
import type { FormControl } from '@/hooks/useField';
import { useManagedSpaces } from '@/hooks/useReservations';
import { request } from '@/lib/api/http';
import { withAgreement } from '@/lib/forms/agreement';
import { useTranslation } from '@/lib/i18n';
import { formatComingBookings } from '@/lib/reservations/format';
import { describeSpace, spaceFormSchema, spaceValues, type SpaceValues } from '@/lib/reservations/space-form';

const leave = (): void => goBack('/admin/spaces');

function SpaceFields({ control }: { control: FormControl<SpaceValues> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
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
    </>
  );
}

function ComingBookings({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const space = useManagedSpaces().items.find((each) => each.id === id);
  const coming = space && formatComingBookings(space);
  if (!coming) return null;
  return (
    <Callout text={coming}>
      <ActionButton
        compact
        look="outlined"
        label={t('reservations.closing.title')}
        onPress={() => router.push({ pathname: '/admin/cancel-bookings', params: { id } })}
      />
    </Callout>
  );
}

export function NewSpaceForm(): ReactNode {
  const { t } = useTranslation();
  const form = useCreateForm({
    schema: spaceFormSchema,
    blank: spaceValues(),
    draftKey: 'space:new',
    kind: 'space',
    send: useWrite(spaceApi.create).send,
  });
  return (
    <>
      <FormBody form={form}>
        <SpaceFields control={form.control} />
      </FormBody>
      <FormBar form={form} label={t('common.save')} onSaved={leave} />
    </>
  );
}

export function SpaceForm({ space }: { space: Space }): ReactNode {
  const { t } = useTranslation();
  const edit = useWrite(spaceApi.edit);
  const remove = useWrite(spaceApi.remove);
  const { id, name } = space;
  const form = useEditForm({
    schema: spaceFormSchema,
    item: space,
    toValues: (stored: Space) => spaceValues(stored),
    describe: describeSpace,
    reload: () => request(spaceApi.get, { id }),
    save: (changes, sending) =>
      withAgreement(
        {
          title: t('reservations.admin.staysTitle'),
          body: t('reservations.admin.staysBody'),
          action: t('common.save'),
        },
        (agreement) => edit.send({ ...changes, id, agreement }, sending),
      ),
  });

  const removal = {
    title: t('reservations.admin.removeTitle', { name }),
    body: t('reservations.admin.removeBody'),
    ifNone: t('reservations.admin.removeUnbooked'),
    action: t('common.remove'),
    destructive: true,
  };

  return (
    <>
      <FormBody form={form}>
        <SpaceFields control={form.control} />
        <FormToggle control={form.control} name="bookable" label={t('reservations.admin.bookable')} />
        <ComingBookings id={id} />
        <ActionButton
          compact
          look="danger"
          label={t('reservations.admin.remove')}
          busy={remove.pending}
          onPress={() => remove.ask(removal, { id }, () => void form.discard().then(leave))}
        />
      </FormBody>
      <FormBar form={form} label={t('common.save')} onSaved={leave} />
    </>
  );
}
