import { limits, MINUTE, minutesPastMidnight, type Space } from '@estate/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactNode } from 'react';
import { FormBar } from '@/components/forms/FormBar';
import { FormBody } from '@/components/forms/FormBody';
import { EmptyView } from '@/components/shared/EmptyView';
import { Loaded } from '@/components/shared/Loaded';
import { Callout } from '@/components/ui/Callout';
import { Column } from '@/components/ui/Flex';
import { TIME_FORMATS } from '@/components/ui/time-field';
import { AppText } from '@/components/ui/AppText';
import { useBookingForm } from '@/hooks/useBookingForm';
import { useEstateNow } from '@/hooks/useMe';
import { useSlots } from '@/hooks/useReservations';
import { useTranslation } from '@/lib/i18n';
import { isOnOffer, pickSlot, type Run } from '@/lib/reservations/picking';
import { formatLength, formatRun } from '@/lib/reservations/format';
import { isAhead } from '@/lib/time/wall-clock';
import { DayStepper, stepDate } from './DayStepper';
import { SlotGrid } from './SlotGrid';

const minutesIn = ({ start, end }: Run): number => (Date.parse(end) - Date.parse(start)) / MINUTE;

export function SpaceDay({ space }: { space: Space }): ReactNode {
  const { t } = useTranslation();
  const now = useEstateNow();
  const today = now.format(TIME_FORMATS.date);
  // It is yesterday while yesterday's opening runs past midnight.
  const firstDay = now.subtract(minutesPastMidnight(space), 'minute').format(TIME_FORMATS.date);
  const lastDay = stepDate(today, limits.bookingDaysAhead);
  const [date, setDate] = useState(firstDay);
  const { form: sent, refusedAt, run, pick, reportBooked } = useBookingForm(space.id);
  const day = useSlots(space.id, date);
  const slots = day.data?.items.filter(({ start }) => isAhead(start)) ?? [];
  const nothingToBook = date > lastDay || (day.data !== undefined && slots.length === 0);
  // A pick that is no longer on offer stays as it was made, and the server says why it cannot be booked.
  const isOffered = run !== null && isOnOffer(slots, run);
  const isOverHours = isOffered && minutesIn(run) > (day.data?.minutesLeft ?? 0);
  // A refusal goes once newer slots show that its reason has, as when the holder cancels.
  const isBookableAgain = refusedAt !== null && day.dataUpdatedAt > refusedAt && isOffered && !isOverHours;
  const form = isBookableAgain ? { ...sent, failure: null } : sent;

  function showDay(next: string): void {
    setDate(next);
    pick(null);
  }

  function listing(minutesLeft: number): ReactNode {
    if (nothingToBook) {
      const title = t(date > lastDay ? 'refusals.booking_too_far' : 'reservations.dayOver');
      const action =
        date === today
          ? { label: t('reservations.seeTomorrow'), onPress: () => showDay(stepDate(today, 1)) }
          : { label: t('reservations.seeToday'), onPress: () => showDay(today) };
      return <EmptyView icon={CalendarX} title={title} action={action} />;
    }
    const allowance = { left: formatLength(minutesLeft), most: formatLength(space.maxHoursPerWeek * 60) };
    return (
      <Column gap="sm">
        <AppText kind="fact" color="second">
          {t('reservations.allowance', allowance)}
        </AppText>
        <SlotGrid slots={slots} run={run} onPick={(slot) => pick(pickSlot(slots, run, slot))} />
      </Column>
    );
  }

  return (
    <>
      <FormBody form={form}>
        {!space.bookable && <Callout accent="warning" text={t('refusals.space_paused')} />}
        <Column gap="xs">
          <DayStepper date={date} first={firstDay} last={lastDay} onChange={showDay} />
          <Loaded query={day} inset={false}>
            {({ minutesLeft }) => listing(minutesLeft)}
          </Loaded>
        </Column>
      </FormBody>
      {(run || (space.bookable && !nothingToBook)) && (
        <FormBar
          form={form}
          label={t('reservations.book')}
          disabled={!run || isOverHours || (!isOffered && form.failure !== null)}
          onSaved={reportBooked}
        >
          {isOverHours && !form.failure && <Callout accent="danger" text={t('refusals.weekly_hours_used')} />}
          <AppText kind={run ? 'label' : 'small'} color={run ? 'main' : 'second'} aria-live="polite" centred>
            {run
              ? t('reservations.picked', { time: formatRun(run), length: formatLength(minutesIn(run)) })
              : t('reservations.pickHint')}
          </AppText>
        </FormBar>
      )}
    </>
  );
}
