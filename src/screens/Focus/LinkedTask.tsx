import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { IconButton } from '../../components/IconButton/IconButton';
import { Sheet } from '../../components/Sheet/Sheet';
import { CheckableTaskCard } from '../../components/TaskCard/CheckableTaskCard';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsShort } from '../../hooks/useIsShort';
import { selectLinkedTask } from '../../redux/selectors/focusSelectors';
import { linkFocusTask } from '../../redux/thunks/focusThunks';
import { useStyles } from './LinkedTask.styles';
import { TaskPicker } from './TaskPicker';

export function LinkedTask(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const task = useAppSelector(selectLinkedTask);
  const isCompact = useIsShort();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const linkTask = (taskId: string) => {
    setIsPickerVisible(false);
    dispatch(linkFocusTask(taskId));
  };

  return (
    <>
      {task ? (
        <CheckableTaskCard
          key={task.id}
          task={task}
          isCompact={isCompact}
          style={isCompact ? styles.compactCard : styles.fullHeight}
          trailing={
            <IconButton
              icon={X}
              variant="plain"
              label={t('focus.unlinkTask')}
              onPress={() => dispatch(linkFocusTask(null))}
            />
          }
        />
      ) : (
        <Button
          icon={Plus}
          variant="plain"
          label={t('focus.chooseTask')}
          style={[styles.chooseButton, !isCompact && styles.fullHeight]}
          onPress={() => setIsPickerVisible(true)}
        />
      )}
      <Sheet
        keepsHeight
        isVisible={isPickerVisible}
        title={t('focus.picker.title')}
        onClose={() => setIsPickerVisible(false)}
      >
        <TaskPicker onSelect={linkTask} />
      </Sheet>
    </>
  );
}
