import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { uses24HourClock } from 'react-native-localize';
import { Row } from '../../components/Row/Row';
import { toCalendarDate } from '../../domain/calendarDate';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { DateTimeRowProps } from '../../services/UiServices';

export function AndroidDateTimeRow({
  mode,
  value,
  minimumDate,
  onChange,
  ...rowProps
}: DateTimeRowProps): ReactNode {
  const { formatDay, formatTime } = useDateFormat();

  const openDialog = () =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      is24Hour: uses24HourClock(),
      onValueChange: (_event, date) => onChange(date),
    });

  return (
    <Row
      {...rowProps}
      value={
        mode === 'date' ? formatDay(toCalendarDate(value)) : formatTime(value)
      }
      onPress={openDialog}
    />
  );
}
