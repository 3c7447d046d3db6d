import { createSelector } from '@reduxjs/toolkit';
import { projectDays } from '../../domain/projectDays';
import { compareBySortIndex } from '../../domain/taskOrder';
import type { WidgetSnapshot } from '../../services/CaptureServices';
import { createListSelector } from './createListSelector';
import { selectToday } from './deviceSelectors';
import { selectResponsibleTasks } from './taskSelectors';

const WIDGET_TASK_COUNT = 3;

// Keeps its identity when a task is captured to the Inbox, so that nothing is projected again.
const selectScheduledTasks = createListSelector(
  [selectResponsibleTasks],
  tasks => tasks.filter(task => task.status === 'scheduled'),
);

export const selectWidgetSnapshot = createSelector(
  [selectScheduledTasks, selectToday],
  (tasks, today): WidgetSnapshot => ({
    days: projectDays([...tasks].sort(compareBySortIndex), today).map(
      ({ date, todayTasks }) => ({
        date,
        count: todayTasks.length,
        tasks: todayTasks
          .slice(0, WIDGET_TASK_COUNT)
          .map(({ id, title }) => ({ id, title })),
      }),
    ),
  }),
);
