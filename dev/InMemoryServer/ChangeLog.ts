import type { EntityCollections } from '../../src/domain/confirmedState';
import type {
  PullResponse,
  RemovedEntityType,
  User,
} from '../../src/services/generated';

interface Change {
  type: RemovedEntityType | 'user';
  id: string;
  version: number;
  /** Null if the user can no longer read the entity. */
  entity: object | null;
}

export type ChangePage = Omit<PullResponse, 'cursor' | 'serverTime'> & {
  lastVersion: number;
};

/** One user's change table, derived by comparing snapshots of the entities that they can read. */
export class ChangeLog {
  private readonly changes = new Map<string, Change>();
  private version = 0;

  /** Returns whether the snapshot differs from the previous one. */
  recordSnapshot(user: User, visible: EntityCollections): boolean {
    const previousVersion = this.version;
    this.recordCollection('user', [user]);
    this.recordCollection('project', visible.projects);
    this.recordCollection('tag', visible.tags);
    this.recordCollection('task', visible.tasks);
    this.recordCollection('focusSession', visible.focusSessions);
    return this.version > previousVersion;
  }

  readPage(
    user: User,
    visible: EntityCollections,
    sinceVersion: number,
    pageSize: number,
  ): ChangePage {
    const changes = [...this.changes.values()]
      .filter(change => change.version > sinceVersion)
      .sort((left, right) => left.version - right.version);
    const page = changes.slice(0, pageSize);
    const pageIds = new Set(page.map(change => change.id));
    const isInPage = ({ id }: { id: string }) => pageIds.has(id);
    return {
      lastVersion: page.at(-1)?.version ?? sinceVersion,
      hasMore: changes.length > pageSize,
      user: isInPage(user) ? user : null,
      tasks: visible.tasks.filter(isInPage),
      projects: visible.projects.filter(isInPage),
      tags: visible.tags.filter(isInPage),
      focusSessions: visible.focusSessions.filter(isInPage),
      removedEntities: page.flatMap(({ type, id, entity }) =>
        entity === null && type !== 'user' ? [{ type, id }] : [],
      ),
    };
  }

  private recordCollection(type: Change['type'], entities: { id: string }[]) {
    const visibleIds = new Set(entities.map(entity => entity.id));
    entities.forEach(entity => this.recordChange(type, entity.id, entity));
    for (const change of this.changes.values()) {
      if (change.type === type && !visibleIds.has(change.id)) {
        this.recordChange(type, change.id, null);
      }
    }
  }

  private recordChange(
    type: Change['type'],
    id: string,
    entity: object | null,
  ) {
    if (this.changes.get(id)?.entity !== entity) {
      this.version += 1;
      this.changes.set(id, { type, id, entity, version: this.version });
    }
  }
}
