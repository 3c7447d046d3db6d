import { useRoute, type RouteProp } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { OpenTabButton } from '../../components/OpenTabButton/OpenTabButton';
import { StackHeader } from '../../components/StackHeader/StackHeader';
import { ListTitle } from '../../components/TaskList/ListTitle';
import { TaskList } from '../../components/TaskList/TaskList';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { SignedInParamList } from '../../navigation/routes';
import {
  selectDoneTasks,
  selectDroppedTasks,
  selectHandedOffTasks,
} from '../../redux/selectors/taskListSelectors';

const LISTS = {
  Done: {
    textKey: 'projects.done',
    icon: CircleCheck,
    selectTasks: selectDoneTasks,
    nextTab: 'Today',
  },
  Dropped: {
    textKey: 'projects.dropped',
    icon: CircleX,
    selectTasks: selectDroppedTasks,
    nextTab: 'Inbox',
  },
  HandedOff: {
    textKey: 'projects.handedOff',
    icon: UserRoundPlus,
    selectTasks: selectHandedOffTasks,
    nextTab: 'Projects',
  },
} as const;

/** The Done, Dropped and Handed off lists; the route name selects one. */
export function StatusListScreen(): ReactNode {
  const { t } = useTranslation();
  const route = useRoute<RouteProp<SignedInParamList, keyof typeof LISTS>>();
  const { textKey, icon, selectTasks, nextTab } = LISTS[route.name];
  const tasks = useAppSelector(selectTasks);

  return (
    <>
      <StackHeader />
      <TaskList
        tasks={tasks}
        hidesHeadings
        header={
          <ListTitle
            title={t(`${textKey}.title`)}
            subtitle={
              tasks.length > 0
                ? t('projects.taskCount', { count: tasks.length })
                : undefined
            }
          />
        }
        emptyState={
          <EmptyState
            icon={icon}
            title={t(`${textKey}.emptyTitle`)}
            message={t(`${textKey}.emptyMessage`)}
          >
            <OpenTabButton tabName={nextTab} />
          </EmptyState>
        }
      />
    </>
  );
}
