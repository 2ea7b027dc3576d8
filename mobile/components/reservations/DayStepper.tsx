import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { TIME_FORMATS } from '@/components/ui/time-field';
import { TimeField } from '@/components/ui/TimeField';
import { AppText } from '@/components/ui/AppText';
import { useEstateNow } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { wall } from '@/lib/time/wall-clock';
import { formatDay } from '@/lib/time/format';

export const stepDate = (date: string, days: number): string =>
  wall(date).add(days, 'day').format(TIME_FORMATS.date);

interface DayStepperProps {
  date: string;
  first: string;
  last: string;
  onChange(date: string): void;
}

export function DayStepper({ date, first, last, onChange }: DayStepperProps): ReactNode {
  const { t } = useTranslation();
  const now = useEstateNow();
  return (
    <Column gap="sm">
      <TimeField mode="date" label={t('reservations.day')} value={date} onChange={onChange} />
      <Row>
        <AppText kind="section" grow>
          {formatDay(date, now)}
        </AppText>
        <IconButton
          repeats
          look="sunken"
          icon={ChevronLeft}
          label={t('reservations.dayBefore')}
          disabled={date <= first}
          onPress={() => onChange(stepDate(date, -1))}
        />
        <IconButton
          repeats
          look="sunken"
          icon={ChevronRight}
          label={t('reservations.dayAfter')}
          disabled={date >= last}
          onPress={() => onChange(stepDate(date, 1))}
        />
      </Row>
    </Column>
  );
}
