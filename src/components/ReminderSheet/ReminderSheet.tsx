import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toLocalDate } from '../../domain/calendarDate';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useNotificationPrompt } from '../../hooks/useNotificationPrompt';
import { usePermissionChecks } from '../../hooks/usePermissionChecks';
import { useServices } from '../../hooks/useServices';
import { selectTaskById } from '../../redux/selectors';
import { applyUndo, setTaskReminder } from '../../redux/thunks';
import { Button } from '../Button/Button';
import { ErrorText } from '../ErrorText/ErrorText';
import { Group } from '../Group/Group';
import { PermissionNotice } from '../PermissionNotice/PermissionNotice';
import { Sheet } from '../Sheet/Sheet';
import { showToast } from '../Toast/showToast';
import { PresetTiles } from './PresetTiles';
import { useStyles } from './ReminderSheet.styles';
import { useReminderDraft } from './useReminderDraft';

type Props = {
  /** Null hides the sheet. */
  taskId: string | null;
  onClose: () => void;
};

export function ReminderSheet({ taskId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { DateTimeRow, clock, playHaptic } = useServices();
  const { today, formatTime } = useDateFormat();
  const promptForPermission = useNotificationPrompt();
  const task = useAppSelector(state => selectTaskById(state, taskId));
  const [draft, setDate] = useReminderDraft(task);
  // Battery optimisation is Android's default and rarely delays an exact alarm.
  const failedCheckId = usePermissionChecks().failedIds.find(
    id => id !== 'battery',
  );

  function saveReminder(id: string, date: Date): void {
    // The chosen time can pass while the sheet is open.
    if (date.getTime() <= clock.now()) {
      playHaptic('error');
      setDate(date);
      return;
    }
    dispatch(setTaskReminder(id, date.toISOString()));
    playHaptic('success');
    onClose();
    promptForPermission('reminder');
  }

  function removeReminder(id: string): void {
    const undo = dispatch(setTaskReminder(id, null));
    onClose();
    showToast({
      message: t('reminders.sheet.removed'),
      action: {
        label: t('common.undo'),
        onPress: () => dispatch(applyUndo(undo)),
      },
    });
  }

  return (
    <Sheet
      isVisible={draft !== null}
      title={t('reminders.sheet.title')}
      onClose={onClose}
      footer={
        draft && (
          <View style={styles.buttons}>
            {task?.reminderAt ? (
              <Button
                label={t('reminders.sheet.remove')}
                variant="secondary"
                onPress={() => removeReminder(draft.taskId)}
                style={styles.removeButton}
              />
            ) : null}
            <Button
              label={t('reminders.sheet.set', { time: formatTime(draft.date) })}
              disabled={draft.isPast}
              onPress={() => saveReminder(draft.taskId, draft.date)}
              style={styles.setButton}
            />
          </View>
        )
      }
    >
      {draft && (
        <>
          <PresetTiles
            presets={draft.presets}
            selectedDate={draft.date}
            onSelect={setDate}
          />
          <Group>
            <DateTimeRow
              mode="date"
              title={t('reminders.sheet.day')}
              icon={Calendar}
              value={draft.date}
              minimumDate={toLocalDate(today)}
              onChange={setDate}
            />
            <DateTimeRow
              mode="time"
              title={t('reminders.sheet.time')}
              icon={Clock}
              value={draft.date}
              onChange={setDate}
            />
          </Group>
          {draft.isPast && (
            <View style={styles.error}>
              <ErrorText message={t('reminders.sheet.pastTime')} />
            </View>
          )}
          {failedCheckId && (
            <PermissionNotice checkId={failedCheckId} actionStyle="link" />
          )}
        </>
      )}
    </Sheet>
  );
}
