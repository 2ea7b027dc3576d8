import type { Offer } from '@estate/contract';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { useEstateNow } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { firstDayOf, stateOfDay } from '@/lib/parking/days';
import { formatWeekday } from '@/lib/time/format';
import { DayCell } from './DayCell';

/** An offer's next seven days. */
export function WeekStrip({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const first = firstDayOf(offer, useEstateNow());
  const days = Array.from({ length: 7 }, (_, at) => first.add(at, 'day')).map((day) => ({
    day,
    state: stateOfDay(day, offer),
  }));
  const spoken = days.map(({ day, state }) =>
    t(`offer.dayStates.${state}`, { day: day.format(t('time.dayFormat')) }),
  );
  return (
    <Row gap="xs" accessible role="img" aria-label={spoken.join('. ')}>
      {days.map(({ day, state }) => (
        <Column key={day.date()} grow align="center" style={{ gap: 2 }}>
          <AppText kind="meta" color="faint" numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {formatWeekday(day.day() || 7, 'narrow')}
          </AppText>
          <DayCell label={String(day.date())} state={state} />
        </Column>
      ))}
    </Row>
  );
}
