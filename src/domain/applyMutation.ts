// Each function returns the entity after `mutation`, or undefined if it does not exist.
// A create of an existing entity and an update of a missing one are ignored.

import type {
  FocusSession,
  Project,
  Tag,
  Task,
  TaskFields,
  User,
} from '../services/generated';
import type { TypedMutation } from './mutation';

/** The entity's `updatedAt` never decreases, because the next edit must exceed it. */
function setFields<Entity extends { updatedAt: string }>(
  entity: Entity,
  fields: Partial<NoInfer<Entity>>,
  updatedAt: string,
): Entity {
  const latest = updatedAt > entity.updatedAt ? updatedAt : entity.updatedAt;
  return { ...entity, ...fields, updatedAt: latest };
}

/** Sets `fields` and the fields that the server derives from them. */
function setTaskFields(
  task: Task,
  { closedAt, ...fields }: TaskFields,
  updatedAt: string,
  actorId: string,
): Task {
  const updatedTask = setFields(task, fields, updatedAt);
  if (fields.status !== undefined) {
    const statusSetAt = closedAt ?? updatedAt;
    updatedTask.completedAt = fields.status === 'done' ? statusSetAt : null;
    updatedTask.droppedAt = fields.status === 'dropped' ? statusSetAt : null;
  }
  if (fields.assigneeId !== undefined) {
    updatedTask.assignedById = fields.assigneeId === null ? null : actorId;
  }
  return updatedTask;
}

function buildDefaultTask(
  id: string,
  ownerId: string,
  createdAt: string,
): Task {
  return {
    id,
    ownerId,
    projectId: null,
    title: '',
    notes: null,
    tagIds: [],
    status: 'inbox',
    scheduledDate: null,
    reminderAt: null,
    assigneeId: null,
    assignedById: null,
    source: 'typed',
    sortIndex: Date.parse(createdAt),
    createdAt,
    updatedAt: createdAt,
    completedAt: null,
    droppedAt: null,
  };
}

export function applyTaskMutation(
  task: Task | undefined,
  { type, targetId, fields, updatedAt }: TypedMutation,
  actor: User,
): Task | undefined {
  switch (type) {
    case 'task.create': {
      const defaultTask = buildDefaultTask(targetId, actor.id, updatedAt);
      return task ?? setTaskFields(defaultTask, fields, updatedAt, actor.id);
    }
    case 'task.update':
      return task && setTaskFields(task, fields, updatedAt, actor.id);
    case 'task.delete':
      return undefined;
    default:
      return task;
  }
}

/** Returns `task` as its owner keeps it when its project is deleted. */
export function detachFromProject(task: Task): Task {
  return { ...task, projectId: null, assigneeId: null, assignedById: null };
}

export function applyProjectMutation(
  project: Project | undefined,
  { type, targetId, fields, updatedAt }: TypedMutation,
  actor: User,
): Project | undefined {
  switch (type) {
    case 'project.create': {
      const { id: userId, displayName, email } = actor;
      const createdProject: Project = {
        id: targetId,
        ownerId: userId,
        name: fields.name,
        members: [
          { userId, displayName, email, role: 'owner', joinedAt: updatedAt },
        ],
        createdAt: updatedAt,
        updatedAt,
      };
      return project ?? createdProject;
    }
    case 'project.update':
      return project && setFields(project, fields, updatedAt);
    case 'project.delete':
      return undefined;
    default:
      return project;
  }
}

export function applyTagMutation(
  tag: Tag | undefined,
  { type, targetId, fields, updatedAt }: TypedMutation,
  actor: User,
): Tag | undefined {
  switch (type) {
    case 'tag.create':
      return tag ?? { id: targetId, ownerId: actor.id, ...fields, updatedAt };
    case 'tag.update':
      return tag && setFields(tag, fields, updatedAt);
    case 'tag.delete':
      return undefined;
    default:
      return tag;
  }
}

export function applyFocusSessionMutation(
  session: FocusSession | undefined,
  { type, targetId, fields, updatedAt }: TypedMutation,
  actor: User,
): FocusSession | undefined {
  switch (type) {
    case 'focusSession.create':
      return (
        session ?? { id: targetId, userId: actor.id, ...fields, updatedAt }
      );
    case 'focusSession.update':
      return session && setFields(session, fields, updatedAt);
    default:
      return session;
  }
}

export function applyUserMutation(
  user: User,
  { type, fields, updatedAt }: TypedMutation,
): User {
  return type === 'user.update' ? setFields(user, fields, updatedAt) : user;
}
