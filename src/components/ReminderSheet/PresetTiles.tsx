import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { toCalendarDate } from '../../domain/calendarDate';
import type { ReminderPreset } from '../../domain/reminderTimes';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useServices } from '../../hooks/useServices';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './ReminderSheet.styles';

/** Above this text size, three columns would break words. */
const MAX_COLUMN_FONT_SCALE = 1.2;

type Props = {
  presets: ReminderPreset[];
  selectedDate: Date;
  onSelect: (date: Date) => void;
};

export function PresetTiles({
  presets,
  selectedDate,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { playHaptic } = useServices();
  const { formatDay, formatTime } = useDateFormat();
  const hasColumns = useWindowDimensions().fontScale <= MAX_COLUMN_FONT_SCALE;

  return (
    <View
      role="radiogroup"
      style={[styles.presets, hasColumns && styles.presetColumns]}
    >
      {presets.map(({ id, date }) => {
        const isSelected = date.getTime() === selectedDate.getTime();
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              onSelect(date);
            }}
            style={[
              styles.preset,
              hasColumns && styles.presetColumn,
              isSelected && styles.selectedPreset,
            ]}
          >
            <Text
              variant="label"
              align="center"
              color={isSelected ? 'onPrimaryContainer' : 'onSurface'}
              style={styles.presetName}
            >
              {id === 'onTheDay'
                ? formatDay(toCalendarDate(date))
                : t(`reminders.sheet.${id}`)}
            </Text>
            <Text
              variant="caption"
              align="center"
              color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
            >
              {formatTime(date)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
