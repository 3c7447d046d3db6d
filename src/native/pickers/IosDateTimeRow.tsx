import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Row } from '../../components/Row/Row';
import type { DateTimeRowProps } from '../../services/UiServices';
import { useTheme } from '../../theme';

export function IosDateTimeRow({
  mode,
  value,
  minimumDate,
  onChange,
  ...rowProps
}: DateTimeRowProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Row
      {...rowProps}
      trailing={
        <DateTimePicker
          accessibilityLabel={rowProps.title}
          mode={mode}
          display="compact"
          accentColor={colors.primary}
          value={value}
          minimumDate={minimumDate}
          onValueChange={(_event, date) => onChange(date)}
        />
      }
    />
  );
}
