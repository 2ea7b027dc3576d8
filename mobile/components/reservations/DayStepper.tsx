import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Flex';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { TIME_FORMATS } from '@/components/ui/time-field';
import { TimeField } from '@/components/ui/TimeField';
import { wall } from '@/lib/time/wall-clock';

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
  return (
    <Row align="flex-end">
      <TimeField grow mode="date" label={t('reservations.day')} value={date} onChange={onChange} />
      <GlyphButton
        look="sunken"
        glyph={ChevronLeft}
        label={t('reservations.dayBefore')}
        disabled={date <= first}
        onPress={() => onChange(stepDate(date, -1))}
      />
      <GlyphButton
        look="sunken"
        glyph={ChevronRight}
        label={t('reservations.dayAfter')}
        disabled={date >= last}
        onPress={() => onChange(stepDate(date, 1))}
      />
    </Row>
  );
}
