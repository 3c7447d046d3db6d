import { useState } from 'react';
import {
  getInitialReminderDate,
  getReminderPresets,
  type ReminderPreset,
} from '../../domain/reminderTimes';
import { useServices } from '../../hooks/useServices';
import type { Task } from '../../services/generated';

type ReminderDraft = {
  taskId: string;
  presets: ReminderPreset[];
  date: Date;
  isPast: boolean;
};

/** Holds the unsaved choice. It starts afresh whenever the sheet opens, and a sync never replaces it. */
export function useReminderDraft(
  task: Task | undefined,
): [ReminderDraft | null, (date: Date) => void] {
  const { clock } = useServices();
  const [draft, setDraft] = useState<ReminderDraft | null>(null);

  if (draft?.taskId !== task?.id) {
    const nowMs = clock.now();
    setDraft(
      task
        ? {
            taskId: task.id,
            presets: getReminderPresets(nowMs, task.scheduledDate),
            date: getInitialReminderDate(task, nowMs),
            isPast: false,
          }
        : null,
    );
  }

  const setDate = (date: Date) =>
    setDraft(
      draft && { ...draft, date, isPast: date.getTime() <= clock.now() },
    );
  return [draft, setDate];
}
