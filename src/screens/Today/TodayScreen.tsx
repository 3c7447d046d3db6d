import { useScrollToTop } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type FlatList } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import {
  CAPTURE_BAR_CLEARANCE,
  CaptureBar,
} from '../../components/CaptureBar/CaptureBar';
import { ReminderSheet } from '../../components/ReminderSheet/ReminderSheet';
import { useHeaderScroll } from '../../components/TabHeader/useHeaderScroll';
import { WhenSheet } from '../../components/WhenSheet/WhenSheet';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRuntime } from '../../hooks/useRuntime';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { useTaskActions } from '../../hooks/useTaskActions';
import {
  selectTaskById,
  selectToday,
  selectTodayTaskIds,
} from '../../redux/selectors';
import { durationsMs } from '../../theme';
import { TodayHeader } from './TodayHeader';
import { TodayList } from './TodayList';
import { useStyles } from './TodayScreen.styles';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { store } = useRuntime();
  const { aboveTabBar } = useScreenInsets();
  const { isCollapsed, onScroll } = useHeaderScroll();
  const { scheduleTasks } = useTaskActions();
  const today = useAppSelector(selectToday);
  const keyboardHeight = useKeyboardState(state => state.height);
  const bottomInset =
    Math.max(aboveTabBar, keyboardHeight) + CAPTURE_BAR_CLEARANCE;
  const listRef = useAnimatedRef<FlatList<string>>();
  useScrollToTop(listRef);

  const [reminderTaskId, setReminderTaskId] = useState<string | null>(null);
  const [rescheduledIds, setRescheduledIds] = useState<readonly string[]>([]);
  const rescheduledTask = useAppSelector(state =>
    rescheduledIds.length === 1
      ? selectTaskById(state, rescheduledIds[0] ?? null)
      : undefined,
  );

  const scrollToLastOpenTask = () =>
    listRef.current?.scrollToItem({
      item: selectTodayTaskIds(store.getState()).at(-1) ?? '',
      viewPosition: 1,
      viewOffset: -bottomInset,
    });

  return (
    <View style={styles.screen}>
      <TodayHeader isCollapsed={isCollapsed} />
      <TodayList
        listRef={listRef}
        bottomInset={bottomInset}
        onScroll={onScroll}
        onReschedule={setRescheduledIds}
        onRemind={setReminderTaskId}
      />
      <CaptureBar
        draftKey="today"
        placeholder={t('review.today.capturePlaceholder')}
        bottomInset={aboveTabBar}
        scheduledDate={today}
        // The list can scroll to the new row only after measuring it.
        onSaved={() => setTimeout(scrollToLastOpenTask, durationsMs.short)}
      />
      <WhenSheet
        isVisible={rescheduledIds.length > 0}
        task={rescheduledTask}
        onSelect={date => scheduleTasks(rescheduledIds, date)}
        onClose={() => setRescheduledIds([])}
      />
      <ReminderSheet
        taskId={reminderTaskId}
        onClose={() => setReminderTaskId(null)}
      />
    </View>
  );
}
