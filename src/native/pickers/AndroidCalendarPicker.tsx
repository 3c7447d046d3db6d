import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group/Group';
import { Row } from '../../components/Row/Row';
import { toCalendarDate, toLocalDate } from '../../domain/calendarDate';
import type { CalendarPickerProps } from '../../services/UiServices';

export function AndroidCalendarPicker({
  value,
  minimumDate,
  onSelect,
}: CalendarPickerProps): ReactNode {
  const { t } = useTranslation();

  const openDialog = () =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(value && value > minimumDate ? value : minimumDate),
      minimumDate: toLocalDate(minimumDate),
      onValueChange: (_event, date) => onSelect(toCalendarDate(date)),
    });

  return (
    <Group>
      <Row
        icon={Calendar}
        tone="primary"
        title={t('common.pickDate')}
        onPress={openDialog}
      />
    </Group>
  );
}
