import type { EntityCollections } from '../../src/domain/confirmedState';
import type {
  FocusSession,
  Project,
  Tag,
  Task,
  User,
} from '../../src/services/generated';

export type SeedEntities = Partial<EntityCollections & { users: User[] }>;

/** The tables, by id. Rows are immutable: a change replaces the object. */
export class Database {
  readonly users = new Map<string, User>();
  readonly tasks = new Map<string, Task>();
  readonly projects = new Map<string, Project>();
  readonly tags = new Map<string, Tag>();
  readonly focusSessions = new Map<string, FocusSession>();

  upsertEntities(entities: SeedEntities): void {
    entities.users?.forEach(row => this.users.set(row.id, row));
    entities.tasks?.forEach(row => this.tasks.set(row.id, row));
    entities.projects?.forEach(row => this.projects.set(row.id, row));
    entities.tags?.forEach(row => this.tags.set(row.id, row));
    entities.focusSessions?.forEach(row => this.focusSessions.set(row.id, row));
  }

  hasEntity(id: string): boolean {
    return [this.tasks, this.projects, this.tags].some(table => table.has(id));
  }

  isMember(projectId: string | null, userId: string): boolean {
    const members = this.projects.get(projectId ?? '')?.members ?? [];
    return members.some(member => member.userId === userId);
  }

  canReadTask(task: Task, userId: string): boolean {
    return task.ownerId === userId || this.isMember(task.projectId, userId);
  }

  listVisibleEntities(userId: string): EntityCollections {
    return {
      tasks: [...this.tasks.values()].filter(task =>
        this.canReadTask(task, userId),
      ),
      projects: [...this.projects.values()].filter(project =>
        this.isMember(project.id, userId),
      ),
      tags: [...this.tags.values()].filter(tag => tag.ownerId === userId),
      focusSessions: [...this.focusSessions.values()].filter(
        session => session.userId === userId,
      ),
    };
  }
}
