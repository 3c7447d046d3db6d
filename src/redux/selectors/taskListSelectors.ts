import { createSelector } from '@reduxjs/toolkit';
import type { SearchScope } from '../../domain/searchTasks';
import { isOpenTask } from '../../domain/taskRules';
import type { RootState } from '../store';
import { createListSelector } from './createListSelector';
import { selectProjects, selectTags } from './entitySelectors';
import { selectUserId } from './sessionSelectors';
import { selectTasks } from './taskSelectors';

const selectIdArgument = (_state: RootState, id: string) => id;

export const selectProjectTasks = createListSelector(
  [selectTasks, selectIdArgument],
  (tasks, projectId) => tasks.filter(task => task.projectId === projectId),
);

export const selectTagTasks = createListSelector(
  [selectTasks, selectIdArgument],
  (tasks, tagId) => tasks.filter(task => task.tagIds.includes(tagId)),
);

export const selectDoneTasks = createListSelector([selectTasks], tasks =>
  tasks.filter(task => task.status === 'done'),
);

export const selectDroppedTasks = createListSelector([selectTasks], tasks =>
  tasks.filter(task => task.status === 'dropped'),
);

/** The open tasks that the user wrote or assigned, and that another member is now responsible for. */
export const selectHandedOffTasks = createListSelector(
  [selectTasks, selectUserId],
  (tasks, userId) =>
    tasks.filter(
      task =>
        isOpenTask(task) &&
        task.assigneeId !== null &&
        task.assigneeId !== userId &&
        (task.ownerId === userId || task.assignedById === userId),
    ),
);

export const selectOpenTaskCount = createSelector(
  [selectTasks],
  tasks => tasks.filter(isOpenTask).length,
);

export const selectSearchScope = createSelector(
  [selectTasks, selectProjects, selectTags],
  (tasks, projects, tags): SearchScope => ({ tasks, projects, tags }),
);
