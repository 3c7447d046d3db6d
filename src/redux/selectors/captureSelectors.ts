import { createSelector } from '@reduxjs/toolkit';
import type { KnownNames } from '../../domain/capture/findNameTokens';
import type { RootState } from '../store';
import { selectProjects, selectTags } from './entitySelectors';
import { selectInboxTasks } from './taskSelectors';

// An own project and a joined one can have the same name.
const listDistinctNames = (entities: readonly { name: string }[]) => [
  ...new Set(entities.map(entity => entity.name)),
];

export const selectKnownNames = createSelector(
  [selectProjects, selectTags],
  (projects, tags): KnownNames => ({
    project: listDistinctNames(projects),
    tag: listDistinctNames(tags),
  }),
);

export function selectOldestInboxCreatedAt(
  state: RootState,
): string | undefined {
  return selectInboxTasks(state).at(-1)?.createdAt;
}
