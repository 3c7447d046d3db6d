import type { CalendarDate } from '../../domain/calendarDate';
import { findByName, findProjectByName } from '../../domain/findByName';
import { normalizeLine, normalizeTaskText } from '../../domain/normalizeText';
import {
  validateName,
  validateTaskText,
  type ValidationResult,
} from '../../domain/validation';
import type { TaskSource } from '../../services/generated';
import {
  selectProjects,
  selectTags,
  selectTaskById,
  selectUserId,
} from '../selectors';
import type { AppThunk } from '../store';
import { enqueueMutation } from './mutationThunks';

export interface CreateTaskInput {
  /** Makes a replay idempotent: nothing is created if this task exists. */
  id?: string;
  title: string;
  notes?: string | null;
  projectId?: string | null;
  /** Takes precedence over `projectId`. */
  projectName?: string | null;
  tagNames?: readonly string[];
  reminderAt?: string | null;
  /** Without a date, the task goes to the Inbox. */
  scheduledDate?: CalendarDate | null;
  source?: TaskSource;
}

/** Returns the id of the project or tag called `name`, after creating it if none exists. */
function findOrCreateByName(
  entityType: 'project' | 'tag',
  name: string,
): AppThunk<string> {
  return (dispatch, getState, { services }) => {
    const state = getState();
    const existing =
      entityType === 'project'
        ? findProjectByName(selectProjects(state), name, selectUserId(state))
        : findByName(selectTags(state), name);
    if (existing) {
      return existing.id;
    }
    const targetId = services.createId();
    const type = `${entityType}.create` as const;
    dispatch(enqueueMutation({ type, targetId, fields: { name } }));
    return targetId;
  };
}

/** Creates a task, and the project and tags that it names if they do not exist. */
export function createTask(
  input: CreateTaskInput,
): AppThunk<ValidationResult<{ taskId: string }>> {
  return (dispatch, getState, { services }) => {
    const { title, notes, reminderAt, scheduledDate, source = 'typed' } = input;
    const taskId = input.id?.toLowerCase() ?? services.createId();
    if (selectTaskById(getState(), taskId)) {
      return { ok: true, taskId };
    }

    const text = normalizeTaskText({ title, ...(notes && { notes }) });
    const projectName = normalizeLine(input.projectName ?? '');
    const tagNames = (input.tagNames ?? []).map(normalizeLine);
    const errorCode = [
      validateTaskText(text),
      projectName ? validateName('projectName', projectName) : null,
      ...tagNames.map(name => validateName('tagName', name)),
    ].find(Boolean);
    if (errorCode) {
      return { ok: false, errorCode };
    }

    const projectId = projectName
      ? dispatch(findOrCreateByName('project', projectName))
      : input.projectId;
    const tagIds = new Set(
      tagNames.map(name => dispatch(findOrCreateByName('tag', name))),
    );
    const fields = {
      ...text,
      source,
      ...(projectId && { projectId }),
      ...(tagIds.size > 0 && { tagIds: Array.from(tagIds) }),
      ...(reminderAt && { reminderAt }),
      ...(scheduledDate && { scheduledDate, status: 'scheduled' as const }),
    };
    dispatch(
      enqueueMutation({ type: 'task.create', targetId: taskId, fields }),
    );
    return { ok: true, taskId };
  };
}
