import type { Project, ProjectMember, Task } from '../services/generated';
import { getResponsibleUserId } from './taskRules';

export function findResponsibleMember(
  task: Task,
  project: Project | undefined,
): ProjectMember | undefined {
  return project?.members.find(
    member => member.userId === getResponsibleUserId(task),
  );
}

/** Returns the member who handed the task to its assignee, unless the assignee took it. */
export function findHandOffSender(
  task: Task,
  project: Project | undefined,
): ProjectMember | undefined {
  if (task.assigneeId === null || task.assignedById === task.assigneeId) {
    return undefined;
  }
  return project?.members.find(member => member.userId === task.assignedById);
}
