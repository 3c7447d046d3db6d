import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Text } from '../../components/Text/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCarriedOverTaskIds } from '../../redux/selectors';
import { useStyles } from './TodayScreen.styles';

type Props = { onReschedule: (taskIds: readonly string[]) => void };

/** Offers to reschedule the carried-over tasks together, when there are several. */
export function CarriedOverBar({ onReschedule }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const taskIds = useAppSelector(selectCarriedOverTaskIds);

  if (taskIds.length < 2) {
    return null;
  }
  return (
    <View style={styles.carriedOverBar}>
      <Text variant="eyebrow" color="onSurfaceVariant">
        {t('review.today.carriedOver', { count: taskIds.length })}
      </Text>
      <Button
        variant="text"
        size="inline"
        label={t('review.today.rescheduleAll')}
        onPress={() => onReschedule(taskIds)}
      />
    </View>
  );
}
