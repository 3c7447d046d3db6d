import {
  applyFocusSessionMutation,
  applyProjectMutation,
  applyTagMutation,
  applyTaskMutation,
  applyUserMutation,
  detachFromProject,
} from '../../src/domain/applyMutation';
import type { TypedMutation } from '../../src/domain/mutation';
import { resolveAliases } from '../../src/domain/resolveAliases';
import { isSharedProject } from '../../src/domain/taskRules';
import type { Clock } from '../../src/services/CoreServices';
import type { MutationResult, Task, User } from '../../src/services/generated';
import type { Database } from './Database';
import { findNameConflict, findRejection } from './findRejection';

/** Applies mutations by the real server's rules: once each, and the latest edit wins per field. */
export class MutationProcessor {
  private readonly results = new Map<string, MutationResult>();
  /** Keyed by `<entity id>:<field name>`. */
  private readonly fieldTimestamps = new Map<string, string>();
  private readonly canonicalIds: Record<string, string> = {};

  constructor(
    private readonly database: Database,
    private readonly clock: Pick<Clock, 'now'>,
  ) {}

  processMutation(mutation: TypedMutation, actor: User): MutationResult {
    const result = this.results.get(mutation.id) ?? {
      id: mutation.id,
      status: 'accepted',
      errorCode: null,
      canonicalId: null,
      ...this.executeMutation(
        resolveAliases(mutation, this.canonicalIds),
        this.database.users.get(actor.id) ?? actor,
      ),
    };
    this.results.set(mutation.id, result);
    return result;
  }

  private executeMutation(
    mutation: TypedMutation,
    actor: User,
  ): Partial<MutationResult> {
    const errorCode = findRejection(this.database, mutation, actor.id);
    if (errorCode) {
      return { status: 'rejected', errorCode };
    }
    const duplicate = findNameConflict(this.database, mutation, actor.id);
    if (!duplicate) {
      this.writeMutation(this.removeOutdatedFields(mutation), actor);
      return {};
    }
    if (isSharedProject(this.database.projects.get(duplicate.id))) {
      const fields = { name: `${duplicate.name} (2)` };
      return this.executeMutation(
        { ...mutation, type: 'project.create', fields },
        actor,
      );
    }
    this.canonicalIds[mutation.targetId] = duplicate.id;
    return { canonicalId: duplicate.id };
  }

  private removeOutdatedFields(mutation: TypedMutation): TypedMutation {
    const updatedAt = new Date(
      Math.min(Date.parse(mutation.updatedAt), this.clock.now()),
    ).toISOString();
    const getKey = (name: string) => `${mutation.targetId}:${name}`;
    const entries = Object.entries(mutation.fields).filter(
      ([name]) => updatedAt >= (this.fieldTimestamps.get(getKey(name)) ?? ''),
    );
    for (const [name] of entries) {
      this.fieldTimestamps.set(getKey(name), updatedAt);
    }
    const mergedMutation = { ...mutation, updatedAt };
    mergedMutation.fields = Object.fromEntries(entries);
    return mergedMutation;
  }

  private writeMutation(mutation: TypedMutation, actor: User): void {
    const { tasks, projects, tags, focusSessions, users } = this.database;

    function writeRow<Row extends { updatedAt: string }>(
      table: Map<string, Row>,
      applyMutation: (
        row: Row | undefined,
        mutation: TypedMutation,
        actor: User,
      ) => Row | undefined,
    ): void {
      const previousRow = table.get(mutation.targetId);
      const row = applyMutation(previousRow, mutation, actor);
      if (!row) {
        table.delete(mutation.targetId);
      } else if (previousRow && previousRow.updatedAt > row.updatedAt) {
        const { updatedAt } = previousRow;
        table.set(mutation.targetId, { ...row, updatedAt });
      } else {
        table.set(mutation.targetId, row);
      }
    }

    writeRow(tasks, applyTaskMutation);
    writeRow(projects, applyProjectMutation);
    writeRow(tags, applyTagMutation);
    writeRow(focusSessions, applyFocusSessionMutation);
    users.set(actor.id, applyUserMutation(actor, mutation));

    const affectedTasks =
      mutation.type === 'project.delete'
        ? [...tasks.values()]
        : [tasks.get(mutation.targetId)];
    affectedTasks.forEach(task => task && this.enforceMembership(task));
  }

  private enforceMembership(task: Task): void {
    const { database } = this;
    const { id, projectId, ownerId, assigneeId } = task;
    if (projectId !== null && !database.isMember(projectId, ownerId)) {
      database.tasks.set(id, detachFromProject(task));
    } else if (assigneeId && !database.isMember(projectId, assigneeId)) {
      database.tasks.set(id, { ...task, assigneeId: null, assignedById: null });
    }
  }
}
