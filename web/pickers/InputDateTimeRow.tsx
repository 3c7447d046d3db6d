import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { Row } from '../../src/components/Row/Row';
import { toCalendarDate, toLocalDate } from '../../src/domain/calendarDate';
import type { DateTimeRowProps } from '../../src/services/UiServices';
import { radius, sizes, spacing, typography, useTheme } from '../../src/theme';

/** Without a maximum, browsers accept six-digit years. */
const MAX_DATE = '2999-12-31';

export function InputDateTimeRow({
  mode,
  value,
  minimumDate,
  onChange,
  ...rowProps
}: DateTimeRowProps): ReactNode {
  const { colors } = useTheme();
  // Holds the input's text while a partly typed value is not yet valid.
  const [draft, setDraft] = useState<string | null>(null);
  const parts = {
    date: toCalendarDate(value),
    time: dayjs(value).format('HH:mm'),
  };

  const handleChange = (input: HTMLInputElement) => {
    setDraft(input.validity.valid ? null : input.value);
    if (input.validity.valid) {
      const nextParts = { ...parts, [mode]: input.value };
      onChange(toLocalDate(nextParts.date, nextParts.time));
    }
  };

  return (
    <Row
      {...rowProps}
      trailing={
        <input
          required
          type={mode}
          aria-label={rowProps.title}
          value={draft ?? parts[mode]}
          min={
            mode === 'date' && minimumDate
              ? toCalendarDate(minimumDate)
              : undefined
          }
          max={mode === 'date' ? MAX_DATE : undefined}
          onChange={event => handleChange(event.target)}
          onBlur={() => setDraft(null)}
          style={{
            minHeight: sizes.tile,
            padding: `0 ${spacing.sm}px`,
            border: 0,
            borderRadius: radius.tile,
            background: colors.surfaceVariant,
            color: colors.onSurface,
            fontFamily: typography.value.fontFamily,
            fontSize: typography.body.fontSize,
          }}
        />
      }
    />
  );
}
