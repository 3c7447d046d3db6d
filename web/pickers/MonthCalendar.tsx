import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../src/components/IconButton/IconButton';
import { Text } from '../../src/components/Text/Text';
import { toCalendarDate } from '../../src/domain/calendarDate';
import { useDateFormat } from '../../src/hooks/useDateFormat';
import type { CalendarPickerProps } from '../../src/services/UiServices';
import { CalendarDay } from './CalendarDay';
import { listCalendarWeeks } from './listCalendarWeeks';
import { useStyles } from './MonthCalendar.styles';

/** Browsers have no inline date picker, so the web version draws its own. */
export function MonthCalendar({
  value,
  minimumDate,
  onSelect,
}: CalendarPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useDateFormat();
  const [month, setMonth] = useState(() =>
    dayjs(value && value > minimumDate ? value : minimumDate).startOf('month'),
  );
  const monthStart = toCalendarDate(month.toDate());
  const isFirstMonth = monthStart <= minimumDate;
  const weeks = listCalendarWeeks(isFirstMonth ? minimumDate : monthStart);

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Text role="status" variant="button" style={styles.month}>
          {formatDate(monthStart, { month: 'long', year: 'numeric' })}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('common.previousMonth')}
          variant="plain"
          disabled={isFirstMonth}
          onPress={() => setMonth(month.subtract(1, 'month'))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('common.nextMonth')}
          variant="plain"
          onPress={() => setMonth(month.add(1, 'month'))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0]?.map(date => (
          <Text
            key={date}
            variant="captionBold"
            color="onSurfaceVariant"
            align="center"
            style={styles.cell}
          >
            {formatDate(date, { weekday: 'narrow' })}
          </Text>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.row}>
          {week.map(date => (
            <CalendarDay
              key={date}
              date={date}
              isSelected={date === value}
              isDisabled={date < minimumDate}
              isInMonth={month.isSame(date, 'month')}
              onSelect={onSelect}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
