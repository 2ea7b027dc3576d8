import type { Offer } from '@estate/contract';
import type { Dayjs } from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import { space, TOUCH_TARGET } from '@/constants/theme';
import { useEstateNow } from '@/hooks/useMe';
import { firstWeekday } from '@/lib/device/language';
import { useTranslation } from '@/lib/i18n';
import { firstDayOf, stateOfDay, weeksOfMonth } from '@/lib/parking/days';
import { formatWeekday, weekdaysInOrder } from '@/lib/time/format';
import { wall } from '@/lib/time/wall-clock';
import { DayCell } from './DayCell';

/** What a tap on a day does. With `checked`, the day is a checkbox. */
interface DayAction {
  onPress(): unknown;
  checked?: boolean;
}

interface MonthCalendarProps {
  offer: Offer;
  actionOn?(day: Dayjs): DayAction | undefined;
}

const LEGEND = ['available', 'partlyLent', 'lent'] as const;

/** An offer's days, a month at a time. */
export function MonthCalendar({ offer, actionOn }: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const first = firstDayOf(offer, useEstateNow());
  const [monthsAhead, setMonthsAhead] = useState(0);
  const month = first.startOf('month').add(monthsAhead, 'month');

  function renderDay(day: Dayjs | null, at: number): ReactNode {
    if (!day) return <View key={at} style={styles.day} />;
    const state = stateOfDay(day, offer);
    const label = t(`offer.dayStates.${state}`, { day: day.format(t('time.dayFormat')) });
    const cell = <DayCell label={String(day.date())} state={state} />;
    const action = actionOn?.(day);
    return action ? (
      <Tappable
        key={at}
        role={action.checked === undefined ? 'button' : 'checkbox'}
        aria-checked={action.checked}
        aria-label={label}
        repeats={false}
        style={styles.day}
        onPress={action.onPress}
      >
        {cell}
      </Tappable>
    ) : (
      <View key={at} accessible role="img" aria-label={label} style={styles.day}>
        {cell}
      </View>
    );
  }

  return (
    <Card flush style={styles.card} testID="calendar">
      <Row>
        <IconButton
          repeats
          icon={ChevronLeft}
          label={t('offer.earlierMonth')}
          disabled={monthsAhead === 0}
          onPress={() => setMonthsAhead(monthsAhead - 1)}
        />
        <AppText kind="strong" centred grow>
          {month.format(t('offer.monthFormat'))}
        </AppText>
        <IconButton
          repeats
          icon={ChevronRight}
          label={t('offer.laterMonth')}
          disabled={!month.add(1, 'month').isBefore(wall(offer.to))}
          onPress={() => setMonthsAhead(monthsAhead + 1)}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {weekdaysInOrder().map((day) => (
          <AppText
            key={day}
            kind="meta"
            color="faint"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            centred
            grow
          >
            {formatWeekday(day, 'narrow')}
          </AppText>
        ))}
      </View>
      {weeksOfMonth(month, firstWeekday())
        .filter((week) => week.some((day) => day && !day.isBefore(first) && day.isBefore(wall(offer.to))))
        .map((week, at) => (
          <View key={at} style={styles.week}>
            {week.map(renderDay)}
          </View>
        ))}
      <Row aria-hidden wrap style={styles.legend}>
        {LEGEND.map((state) => (
          <View key={state} style={styles.key}>
            <DayCell label={t(`offer.legend.${state}`)} state={state} />
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones the card reaches into the screen's margins, so that each day still fits a thumb.
  card: { alignSelf: 'center', width: '100%', minWidth: 7 * TOUCH_TARGET + 2, padding: space.xs },
  week: { flexDirection: 'row', justifyContent: 'center' },
  day: {
    flex: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
  legend: { justifyContent: 'center', padding: space.sm },
  key: { minWidth: 80 },
});
