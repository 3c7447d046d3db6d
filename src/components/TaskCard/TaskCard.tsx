import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useHover } from '../../hooks/useHover';
import { SelectedTaskIdContext, useOpenTask } from '../../hooks/useOpenTask';
import type { Task } from '../../services/generated';
import { Text } from '../Text/Text';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { useStyles } from './TaskCard.styles';
import { TaskMeta, type TaskMetaOptions } from './TaskMeta';

export type TaskCardProps = Omit<TouchableProps, 'children'> & {
  task: Task;
  /** A checkbox or an icon tile. */
  leading?: ReactNode;
  trailing?: ReactNode;
  meta?: TaskMetaOptions;
  /** Strikes the title through. Defaults to whether the task is done. */
  isDone?: boolean;
  /** Shows the title alone, without the card's surface. */
  isCompact?: boolean;
  /** Buttons that cover the end of the card while it is hovered or `isActive`. */
  hoverActions?: ReactNode;
  isActive?: boolean;
};

/** Pressing the text opens Task detail. Other touchable props, such as accessibility actions, go there too. */
export function TaskCard({
  task,
  leading,
  trailing,
  meta,
  isDone = task.status === 'done',
  isCompact = false,
  hoverActions,
  isActive = false,
  style,
  ...touchableProps
}: TaskCardProps): ReactNode {
  const styles = useStyles();
  const openTask = useOpenTask();
  const isSelected = useContext(SelectedTaskIdContext) === task.id;
  const { isHovered, hoverProps } = useHover();

  return (
    <View
      {...hoverProps}
      style={[
        styles.card,
        !isCompact && styles.surface,
        isHovered && styles.hovered,
        isSelected && styles.selected,
        style,
      ]}
    >
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <Touchable
        hoverEffect="none"
        onPress={() => openTask(task.id)}
        style={[
          styles.body,
          Boolean(leading) && styles.bodyAfterLeading,
          isCompact && styles.compactBody,
        ]}
        {...touchableProps}
      >
        <Text
          variant="item"
          color={isDone ? 'onSurfaceVariant' : 'onSurface'}
          numberOfLines={3}
          style={isDone && styles.doneTitle}
        >
          {task.title}
        </Text>
        {!isCompact && <TaskMeta task={task} {...meta} />}
      </Touchable>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hoverActions && (isHovered || isActive) ? (
        <View style={styles.hoverActions}>{hoverActions}</View>
      ) : null}
    </View>
  );
}
