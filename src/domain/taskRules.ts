import type { Project, Task } from '../services/generated';
import type { CalendarDate } from './calendarDate';

export function getResponsibleUserId(task: Task): string {
  return task.assigneeId ?? task.ownerId;
}

export function isOpenTask(task: Task): boolean {
  return task.status === 'inbox' || task.status === 'scheduled';
}

export function isInboxTask(task: Task): boolean {
  return task.status === 'inbox';
}

/** Includes carried-over tasks: rollover is derived and never written. */
export function isTodayTask(task: Task, today: CalendarDate): boolean {
  return (
    task.status === 'scheduled' &&
    task.scheduledDate !== null &&
    task.scheduledDate <= today
  );
}

export function isCarriedOver(task: Task, today: CalendarDate): boolean {
  return isTodayTask(task, today) && task.scheduledDate !== today;
}

export function isSharedProject(project: Project | undefined): boolean {
  return project !== undefined && project.members.length > 1;
}

export function canChangeTaskProject(task: Task, userId: string): boolean {
  return task.ownerId === userId;
}

export function canDeleteTask(
  task: Task,
  project: Project | undefined,
  userId: string,
): boolean {
  return task.ownerId === userId || project?.ownerId === userId;
}
