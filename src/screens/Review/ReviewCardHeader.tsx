import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton/IconButton';
import { IconTile } from '../../components/IconTile/IconTile';
import { SOURCE_ICONS } from '../../components/TaskCard/sourceIcons';
import { Text } from '../../components/Text/Text';
import { findHandOffSender } from '../../domain/taskMembers';
import { useOpenTask } from '../../hooks/useOpenTask';
import { usePastTimeFormat } from '../../hooks/usePastTimeFormat';
import type { Project, Task } from '../../services/generated';
import { useStyles } from './ReviewCard.styles';

type Props = { task: Task; project: Project | undefined };

export function ReviewCardHeader({ task, project }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openTask = useOpenTask();
  const formatPastTime = usePastTimeFormat();
  const sender = findHandOffSender(task, project);

  return (
    <View style={styles.header}>
      <IconTile
        icon={SOURCE_ICONS[task.source]}
        tone={task.source === 'email' ? 'info' : 'neutral'}
      />
      <View accessible style={styles.origin}>
        {sender && (
          <Text variant="label" numberOfLines={1}>
            {t('review.card.sender', { name: sender.displayName })}
          </Text>
        )}
        <Text variant="eyebrow" color="onSurfaceVariant" numberOfLines={2}>
          {t(`review.card.source.${task.source}`, {
            time: formatPastTime(task.createdAt),
          })}
        </Text>
      </View>
      <IconButton
        icon={Pencil}
        variant="plain"
        label={t('review.card.edit')}
        onPress={() => openTask(task.id)}
        style={styles.editButton}
      />
    </View>
  );
}
