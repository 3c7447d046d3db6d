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
import type { MutationResult, User } from '../../src/services/generated';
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
    // Only a delete still targets an alias after `resolveAliases`.
    const errorCode =
      mutation.targetId in this.canonicalIds
        ? 'forbidden'
        : findRejection(this.database, mutation, actor.id);
    if (errorCode) {
      return { status: 'rejected', errorCode };
    }
    const duplicate = findNameConflict(this.database, mutation, actor.id);
    if (!duplicate) {
      this.writeMutation(this.removeOutdatedFields(mutation), actor);
      this.enforceMembership(mutation);
      return {};
    }
    if (isSharedProject(this.database.projects.get(duplicate.id))) {
      const fields = { name: `${duplicate.name} 2` };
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

    function writeRow<Row>(
      table: Map<string, Row>,
      applyMutation: (
        row: Row | undefined,
        mutation: TypedMutation,
        actor: User,
      ) => Row | undefined,
    ): void {
      const row = applyMutation(table.get(mutation.targetId), mutation, actor);
      if (row) {
        table.set(mutation.targetId, row);
      } else {
        table.delete(mutation.targetId);
      }
    }

    writeRow(tasks, applyTaskMutation);
    writeRow(projects, applyProjectMutation);
    writeRow(tags, applyTagMutation);
    writeRow(focusSessions, applyFocusSessionMutation);
    users.set(actor.id, applyUserMutation(actor, mutation));
  }

  /** A task's owner and its assignee are members of its project. */
  private enforceMembership({ type, targetId }: TypedMutation): void {
    const { database } = this;
    const taskIds =
      type === 'project.delete' ? database.tasks.keys() : [targetId];
    for (const id of taskIds) {
      const task = database.tasks.get(id);
      if (task?.projectId && !database.isMember(task.projectId, task.ownerId)) {
        database.tasks.set(id, {
          ...detachFromProject(task),
          ...(type === 'task.create' && {
            status: 'inbox',
            scheduledDate: null,
          }),
        });
      } else if (
        task?.assigneeId &&
        !database.isMember(task.projectId, task.assigneeId)
      ) {
        database.tasks.set(id, {
          ...task,
          assigneeId: null,
          assignedById: null,
        });
      }
    }
  }
}
