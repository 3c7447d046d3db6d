import { useRef, useState, type ReactNode } from 'react';
import { Row } from '../../src/components/Row/Row';
import { Touchable } from '../../src/components/Touchable/Touchable';
import { toCalendarDate, toLocalDate } from '../../src/domain/calendarDate';
import { toClockTime } from '../../src/domain/reminderTimes';
import { useDateFormat } from '../../src/hooks/useDateFormat';
import type { DateTimeRowProps } from '../../src/services/UiServices';
import { useTheme } from '../../src/theme';
import { getInputStyle, useStyles } from './InputDateTimeRow.styles';

/** Without a maximum, browsers accept six-digit years. */
const MAX_DATE = '2999-12-31';

/** Shows the formatted value. The browser's input anchors its picker, and is visible only for typing. */
export function InputDateTimeRow({
  mode,
  value,
  minimumDate,
  onChange,
  ...rowProps
}: DateTimeRowProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { formatDay, formatTime } = useDateFormat();
  const inputRef = useRef<HTMLInputElement>(null);
  const [isTyping, setIsTyping] = useState(false);
  // Holds the input's text while a partly typed value is not yet valid.
  const [draft, setDraft] = useState<string | null>(null);
  const parts = { date: toCalendarDate(value), time: toClockTime(value) };
  const formattedValue =
    mode === 'date' ? formatDay(parts.date) : formatTime(value);
  const dateLimits = {
    min: minimumDate && toCalendarDate(minimumDate),
    max: MAX_DATE,
  };

  const openPicker = () => {
    // Some desktop browsers have no time picker, so a time can always be typed.
    setIsTyping(mode === 'time');
    inputRef.current?.focus();
    inputRef.current?.showPicker();
  };

  const handleChange = (input: HTMLInputElement) => {
    setDraft(input.validity.valid ? null : input.value);
    if (input.validity.valid) {
      const nextParts = { ...parts, [mode]: input.value };
      onChange(toLocalDate(nextParts.date, nextParts.time));
    }
  };

  const stopTyping = () => {
    setIsTyping(false);
    setDraft(null);
  };

  return (
    <Touchable
      role="group"
      tabIndex={-1}
      onPress={isTyping ? undefined : openPicker}
      style={styles.row}
    >
      <Row
        {...rowProps}
        value={isTyping ? undefined : formattedValue}
        hasChevron={!isTyping}
      />
      <input
        ref={inputRef}
        required
        type={mode}
        aria-label={rowProps.title}
        value={draft ?? parts[mode]}
        {...(mode === 'date' && dateLimits)}
        onChange={event => handleChange(event.target)}
        // The Tab key that moves the focus here is released here too.
        onKeyUp={() => setIsTyping(true)}
        onBlur={stopTyping}
        style={getInputStyle(colors, isTyping)}
      />
    </Touchable>
  );
}
