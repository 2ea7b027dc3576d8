import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { Platform, Text } from 'react-native';
import { deviceClock } from '@/lib/device/language';
import { useTranslation } from '@/lib/i18n';
import { useIsDark, usePalette, useStyles } from '@/lib/theme';
import { formatClock } from '@/lib/time/format';
import { wall } from '@/lib/time/wall-clock';
import { FieldFrame, fieldSheets } from './FieldFrame';
import { Tappable } from './Tappable';
import { TIME_FORMATS, type TimeFieldProps } from './time-field';

// The pickers work in UTC, where `wall` holds the estate's clock, so the phone's own zone plays no part.
const timeZoneName = 'UTC';

/** Android has no combined picker, so it asks for the date and then the time. */
function askOnAndroid(
  [mode, ...later]: ('date' | 'time')[],
  value: Date,
  onPicked: (picked: Date) => void,
): void {
  if (!mode) return onPicked(value);
  DateTimePickerAndroid.open({
    mode,
    value,
    timeZoneName,
    is24Hour: deviceClock() === '24h',
    onValueChange: (_, picked) => askOnAndroid(later, picked, onPicked),
  });
}

export function TimeField({ mode = 'datetime', value, onChange, ...frame }: TimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(fieldSheets);
  const { brand } = usePalette();
  const themeVariant = useIsDark() ? 'dark' : 'light';
  const moment = wall(mode === 'time' ? `2024-01-01T${value}` : value);
  const pick = (picked: Date): void => onChange(dayjs.utc(picked).format(TIME_FORMATS[mode]));

  if (Platform.OS === 'ios') {
    return (
      <FieldFrame {...frame}>
        <DateTimePicker
          accessibilityLabel={frame.label}
          display="compact"
          mode={mode}
          value={moment.toDate()}
          timeZoneName={timeZoneName}
          themeVariant={themeVariant}
          accentColor={brand}
          style={{ alignSelf: 'flex-start' }}
          onValueChange={(_, picked) => pick(picked)}
        />
      </FieldFrame>
    );
  }

  const steps = mode === 'datetime' ? (['date', 'time'] as const) : [mode];
  const shown = steps
    .map((step) => (step === 'date' ? moment.format(t('time.dayFormat')) : formatClock(value)))
    .join(t('common.listSeparator'));
  return (
    <FieldFrame {...frame}>
      <Tappable
        aria-label={t('common.labelled', { label: frame.label, text: shown })}
        style={[styles.box, Boolean(frame.error) && styles.wrong]}
        onPress={() => askOnAndroid([...steps], moment.toDate(), pick)}
      >
        <Text style={styles.text}>{shown}</Text>
      </Tappable>
    </FieldFrame>
  );
}
