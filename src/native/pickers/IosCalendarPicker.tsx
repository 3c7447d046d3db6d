import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { toCalendarDate, toLocalDate } from '../../domain/calendarDate';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { CalendarPickerProps } from '../../services/UiServices';
import { useTheme } from '../../theme';
import { useStyles } from './IosCalendarPicker.styles';

/** UIDatePicker also reports a change when its month wheel turns, so a button confirms the day. */
export function IosCalendarPicker({
  value,
  minimumDate,
  onSelect,
}: CalendarPickerProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { formatLongDate } = useDateFormat();
  const [selectedDate, setSelectedDate] = useState(
    value && value > minimumDate ? value : minimumDate,
  );

  return (
    <View style={styles.card}>
      {/* Above the calendar, whose end is out of view on a short phone. */}
      <Button
        label={formatLongDate(selectedDate)}
        variant="tonal"
        size="small"
        onPress={() => onSelect(selectedDate)}
        style={styles.button}
      />
      <DateTimePicker
        mode="date"
        display="inline"
        accentColor={colors.primary}
        value={toLocalDate(selectedDate)}
        minimumDate={toLocalDate(minimumDate)}
        onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date))}
        style={styles.picker}
      />
    </View>
  );
}
