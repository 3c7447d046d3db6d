import type { Task } from '../services/generated';
import { addDays, type CalendarDate } from './calendarDate';
import { isInboxTask, isTodayTask } from './taskRules';

const FORECAST_DAY_COUNT = 7;

export interface DayForecast {
  date: CalendarDate;
  /** In their given order, carried-over tasks included. */
  todayTasks: Task[];
  inboxCount: number;
}

/**
 * Returns what Today and the Inbox hold on `today` and the next six days if nothing is edited.
 * `tasks` are those that the user is responsible for.
 */
export function forecastDays(
  tasks: readonly Task[],
  today: CalendarDate,
): DayForecast[] {
  const lastDate = addDays(today, FORECAST_DAY_COUNT - 1);
  const inboxCount = tasks.filter(isInboxTask).length;
  const dueTasks = tasks.filter(task => isTodayTask(task, lastDate));

  return Array.from({ length: FORECAST_DAY_COUNT }, (_, dayIndex) => {
    const date = addDays(today, dayIndex);
    return {
      date,
      todayTasks: dueTasks.filter(task => isTodayTask(task, date)),
      inboxCount,
    };
  });
}
