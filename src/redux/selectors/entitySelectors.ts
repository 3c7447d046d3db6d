import type { MutationInput } from '../../domain/mutation';
import { compareStrings } from '../../domain/taskOrder';
import type {
  FocusSession,
  Project,
  Tag,
  Task,
  User,
} from '../../services/generated';
import type { RootState } from '../store';
import { createListSelector } from './createListSelector';
import {
  selectCurrentUser,
  selectFocusSessionsById,
  selectProjectsById,
  selectTagsById,
} from './overlaySelectors';
import { selectCanonicalId } from './syncSelectors';
import { selectTaskById } from './taskSelectors';

function sortByName<Entity extends { name: string }>(
  entities: ReadonlyMap<string, Entity>,
): Entity[] {
  const collator = new Intl.Collator();
  return Array.from(entities.values()).sort((left, right) =>
    collator.compare(left.name, right.name),
  );
}

/** Owned and joined projects, sorted by name. */
export const selectProjects = createListSelector(
  [selectProjectsById],
  sortByName<Project>,
);

/** Follows an alias, so the result's id can differ from `projectId`. */
export const selectProjectById = (
  state: RootState,
  projectId: string | null,
): Project | undefined =>
  projectId === null
    ? undefined
    : selectProjectsById(state).get(selectCanonicalId(state, projectId));

/** Sorted by name. */
export const selectTags = createListSelector([selectTagsById], sortByName<Tag>);

/** Follows an alias. A deleted tag or another user's tag gives undefined. */
export const selectTagById = (
  state: RootState,
  tagId: string,
): Tag | undefined =>
  selectTagsById(state).get(selectCanonicalId(state, tagId));

/** Latest `startedAt` first. */
export const selectFocusSessions = createListSelector(
  [selectFocusSessionsById],
  sessions =>
    Array.from(sessions.values()).sort(
      (left, right) =>
        compareStrings(right.startedAt, left.startedAt) ||
        compareStrings(right.id, left.id),
    ),
);

export function selectMutationTarget(
  state: RootState,
  { type, targetId }: MutationInput,
): Task | Project | Tag | FocusSession | User | undefined {
  if (type === 'user.update') {
    return selectCurrentUser(state) ?? undefined;
  }
  return (
    selectTaskById(state, targetId) ??
    selectProjectById(state, targetId) ??
    selectTagById(state, targetId) ??
    selectFocusSessionsById(state).get(targetId)
  );
}
