import type {
  FocusSession,
  Project,
  PullResponse,
  RemovedEntityType,
  Tag,
  Task,
  User,
} from '../services/generated';
import type { CanonicalIds } from './resolveAliases';
import { compareOldestFirst } from './taskOrder';

export interface EntityCollections {
  tasks: Task[];
  projects: Project[];
  tags: Tag[];
  focusSessions: FocusSession[];
}

/** What this device has received from the server, up to `cursor`. */
export interface ConfirmedState extends EntityCollections {
  user: User | null;
  cursor: string | null;
  hasFinishedFirstPull: boolean;
  canonicalIds: CanonicalIds;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

export const EMPTY_COLLECTIONS: EntityCollections = {
  tasks: [],
  projects: [],
  tags: [],
  focusSessions: [],
};

export const EMPTY_CONFIRMED_STATE: ConfirmedState = {
  ...EMPTY_COLLECTIONS,
  user: null,
  cursor: null,
  hasFinishedFirstPull: false,
  canonicalIds: {},
  clockOffsetMs: 0,
};

/** Entities and collections that `page` does not mention keep their identity. */
export function applyPullResponse(
  state: ConfirmedState,
  page: PullResponse,
): ConfirmedState {
  function mergeEntities<Entity extends { id: string }>(
    type: RemovedEntityType,
    current: Entity[],
    changed: Entity[],
  ): Entity[] {
    const removed = page.removedEntities.filter(entity => entity.type === type);
    const staleIds = new Set([...changed, ...removed].map(({ id }) => id));
    return staleIds.size === 0
      ? current
      : current.filter(({ id }) => !staleIds.has(id)).concat(changed);
  }

  const tasks = mergeEntities('task', state.tasks, page.tasks);
  return {
    ...state,
    user: page.user ?? state.user,
    cursor: page.cursor,
    hasFinishedFirstPull: state.hasFinishedFirstPull || !page.hasMore,
    // Most lists are close to this order or its reverse, so sorting them takes nearly linear time.
    tasks: tasks === state.tasks ? tasks : tasks.sort(compareOldestFirst),
    projects: mergeEntities('project', state.projects, page.projects),
    tags: mergeEntities('tag', state.tags, page.tags),
    focusSessions: mergeEntities(
      'focusSession',
      state.focusSessions,
      page.focusSessions,
    ),
  };
}
