import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckableTaskCard } from '../../components/TaskCard/CheckableTaskCard';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useStartFocus } from '../../hooks/useStartFocus';
import { selectTaskById } from '../../redux/selectors';
import { HoverActions } from './HoverActions';
import { SwipeableRow } from './SwipeableRow';
import type { RowAction, SwipeAction } from './SwipeActionButton';
import { useMoveTask } from './useMoveTask';

type Props = {
  taskId: string;
  isFirst: boolean;
  isLast: boolean;
  /** Whether this is the row that was swiped last; any other row closes. */
  isSwiped: boolean;
  hasHoverActions: boolean;
  /** Whether the keyboard reached this row last. Its buttons stay mounted, so that a closing sheet can return focus to them. */
  isActive: boolean;
  onSwipeStart: (taskId: string) => void;
  onKeyboardFocus: (taskId: string) => void;
  onReschedule: (taskIds: readonly string[]) => void;
  onRemind: (taskId: string) => void;
};

export const TodayRow = memo(function TodayRow({
  taskId,
  isFirst,
  isLast,
  isSwiped,
  hasHoverActions,
  isActive,
  onSwipeStart,
  onKeyboardFocus,
  onReschedule,
  onRemind,
}: Props): ReactNode {
  const { t } = useTranslation();
  const moveTask = useMoveTask();
  const startFocus = useStartFocus();
  const task = useAppSelector(state => selectTaskById(state, taskId));

  if (!task) {
    return null;
  }

  const swipeActions: SwipeAction[] = [
    {
      name: 'reschedule',
      icon: Calendar,
      tone: 'info',
      onPress: () => onReschedule([taskId]),
    },
    {
      name: 'remind',
      icon: Bell,
      tone: 'warning',
      onPress: () => onRemind(taskId),
    },
    {
      name: 'focus',
      icon: Timer,
      tone: 'primary',
      onPress: () => startFocus(taskId),
    },
  ];
  const actions: RowAction[] = [...swipeActions];
  if (!isFirst) {
    actions.push({
      name: 'moveUp',
      onPress: () => moveTask(taskId, index => index - 1),
    });
  }
  if (!isLast) {
    actions.push({
      name: 'moveDown',
      onPress: () => moveTask(taskId, index => index + 1),
    });
  }

  return (
    <SwipeableRow
      actions={swipeActions}
      canStayOpen={isSwiped}
      onSwipeStart={() => onSwipeStart(taskId)}
    >
      {isRevealed => (
        <CheckableTaskCard
          task={task}
          collapsesWhenChecked
          isActive={isActive}
          hoverActions={
            hasHoverActions &&
            !isRevealed && <HoverActions actions={swipeActions} />
          }
          // Unlike a focus event, the release of Tab does not also follow a tap.
          onKeyUp={() => onKeyboardFocus(taskId)}
          accessibilityActions={actions.map(({ name }) => ({
            name,
            label: t(`review.today.${name}`),
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions
              .find(({ name }) => name === nativeEvent.actionName)
              ?.onPress()
          }
        />
      )}
    </SwipeableRow>
  );
});
