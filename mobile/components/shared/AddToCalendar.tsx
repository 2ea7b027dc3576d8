import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { urlOf } from '@/lib/api/server-address';
import type { CalendarEvent } from '@/lib/calendar/ics';
import { addToCalendar } from '@/lib/device/calendar';
import { useTranslation } from '@/lib/i18n';
import { OutdatedApp } from '@/lib/i18n/failures';
import { showFailure, showProblem } from '@/lib/utils/toast';

interface AddToCalendarProps extends Omit<CalendarEvent, 'url'> {
  /** The path in the app that opens the item. */
  link: string;
  /** A small button with no outline, for a row in a list. */
  compact?: boolean;
}

/** Calendars are often shared and synced, so give it no directions or number plate. */
export function AddToCalendar({ link, compact, ...event }: AddToCalendarProps): ReactNode {
  const { t } = useTranslation();
  const add = (): Promise<void> =>
    addToCalendar({ ...event, url: urlOf(link) }).catch((error: unknown) =>
      error instanceof OutdatedApp ? showFailure(error) : showProblem(t('common.noCalendar')),
    );
  return (
    <ActionButton
      compact={compact}
      look={compact ? 'quiet' : 'outlined'}
      icon={CalendarPlus}
      label={t('common.addToCalendar')}
      onPress={add}
    />
  );
}
