import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { SkeletonList } from '../../components/SkeletonList/SkeletonList';
import { Text } from '../../components/Text/Text';
import { SCHEDULE_APPEARANCES } from '../../components/WhenSheet/scheduleAppearances';
import type { ColumnId } from '../../domain/boardColumns';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectHasFinishedFirstPull } from '../../redux/selectors';
import { sizes, TONES } from '../../theme';
import { useStyles } from './Column.styles';

export function EmptyColumn({ columnId }: { columnId: ColumnId }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, tone } = SCHEDULE_APPEARANCES[columnId];
  const hasFinishedFirstPull = useAppSelector(selectHasFinishedFirstPull);

  if (!hasFinishedFirstPull) {
    return <SkeletonList />;
  }
  return (
    <View style={styles.empty}>
      <View style={styles.emptyIcon}>
        <Icon icon={icon} color={TONES[tone].content} size={sizes.iconLarge} />
      </View>
      <Text variant="item" align="center">
        {t(`board.emptyColumn.${columnId}`)}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t('board.dragHint')}
      </Text>
    </View>
  );
}
