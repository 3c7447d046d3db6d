import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '../../components/Button/Button';
import { useStartFocus } from '../../hooks/useStartFocus';
import { useTaskActions } from '../../hooks/useTaskActions';
import type { Task } from '../../services/generated';

export function MainAction({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { reopenTask, restoreTask } = useTaskActions();
  const startFocus = useStartFocus();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);

  // Return adds a line to the notes, so the iOS keyboard has no key that ends editing.
  if (isKeyboardVisible) {
    return (
      <Button
        variant="secondary"
        label={t('review.detail.finishEditing')}
        onPress={() => Keyboard.dismiss()}
      />
    );
  }
  switch (task.status) {
    case 'done':
      return (
        <Button
          variant="tonal"
          icon={RotateCcw}
          label={t('review.detail.reopen')}
          onPress={() => reopenTask(task.id)}
        />
      );
    case 'dropped':
      return (
        <Button
          icon={RotateCcw}
          label={t('projects.dropped.restore')}
          onPress={() => restoreTask(task.id)}
        />
      );
    default:
      return (
        <Button
          variant="tonal"
          icon={Timer}
          label={t('review.detail.focus')}
          onPress={() => startFocus(task.id)}
        />
      );
  }
}
