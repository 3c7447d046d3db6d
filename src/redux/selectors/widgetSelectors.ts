import { createSelector } from '@reduxjs/toolkit';
import { forecastDays } from '../../domain/forecastDays';
import { compareBySortIndex } from '../../domain/taskOrder';
import type { WidgetSnapshot } from '../../services/CaptureServices';
import { createListSelector } from './createListSelector';
import { selectToday } from './deviceSelectors';
import { selectOpenTasks } from './taskSelectors';

const WIDGET_TASK_COUNT = 3;

// Keeps its identity when a task is captured to the Inbox, so that the snapshot is not built again.
const selectScheduledTasks = createListSelector([selectOpenTasks], tasks =>
  tasks.filter(task => task.status === 'scheduled'),
);

export const selectWidgetSnapshot = createSelector(
  [selectScheduledTasks, selectToday],
  (tasks, today): WidgetSnapshot => ({
    days: forecastDays([...tasks].sort(compareBySortIndex), today).map(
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
