import { bookingApi } from '@estate/contract';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { useTranslation } from '@/lib/i18n';
import { formatRun } from '@/lib/reservations/format';
import type { Run } from '@/lib/reservations/picking';
import { showToast } from '@/lib/utils/toast';
import { useWrite } from './useApi';
import { useCreateForm } from './useCreateForm';
import type { FormStatus } from './useRunningForm';

const pickSchema = z
  .object({ run: z.custom<Run | null>() })
  .transform(({ run }) => run)
  .pipe(z.object({ start: z.string(), end: z.string() }));

interface BookingForm {
  form: FormStatus;
  run: Run | null;
  pick(run: Run | null): void;
  reportBooked(): void;
}

/** The slots that someone has picked, as a form that stays open for the next booking. */
export function useBookingForm(spaceId: string): BookingForm {
  const { t } = useTranslation();
  const create = useWrite(bookingApi.create);
  const lastSent = useRef('');
  const form = useCreateForm({
    schema: pickSchema,
    blank: { run: null },
    kind: 'booking',
    withoutSent: (_sent, now) => now,
    send(wanted, sending) {
      lastSent.current = formatRun(wanted);
      return create.send({ ...wanted, spaceId }, sending);
    },
  });
  const { field } = useController({ control: form.control, name: 'run' });
  return {
    // A pick is a tap or two, so leaving it behind needs no question.
    form: { ...form, hasChanges: false },
    run: field.value,
    pick: field.onChange,
    reportBooked: () => showToast(t('reservations.booked'), { detail: lastSent.current }),
  };
}
