import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { SCHEDULE_APPEARANCES } from '../../components/WhenSheet/scheduleAppearances';
import { getColumnDate, type ColumnId } from '../../domain/boardColumns';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDateFormat } from '../../hooks/useDateFormat';
import { selectColumnTaskCount } from '../../redux/selectors/boardSelectors';
import { TONES } from '../../theme';
import { useStyles } from './Column.styles';

const DATE_FORMAT = { weekday: 'short', day: 'numeric' } as const;

export function ColumnHeader({ columnId }: { columnId: ColumnId }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { today, formatDate } = useDateFormat();
  const count = useAppSelector(state => selectColumnTaskCount(state, columnId));
  const { icon, tone, titleKey } = SCHEDULE_APPEARANCES[columnId];
  const date = columnId === 'nextWeek' ? null : getColumnDate(columnId, today);

  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      aria-label={t('board.columnLabel', { title: t(titleKey), count })}
      style={styles.header}
    >
      <Icon icon={icon} color={TONES[tone].content} />
      <View style={styles.titles}>
        <Text variant="button">{t(titleKey)}</Text>
        {date && (
          <Text variant="caption" color="onSurfaceVariant">
            {formatDate(date, DATE_FORMAT)}
          </Text>
        )}
      </View>
      {count > 0 && (
        <Text variant="eyebrow" color="onSurfaceVariant">
          {t('board.columnCount', { taskCount: count })}
        </Text>
      )}
    </View>
  );
}
