import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../src/components/Text/Text';
import { Touchable } from '../../src/components/Touchable/Touchable';
import { toLocalDate, type CalendarDate } from '../../src/domain/calendarDate';
import { useDateFormat } from '../../src/hooks/useDateFormat';
import { useStyles } from './MonthCalendar.styles';

type Props = {
  date: CalendarDate;
  isSelected: boolean;
  isDisabled: boolean;
  isInMonth: boolean;
  onSelect: (date: CalendarDate) => void;
};

export function CalendarDay({
  date,
  isSelected,
  isDisabled,
  isInMonth,
  onSelect,
}: Props): ReactNode {
  const styles = useStyles();
  const { today, formatLongDate } = useDateFormat();
  const unselectedColor = isInMonth ? 'onSurface' : 'onSurfaceVariant';

  return (
    <Touchable
      aria-label={formatLongDate(date)}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={[styles.cell, styles.day]}
    >
      <View
        style={[
          styles.disc,
          date === today && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <Text variant="item" color={isSelected ? 'onPrimary' : unselectedColor}>
          {toLocalDate(date).getDate()}
        </Text>
      </View>
    </Touchable>
  );
}
