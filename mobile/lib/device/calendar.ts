import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { formatIcs, type CalendarEvent } from '@/lib/calendar/ics';

const GRANT_READ_URI_PERMISSION = 1;

const eventFile = (): File => new File(Paths.cache, 'event.ics');

/** Hands the event to the phone as a file, which needs no access to the person's calendar. */
export async function addToCalendar(event: CalendarEvent): Promise<void> {
  const file = eventFile();
  file.write(formatIcs(event));
  if (Platform.OS === 'ios') return shareAsync(file.uri, { UTI: 'com.apple.ical.ics' });
  // Android's calendars offer to open such a file, and are not in the share sheet.
  await startActivityAsync('android.intent.action.VIEW', {
    data: file.contentUri,
    type: 'text/calendar',
    flags: GRANT_READ_URI_PERMISSION,
  });
}

/** The file cannot go any sooner, since a calendar reads it when it likes. */
export async function forgetCalendarFile(): Promise<void> {
  const file = eventFile();
  if (file.exists) file.delete();
}
