import { useTranslation } from 'react-i18next';
import { hideToast, showToast } from '../../components/Toast/showToast';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useNotificationPrompt } from '../../hooks/useNotificationPrompt';
import { useServices } from '../../hooks/useServices';
import { applyUndo } from '../../redux/thunks';
import * as thunks from '../../redux/thunks/focusThunks';

type TimerActions = Record<
  'startTimer' | 'pauseTimer' | 'skipPhase' | 'stopTimer',
  () => void
>;

export function useTimerActions(): TimerActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const promptForPermission = useNotificationPrompt();
  const { playHaptic } = useServices();

  return {
    startTimer() {
      dispatch(thunks.startTimer());
      playHaptic('impact');
      // Stop cannot be undone once a later session exists.
      hideToast();
      promptForPermission('focus');
    },
    pauseTimer() {
      dispatch(thunks.pauseTimer());
      playHaptic('impact');
    },
    skipPhase() {
      dispatch(thunks.skipPhase());
      playHaptic('impact');
    },
    stopTimer() {
      const undo = dispatch(thunks.stopTimer());
      playHaptic('impact');
      showToast({
        message: t('focus.stopped'),
        action: {
          label: t('common.undo'),
          onPress: () => dispatch(applyUndo(undo)),
        },
      });
    },
  };
}
