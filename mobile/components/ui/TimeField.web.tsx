import { use, useState, type ReactNode } from 'react';
import { corners, typeScale } from '@/constants/theme';
import { useTranslation } from '@/lib/i18n';
import { useIsDark, usePalette } from '@/lib/theme';
import { wall } from '@/lib/time/wall-clock';
import { formatClock } from '@/lib/time/format';
import { FieldFrame } from './FieldFrame';
import { Locked } from './Locked';
import type { TimeFieldProps } from './time-field';

const INPUT_TYPES = { datetime: 'datetime-local', date: 'date', time: 'time' };
// What react-native-web gives every other field.
const FONT = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

/** The browser's own input, whose value has no time zone. */
export function TimeField({ mode = 'datetime', value, onChange, ...frame }: TimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const colorScheme = useIsDark() ? 'dark' : 'light';
  // A half-typed value is empty, or in the year 0002. It stays in the input and goes no further.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  function type(typed: string): void {
    const isWhole = mode === 'time' ? typed !== '' : /^2\d{3}-/.test(typed);
    setUnfinished(isWhole ? null : typed);
    if (isWhole) onChange(typed);
  }

  // The browser orders day and month, and counts hours, by its own language. So the value is also put in words.
  const day = mode === 'time' ? undefined : wall(value).format(t('time.dayWithYearFormat'));
  const inWords = day && mode === 'datetime' ? t('time.moment', { day, clock: formatClock(value) }) : day;

  return (
    <FieldFrame {...frame} hint={frame.hint ?? inWords}>
      <input
        type={INPUT_TYPES[mode]}
        aria-label={frame.label}
        readOnly={use(Locked)}
        value={unfinished ?? value}
        onChange={({ target }) => type(target.value)}
        onBlur={() => setUnfinished(null)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minWidth: 0,
          minHeight: 48,
          padding: '0 12px',
          font: `${typeScale.input.fontSize}px ${FONT}`,
          color: palette.main,
          background: palette.sunken,
          border: `1px solid ${frame.error ? palette.danger : palette.outline}`,
          borderRadius: corners.md,
          colorScheme,
        }}
      />
    </FieldFrame>
  );
}
