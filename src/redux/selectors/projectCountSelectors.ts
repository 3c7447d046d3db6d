import { createSelector } from '@reduxjs/toolkit';
import { isOpenTask } from '../../domain/taskRules';
import type { RootState } from '../store';
import { selectTasks } from './taskSelectors';

type TaskCounts = { openCount: number; doneCount: number };

const selectTaskCountsByProjectId = createSelector([selectTasks], tasks => {
  const countsByProjectId = new Map<string, TaskCounts>();
  for (const task of tasks) {
    if (task.projectId !== null && task.status !== 'dropped') {
      const counts = countsByProjectId.get(task.projectId) ?? {
        openCount: 0,
        doneCount: 0,
      };
      counts[isOpenTask(task) ? 'openCount' : 'doneCount'] += 1;
      countsByProjectId.set(task.projectId, counts);
    }
  }
  return countsByProjectId;
});

export const selectProjectOpenCount = (
  state: RootState,
  projectId: string,
): number => selectTaskCountsByProjectId(state).get(projectId)?.openCount ?? 0;

export const selectProjectDoneCount = (
  state: RootState,
  projectId: string,
): number => selectTaskCountsByProjectId(state).get(projectId)?.doneCount ?? 0;
