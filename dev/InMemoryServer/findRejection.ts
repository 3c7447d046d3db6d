import { findByName } from '../../src/domain/findByName';
import type { TypedMutation } from '../../src/domain/mutation';
import {
  canChangeTaskProject,
  canDeleteTask,
} from '../../src/domain/taskRules';
import { validateName, validateTaskText } from '../../src/domain/validation';
import type { Project, Tag } from '../../src/services/generated';
import type { Database } from './Database';

function validateFields({ type, fields }: TypedMutation): string | null {
  switch (type) {
    case 'task.create':
      return fields.title ? validateTaskText(fields) : 'titleRequired';
    case 'task.update':
      return validateTaskText(fields);
    case 'project.create':
    case 'project.update':
      return validateName('projectName', fields.name ?? '');
    case 'tag.create':
    case 'tag.update':
      return validateName('tagName', fields.name ?? '');
    default:
      return null;
  }
}

/** Returns the user's other project or tag that has the name which `mutation` sets. */
export function findNameConflict(
  database: Database,
  { type, targetId, fields }: TypedMutation,
  userId: string,
): Project | Tag | undefined {
  if (!('name' in fields) || typeof fields.name !== 'string') {
    return undefined;
  }
  const table = type.startsWith('project.') ? database.projects : database.tags;
  const siblings = [...table.values()].filter(
    ({ id, ownerId }) => id !== targetId && ownerId === userId,
  );
  return findByName(siblings, fields.name);
}

function findTaskRejection(
  database: Database,
  { type, targetId, fields }: TypedMutation,
  userId: string,
): string | null {
  const task = database.tasks.get(targetId);
  if (!task || !database.canReadTask(task, userId)) {
    return 'notFound';
  }
  if (type === 'task.delete') {
    const project = database.projects.get(task.projectId ?? '');
    return canDeleteTask(task, project, userId) ? null : 'forbidden';
  }
  const isMoved = 'projectId' in fields && fields.projectId !== task.projectId;
  return isMoved && !canChangeTaskProject(task, userId) ? 'forbidden' : null;
}

/** Returns the error code with which `mutation` is rejected, or null if it is accepted. */
export function findRejection(
  database: Database,
  mutation: TypedMutation,
  userId: string,
): string | null {
  const { type, targetId } = mutation;
  const validationError = validateFields(mutation);
  if (validationError) {
    return validationError.endsWith('TooLong')
      ? 'textTooLong'
      : 'invalidRequest';
  }
  const isRepeatedDelete =
    type.endsWith('.delete') && !database.hasEntity(targetId);
  if (type.endsWith('.create') || isRepeatedDelete) {
    return null;
  }
  if (type.startsWith('task.')) {
    return findTaskRejection(database, mutation, userId);
  }
  const ownerId =
    database.projects.get(targetId)?.ownerId ??
    database.tags.get(targetId)?.ownerId ??
    database.focusSessions.get(targetId)?.userId ??
    database.users.get(targetId)?.id;
  if (ownerId !== userId) {
    return database.isMember(targetId, userId) ? 'forbidden' : 'notFound';
  }
  return findNameConflict(database, mutation, userId) ? 'duplicateName' : null;
}
