import type { Task } from '../services/generated';

const SORT_INDEX_STEP = 1;

/** Orders ids and ISO 8601 instants, for which code unit order is correct and fast. */
export function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

export function compareOldestFirst(left: Task, right: Task): number {
  return (
    compareStrings(left.createdAt, right.createdAt) ||
    compareStrings(left.id, right.id)
  );
}

export function compareNewestFirst(left: Task, right: Task): number {
  return compareOldestFirst(right, left);
}

const getClosedAt = (task: Task) => task.completedAt ?? task.droppedAt ?? '';

export function compareLatestClosedFirst(left: Task, right: Task): number {
  return compareStrings(getClosedAt(right), getClosedAt(left));
}

export function compareBySortIndex(left: Task, right: Task): number {
  return left.sortIndex - right.sortIndex || compareStrings(left.id, right.id);
}

export function compareByScheduledDate(left: Task, right: Task): number {
  return (
    compareStrings(left.scheduledDate ?? '', right.scheduledDate ?? '') ||
    compareBySortIndex(left, right)
  );
}

/** An undefined neighbour means the start or the end of the list. */
function getSortIndexBetween(
  previous: number | undefined,
  next: number | undefined,
): number {
  if (previous === undefined) {
    return next === undefined ? 0 : next - SORT_INDEX_STEP;
  }
  return next === undefined
    ? previous + SORT_INDEX_STEP
    : (previous + next) / 2;
}

/**
 * Returns the sort indexes, by task id, that give `tasks` their order after the task
 * `movedTaskId` was moved. Its successors change only if no value fits between its neighbours.
 */
export function getReorderedSortIndexes(
  tasks: readonly Task[],
  movedTaskId: string,
): Map<string, number> {
  const movedIndex = tasks.findIndex(task => task.id === movedTaskId);
  if (movedIndex === -1) {
    return new Map();
  }
  const previous = tasks[movedIndex - 1]?.sortIndex;
  let sortIndex = getSortIndexBetween(
    previous,
    tasks[movedIndex + 1]?.sortIndex,
  );
  if (previous !== undefined && sortIndex <= previous) {
    sortIndex = previous + SORT_INDEX_STEP;
  }

  const sortIndexes = new Map([[movedTaskId, sortIndex]]);
  for (const task of tasks.slice(movedIndex + 1)) {
    if (task.sortIndex > sortIndex) {
      break;
    }
    sortIndex += SORT_INDEX_STEP;
    sortIndexes.set(task.id, sortIndex);
  }
  return sortIndexes;
}
