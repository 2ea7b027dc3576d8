import { spaceApi, type Space } from '@estate/contract';
import { useRef, type ReactNode } from 'react';
import { FormTime } from '@/components/forms/Fields';
import { FormBar } from '@/components/forms/FormBar';
import { FormBody } from '@/components/forms/FormBody';
import { goBack } from '@/components/layout/Headers';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { useWrite } from '@/hooks/useApi';
import { useCreateForm } from '@/hooks/useCreateForm';
import { useEstateNow } from '@/hooks/useMe';
import { withAgreement } from '@/lib/forms/agreement';
import { useTranslation } from '@/lib/i18n';
import { toWallTime } from '@/lib/time/wall-clock';
import { showToast } from '@/lib/utils/toast';

const timesSchema = spaceApi.cancelBookings.input.pick({ from: true, to: true });

export function CancelBookingsForm({ space: { id, name, bookable } }: { space: Space }): ReactNode {
  const { t } = useTranslation();
  const now = useEstateNow();
  const cancel = useWrite(spaceApi.cancelBookings);
  const cancelled = useRef(0);
  const form = useCreateForm({
    schema: timesSchema,
    blank: { from: toWallTime(now), to: toWallTime(now.startOf('day').add(2, 'day')) },
    async send({ from, to }, sending) {
      const question = {
        title: t('reservations.closing.question'),
        action: t('reservations.closing.title'),
        destructive: true,
      };
      const reply = await withAgreement(question, (agreement) =>
        cancel.send({ id, from, to, agreement }, sending),
      );
      cancelled.current = reply.cancelled;
    },
  });

  function report(): void {
    const count = cancelled.current;
    showToast(count > 0 ? t('reservations.closing.done', { count }) : t('reservations.closing.none'));
    goBack('/admin/spaces');
  }

  return (
    <>
      <FormBody form={form}>
        <AppText color="second">{t('reservations.closing.body', { name })}</AppText>
        <FormTime control={form.control} name="from" label={t('reservations.closing.from')} />
        <FormTime control={form.control} name="to" label={t('reservations.closing.to')} />
        {bookable && <Callout accent="warning" text={t('reservations.closing.stillBookable')} />}
      </FormBody>
      <FormBar form={form} label={t('reservations.closing.review')} onSaved={report} />
    </>
  );
}
