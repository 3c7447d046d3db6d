import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { useKeyboardShortcuts } from '../../hooks/useKeyboardShortcuts';
import {
  OpenInPaneContext,
  SelectedTaskIdContext,
} from '../../hooks/useOpenTask';
import { TaskDetail } from '../../screens/TaskDetail/TaskDetail';
import type { ListParams } from '../routes';
import { useStyles } from './ListLayout.styles';
import { NavigationShortcuts } from './NavigationShortcuts';

type ListParamList = Record<string, ListParams | undefined>;
type Props = { children: ReactNode };

/** Gives a task list the keyboard shortcuts and, on a wide screen, the task detail pane. */
function ListLayout({ children }: Props): ReactNode {
  const navigation = useNavigation<NavigationProp<ListParamList>>();
  const { params } = useRoute<RouteProp<ListParamList>>();
  const styles = useStyles();
  const isWide = useIsWide();
  const selectedTaskId = (isWide && params?.taskId) || null;
  const openInPane = useCallback(
    (taskId: string) => navigation.setParams({ taskId }),
    [navigation],
  );
  const closePane = () => navigation.setParams({ taskId: undefined });

  useKeyboardShortcuts({ Escape: selectedTaskId ? closePane : undefined });

  return (
    <View style={styles.row}>
      <View style={styles.list}>
        <OpenInPaneContext value={isWide ? openInPane : null}>
          <SelectedTaskIdContext value={selectedTaskId}>
            {children}
          </SelectedTaskIdContext>
        </OpenInPaneContext>
      </View>
      {selectedTaskId && (
        <View style={styles.pane}>
          <TaskDetail
            key={selectedTaskId}
            taskId={selectedTaskId}
            isPane
            onClose={closePane}
          />
        </View>
      )}
      <NavigationShortcuts />
    </View>
  );
}

export function renderListLayout({ children }: Props): ReactElement {
  return <ListLayout>{children}</ListLayout>;
}
