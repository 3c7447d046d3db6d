import type { Task } from '../services/generated';
import type { CalendarDate } from './calendarDate';
import {
  compareByScheduledDate,
  compareBySortIndex,
  compareLatestClosedFirst,
  compareNewestFirst,
} from './taskOrder';
import { isTodayTask } from './taskRules';

const SECTION_NAMES = [
  'inbox',
  'today',
  'upcoming',
  'someday',
  'done',
  'dropped',
] as const;

export type SectionName = (typeof SECTION_NAMES)[number];
export type TaskSection = { name: SectionName; tasks: Task[] };

const COMPARATORS: Record<SectionName, (left: Task, right: Task) => number> = {
  inbox: compareNewestFirst,
  today: compareBySortIndex,
  upcoming: compareByScheduledDate,
  someday: compareBySortIndex,
  done: compareLatestClosedFirst,
  dropped: compareLatestClosedFirst,
};

export function getSectionName(task: Task, today: CalendarDate): SectionName {
  if (task.status !== 'scheduled') {
    return task.status;
  }
  if (task.scheduledDate === null) {
    return 'someday';
  }
  return isTodayTask(task, today) ? 'today' : 'upcoming';
}

/** Returns the non-empty sections in display order, each sorted. */
export function groupIntoSections(
  tasks: readonly Task[],
  today: CalendarDate,
): TaskSection[] {
  const tasksByName = new Map<SectionName, Task[]>(
    SECTION_NAMES.map(name => [name, []]),
  );
  for (const task of tasks) {
    tasksByName.get(getSectionName(task, today))?.push(task);
  }
  return Array.from(tasksByName, ([name, sectionTasks]) => ({
    name,
    tasks: sectionTasks.sort(COMPARATORS[name]),
  })).filter(section => section.tasks.length > 0);
}
