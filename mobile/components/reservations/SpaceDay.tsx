import { bookingApi, limits, MINUTE, type Space } from '@estate/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody, StickyBar } from '@/components/layout/ScreenFrame';
import { EmptyView } from '@/components/shared/EmptyView';
import { Loaded } from '@/components/shared/Loaded';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { Column } from '@/components/ui/Flex';
import { TIME_FORMATS } from '@/components/ui/time-field';
import { AppText } from '@/components/ui/AppText';
import { useWrite } from '@/hooks/useApi';
import { useEstateNow } from '@/hooks/useMe';
import { AFTER_BOOKING, useSlots } from '@/hooks/useReservations';
import { hasCode } from '@/lib/api/http';
import { haptics } from '@/lib/device/haptics';
import { formatFailure } from '@/lib/i18n/failures';
import { pickSlot, type Run } from '@/lib/reservations/picking';
import { formatLength, formatRun } from '@/lib/reservations/format';
import { isAhead } from '@/lib/time/wall-clock';
import { showToast } from '@/lib/utils/toast';
import { DayStepper, stepDate } from './DayStepper';
import { SlotGrid } from './SlotGrid';

const minutesIn = ({ start, end }: Run): number => (Date.parse(end) - Date.parse(start)) / MINUTE;

export function SpaceDay({ space }: { space: Space }): ReactNode {
  const { t } = useTranslation();
  const today = useEstateNow().format(TIME_FORMATS.date);
  const lastDay = stepDate(today, limits.bookingDaysAhead);
  const [date, setDate] = useState(today);
  const [run, setRun] = useState<Run | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const day = useSlots(space.id, date);
  const create = useWrite(bookingApi.create, AFTER_BOOKING);
  const slots = day.data?.items.filter(({ start }) => isAhead(start)) ?? [];
  const nothingToBook = date > lastDay || (day.data !== undefined && slots.length === 0);

  function pick(next: Run | null): void {
    setRun(next);
    setFailure(null);
  }

  function showDay(next: string): void {
    setDate(next);
    pick(null);
  }

  async function book(wanted: Run): Promise<void> {
    try {
      await create.send({ spaceId: space.id, ...wanted });
      pick(null);
      showToast(t('reservations.booked'), { detail: formatRun(wanted) });
    } catch (error) {
      haptics.failure();
      if (hasCode(error, 'slot_taken') || hasCode(error, 'booking_past')) setRun(null);
      setFailure(formatFailure(error));
    }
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
      <ScrollBody>
        {!space.bookable && <Callout accent="warning" text={t('refusals.space_paused')} />}
        <Column gap="xs">
          <DayStepper date={date} first={today} last={lastDay} onChange={showDay} />
          <Loaded query={day} inset={false}>
            {({ minutesLeft }) => listing(minutesLeft)}
          </Loaded>
        </Column>
      </ScrollBody>
      {space.bookable && (!nothingToBook || failure !== null) && (
        <StickyBar>
          {failure && <Callout accent="danger" text={failure} />}
          <AppText kind={run ? 'label' : 'small'} color={run ? 'main' : 'second'} aria-live="polite" centred>
            {run
              ? t('reservations.picked', { time: formatRun(run), length: formatLength(minutesIn(run)) })
              : t('reservations.pickHint')}
          </AppText>
          <ActionButton
            label={t('reservations.book')}
            disabled={!run}
            busy={create.pending}
            onPress={() => run && book(run)}
          />
        </StickyBar>
      )}
    </>
  );
}
