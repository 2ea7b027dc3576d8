import { bookingApi, reservationRefusals } from '@estate/contract';
import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { ApiFailure } from '@/lib/api/http';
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
  /** When the last send was refused for a reason that the day's slots can show. */
  refusedAt: number | null;
  pick(run: Run | null): void;
  reportBooked(): void;
}

/** The slots that someone has picked, as a form that stays open for the next booking. */
export function useBookingForm(spaceId: string): BookingForm {
  const { t } = useTranslation();
  const create = useWrite(bookingApi.create);
  const lastSent = useRef('');
  const [refusedAt, setRefusedAt] = useState<number | null>(null);
  const form = useCreateForm({
    schema: pickSchema,
    blank: { run: null },
    kind: 'booking',
    withoutSent: (_sent, now) => now,
    send(wanted, sending) {
      lastSent.current = formatRun(wanted);
      return create.send({ ...wanted, spaceId }, sending).catch((error: unknown) => {
        if (error instanceof ApiFailure && error.code in reservationRefusals) setRefusedAt(Date.now());
        throw error;
      });
    },
  });
  const { field } = useController({ control: form.control, name: 'run' });
  return {
    // A pick is a tap or two, so leaving it behind needs no question.
    form: {
      ...form,
      hasChanges: false,
      submit() {
        setRefusedAt(null);
        return form.submit();
      },
    },
    refusedAt,
    run: field.value,
    pick: field.onChange,
    reportBooked: () => showToast(t('reservations.booked'), { detail: lastSent.current }),
  };
}
