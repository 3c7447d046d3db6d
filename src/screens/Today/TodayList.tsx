import {
  memo,
  useCallback,
  useContext,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type FlatList, type ListRenderItem } from 'react-native';
import type {
  AnimatedRef,
  ScrollHandlerProcessed,
} from 'react-native-reanimated';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ReorderableList } from '../../components/ReorderableList/ReorderableList';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsWide } from '../../hooks/useIsWide';
import { SelectedTaskIdContext } from '../../hooks/useOpenTask';
import {
  selectDoneTodayTaskIds,
  selectTodayTaskIds,
} from '../../redux/selectors';
import { CarriedOverBar } from './CarriedOverBar';
import { DoneRow } from './DoneRow';
import { EmptyToday } from './EmptyToday';
import { TodayRow } from './TodayRow';
import { useStyles } from './TodayScreen.styles';
import { useMoveTask } from './useMoveTask';

const DONE_TITLE_KEY = 'doneTitle';
/** A completed task gets a new row, so that its old one collapses instead of sliding across the list. */
const DONE_KEY_PREFIX = 'done:';

type Props = {
  listRef: AnimatedRef<FlatList<string>>;
  bottomInset: number;
  onScroll: ScrollHandlerProcessed;
  onReschedule: (taskIds: readonly string[]) => void;
  onRemind: (taskId: string) => void;
};

export const TodayList = memo(function TodayList({
  onReschedule,
  onRemind,
  ...listProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const moveTask = useMoveTask();
  const openIds = useAppSelector(selectTodayTaskIds);
  const doneIds = useAppSelector(selectDoneTodayTaskIds);
  const [swipedTaskId, setSwipedTaskId] = useState<string | null>(null);
  const [activeTaskId, setActiveTaskId] = useState<string | null>(null);
  const isWide = useIsWide();
  const isPaneOpen = useContext(SelectedTaskIdContext) !== null;
  const isAllDone = openIds.length === 0 && doneIds.length > 0;

  const rowKeys = useMemo(
    () =>
      doneIds.length > 0
        ? [
            ...openIds,
            DONE_TITLE_KEY,
            ...doneIds.map(taskId => DONE_KEY_PREFIX + taskId),
          ]
        : openIds,
    [openIds, doneIds],
  );
  const handleMove = useCallback(
    (taskId: string, toIndex: number) => moveTask(taskId, () => toIndex),
    [moveTask],
  );

  const renderRow: ListRenderItem<string> = ({ item: rowKey, index }) => {
    if (rowKey === DONE_TITLE_KEY) {
      const title = t('review.today.doneSection', { total: doneIds.length });
      return <SectionTitle title={title} style={styles.doneTitle} />;
    }
    if (rowKey.startsWith(DONE_KEY_PREFIX)) {
      return <DoneRow taskId={rowKey.slice(DONE_KEY_PREFIX.length)} />;
    }
    return (
      <TodayRow
        taskId={rowKey}
        isFirst={index === 0}
        isLast={index === openIds.length - 1}
        isSwiped={rowKey === swipedTaskId}
        // They would cover the title of a narrow row, and Task detail has the same actions.
        hasHoverActions={isWide && !isPaneOpen}
        isActive={rowKey === activeTaskId}
        onSwipeStart={setSwipedTaskId}
        onKeyboardFocus={setActiveTaskId}
        onReschedule={onReschedule}
        onRemind={onRemind}
      />
    );
  };

  return (
    <ReorderableList
      {...listProps}
      rowKeys={rowKeys}
      reorderableCount={openIds.length}
      renderItem={renderRow}
      ListHeaderComponent={
        isAllDone ? (
          <EmptyState
            title={t('review.today.allDoneTitle')}
            message={t('review.today.allDoneMessage')}
          />
        ) : (
          <CarriedOverBar onReschedule={onReschedule} />
        )
      }
      ListEmptyComponent={EmptyToday}
      // A browser would also dismiss the keyboard on the scroll that follows a save.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      keyboardShouldPersistTaps="handled"
      onMove={handleMove}
      onScrollBeginDrag={() => setSwipedTaskId(null)}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listProps.listRef.current?.scrollToOffset({
          offset: index * averageItemLength,
        })
      }
      contentContainerStyle={styles.list}
    />
  );
});
