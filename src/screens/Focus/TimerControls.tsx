import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FocusTimer } from '../../domain/focusTimer';
import { TimerButton } from './TimerButton';
import { useStyles } from './TimerControls.styles';
import { useTimerActions } from './useTimerActions';

const MAIN_LABEL_KEYS = {
  idle: 'focus.start',
  waiting: 'focus.start',
  running: 'focus.pause',
  paused: 'focus.resume',
} as const;

export function TimerControls({
  status,
}: Pick<FocusTimer, 'status'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { startTimer, pauseTimer, skipPhase, stopTimer } = useTimerActions();
  const isRunning = status === 'running';

  return (
    <View style={styles.controls}>
      <TimerButton
        icon={Square}
        label={t('focus.stop')}
        isDisabled={status === 'idle'}
        onPress={stopTimer}
      />
      <TimerButton
        isPrimary
        icon={isRunning ? Pause : Play}
        label={t(MAIN_LABEL_KEYS[status])}
        onPress={isRunning ? pauseTimer : startTimer}
      />
      <TimerButton
        icon={SkipForward}
        label={t('focus.skip')}
        isDisabled={status === 'idle'}
        onPress={skipPhase}
      />
    </View>
  );
}
