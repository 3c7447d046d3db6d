// The visible entities: the confirmed ones with the pending mutations applied in order.
// Each application is memoised by its arguments, so replaying the queue after an edit
// returns the same objects for all other entities.

import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import {
  applyFocusSessionMutation,
  applyProjectMutation,
  applyTagMutation,
  applyTaskMutation,
  applyUserMutation,
  detachFromProject,
} from '../../domain/applyMutation';
import type { TypedMutation } from '../../domain/mutation';
import { reuseIfEqual } from '../../domain/reuseIfEqual';
import type { Task, User } from '../../services/generated';
import type { RootState } from '../store';
import { createListSelector } from './createListSelector';
import { selectPendingMutations } from './syncSelectors';

type EntitiesById<Entity> = ReadonlyMap<string, Entity>;

const selectConfirmedUser = (state: RootState) => state.entities.confirmed.user;

function createMutationsSelector(typePrefix: string) {
  return createListSelector([selectPendingMutations], mutations =>
    mutations.filter(mutation => mutation.type.startsWith(typePrefix)),
  );
}

function createOverlaySelector<Entity extends { id: string }>(
  typePrefix: string,
  selectConfirmedEntities: (state: RootState) => Entity[],
  applyMutation: (
    entity: Entity | undefined,
    mutation: TypedMutation,
    actor: User,
  ) => Entity | undefined,
): (state: RootState) => EntitiesById<Entity> {
  const applyMutationMemoized = weakMapMemoize(applyMutation);
  return createSelector(
    [
      selectConfirmedEntities,
      createMutationsSelector(typePrefix),
      selectConfirmedUser,
    ],
    (confirmedEntities, mutations, user) => {
      const entities = new Map<string, Entity>();
      if (user === null) {
        return entities;
      }
      confirmedEntities.forEach(entity => entities.set(entity.id, entity));
      for (const mutation of mutations) {
        const current = entities.get(mutation.targetId);
        const updated = applyMutationMemoized(current, mutation, user);
        if (updated) {
          entities.set(mutation.targetId, reuseIfEqual(current, updated));
        } else {
          entities.delete(mutation.targetId);
        }
      }
      return entities;
    },
  );
}

const selectEditedTasksById = createOverlaySelector(
  'task.',
  state => state.entities.confirmed.tasks,
  applyTaskMutation,
);

const detachFromProjectMemoized = weakMapMemoize(detachFromProject);

/** A pending project deletion detaches the user's own tasks and hides those of other members. */
export const selectTasksById = createSelector(
  [
    selectEditedTasksById,
    createMutationsSelector('project.delete'),
    selectConfirmedUser,
  ],
  (editedTasks, deletions, user): EntitiesById<Task> => {
    if (deletions.length === 0) {
      return editedTasks;
    }
    const tasks = new Map<string, Task>();
    for (const task of editedTasks.values()) {
      if (!deletions.some(deletion => deletion.targetId === task.projectId)) {
        tasks.set(task.id, task);
      } else if (task.ownerId === user?.id) {
        tasks.set(task.id, detachFromProjectMemoized(task));
      }
    }
    return tasks;
  },
);

export const selectProjectsById = createOverlaySelector(
  'project.',
  state => state.entities.confirmed.projects,
  applyProjectMutation,
);

export const selectTagsById = createOverlaySelector(
  'tag.',
  state => state.entities.confirmed.tags,
  applyTagMutation,
);

export const selectFocusSessionsById = createOverlaySelector(
  'focusSession.',
  state => state.entities.confirmed.focusSessions,
  applyFocusSessionMutation,
);

export const selectCurrentUser = createSelector(
  [selectConfirmedUser, createMutationsSelector('user.')],
  (user, mutations) => user && mutations.reduce(applyUserMutation, user),
);
