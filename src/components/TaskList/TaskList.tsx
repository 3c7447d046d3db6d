import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { groupIntoSections } from '../../domain/taskSections';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { selectHasFinishedFirstPull, selectToday } from '../../redux/selectors';
import type { Task } from '../../services/generated';
import { FirstPullState } from '../FirstPullState/FirstPullState';
import { SectionTitle } from '../SectionTitle/SectionTitle';
import { ROW_TRANSITION } from '../TaskCard/rowTransition';
import { useStyles } from './TaskList.styles';
import { TaskListRow } from './TaskListRow';

const SECTION_TITLE_KEYS = {
  inbox: 'common.inbox',
  today: 'common.today',
  upcoming: 'projects.upcoming',
  someday: 'common.someday',
  done: 'projects.done.title',
  dropped: 'projects.dropped.title',
} as const;

/** On a phone. Each search mounts this many rows before its first frame. */
const ROWS_PER_SCREEN = 8;

type Item = Task | { id: string; heading: string };

type Props = {
  tasks: readonly Task[];
  emptyState: ReactElement;
  header?: ReactElement;
  hidesHeadings?: boolean;
  hidesProject?: boolean;
  /** Pass false when most rows change at once, as search results do. */
  animatesRows?: boolean;
  /** The height of a bar that floats over the end of the list. */
  bottomClearance?: number;
};

/** Lists tasks of any status, grouped from Inbox to Dropped. */
export function TaskList({
  tasks,
  emptyState,
  header,
  hidesHeadings = false,
  hidesProject = false,
  animatesRows = true,
  bottomClearance = 0,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useScreenInsets();
  const keyboardHeight = useKeyboardState(state => state.height);
  const today = useAppSelector(selectToday);
  const hasFinishedFirstPull = useAppSelector(selectHasFinishedFirstPull);

  const items = useMemo(
    () =>
      groupIntoSections(tasks, today).flatMap((section): Item[] => {
        const heading = t('projects.sectionTitle', {
          title: t(SECTION_TITLE_KEYS[section.name]),
          total: section.tasks.length,
        });
        return hidesHeadings
          ? section.tasks
          : [{ id: section.name, heading }, ...section.tasks];
      }),
    [tasks, today, hidesHeadings, t],
  );

  const renderItem = useCallback(
    ({ item }: { item: Item }) =>
      'heading' in item ? (
        <SectionTitle title={item.heading} style={styles.heading} />
      ) : (
        <TaskListRow task={item} hidesProject={hidesProject} />
      ),
    [hidesProject, styles],
  );

  return (
    <Animated.FlatList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={
        hasFinishedFirstPull ? emptyState : <FirstPullState />
      }
      itemLayoutAnimation={animatesRows ? ROW_TRANSITION : undefined}
      initialNumToRender={ROWS_PER_SCREEN}
      windowSize={5}
      // A browser would also dismiss the keyboard on the scroll that follows a save.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        {
          paddingBottom:
            Math.max(insets.bottom, keyboardHeight) + bottomClearance,
        },
      ]}
    />
  );
}
