import { useCallback } from 'react';
import { focusOnTask } from '../redux/thunks/focusThunks';
import { useAppDispatch } from './useAppDispatch';
import { useNotificationPrompt } from './useNotificationPrompt';
import { useOpenTab } from './useOpenTab';
import { useServices } from './useServices';

/** Returns a stable function that links a task, starts a block unless one is running, and opens Focus. */
export function useStartFocus(): (taskId: string) => void {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const promptForPermission = useNotificationPrompt();
  const { playHaptic } = useServices();

  return useCallback(
    taskId => {
      dispatch(focusOnTask(taskId));
      playHaptic('impact');
      openTab('Focus');
      promptForPermission('focus');
    },
    [dispatch, openTab, playHaptic, promptForPermission],
  );
}
