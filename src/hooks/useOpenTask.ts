import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';

/** Opens a task in the pane beside the list. Null on a screen that has no pane. */
export const OpenInPaneContext = createContext<
  ((taskId: string) => void) | null
>(null);

export const SelectedTaskIdContext = createContext<string | null>(null);

/** Returns a stable function that shows Task detail. */
export function useOpenTask(): (taskId: string) => void {
  const navigation = useNavigation();
  const openInPane = useContext(OpenInPaneContext);
  const openScreen = useCallback(
    (taskId: string) => navigation.navigate('TaskDetail', { taskId }),
    [navigation],
  );

  return openInPane ?? openScreen;
}
