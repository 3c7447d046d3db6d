import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { MemberSheet } from '../../components/MemberSheet/MemberSheet';
import { ProjectSheet } from '../../components/ProjectSheet/ProjectSheet';
import { ReminderSheet } from '../../components/ReminderSheet/ReminderSheet';
import { WhenSheet } from '../../components/WhenSheet/WhenSheet';
import type { CalendarDate } from '../../domain/calendarDate';
import { isSharedProject } from '../../domain/taskRules';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsWide } from '../../hooks/useIsWide';
import { useKeyboardShortcuts } from '../../hooks/useKeyboardShortcuts';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { selectProjectById, selectToday } from '../../redux/selectors';
import {
  completeTask,
  dropTask,
  handOffTask,
  scheduleTask,
} from '../../redux/thunks';
import type { Task } from '../../services/generated';
import { CardStack } from './CardStack';
import { ReviewCard } from './ReviewCard';
import { ReviewChoices } from './ReviewChoices';
import { useStyles } from './ReviewScreen.styles';
import type { ReviewSession } from './useReviewSession';

type SheetName = 'when' | 'member' | 'project' | 'reminder';
type Props = { task: Task; session: ReviewSession };

/** The current card, the four choices and their sheets. */
export function ReviewStep({ task, session }: Props): ReactNode {
  const styles = useStyles();
  const insets = useScreenInsets();
  const isWide = useIsWide();
  const today = useAppSelector(selectToday);
  const canHandOff = useAppSelector(state =>
    isSharedProject(selectProjectById(state, task.projectId)),
  );

  // A sheet belongs to one card: it closes if another device resolves that card.
  const [sheet, setSheet] = useState<{ name: SheetName; taskId: string }>();
  const sheetName = sheet?.taskId === task.id ? sheet.name : null;
  const openSheet = (name: SheetName) => setSheet({ name, taskId: task.id });
  const closeSheet = () => setSheet(undefined);

  const { applyChoice } = session;
  const chooseDate = (date: CalendarDate | null) =>
    applyChoice(
      date === today ? 'today' : 'later',
      scheduleTask(task.id, date),
    );
  const chooseToday = () => chooseDate(today);
  const chooseLater = () => openSheet('when');
  const chooseHandOff = canHandOff ? () => openSheet('member') : undefined;
  const chooseDrop = () => applyChoice('dropped', dropTask(task.id));

  useKeyboardShortcuts({
    t: chooseToday,
    l: chooseLater,
    h: chooseHandOff,
    d: chooseDrop,
  });

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.scrollContent}
      >
        <View
          style={[
            styles.step,
            isWide && styles.wideStep,
            { paddingBottom: insets.bottom },
          ]}
        >
          <CardStack
            session={session}
            onSwipeRight={chooseToday}
            onSwipeLeft={chooseLater}
            renderCard={cardTask => (
              <ReviewCard
                task={cardTask}
                onEditProject={() => openSheet('project')}
                onEditReminder={() => openSheet('reminder')}
                onComplete={() => applyChoice('done', completeTask(task.id))}
              />
            )}
          />
          <ReviewChoices
            onToday={chooseToday}
            onLater={chooseLater}
            onHandOff={chooseHandOff}
            onDrop={chooseDrop}
          />
        </View>
      </ScrollView>
      <WhenSheet
        isVisible={sheetName === 'when'}
        task={task}
        hasTodayOption={false}
        onSelect={chooseDate}
        onClose={closeSheet}
      />
      <MemberSheet
        isVisible={sheetName === 'member'}
        task={task}
        onSelect={member =>
          applyChoice('handedOff', handOffTask(task.id, member.userId))
        }
        onClose={closeSheet}
      />
      <ProjectSheet
        taskId={sheetName === 'project' ? task.id : null}
        onClose={closeSheet}
      />
      <ReminderSheet
        taskId={sheetName === 'reminder' ? task.id : null}
        onClose={closeSheet}
      />
    </>
  );
}
