import { useTranslation } from 'react-i18next';
import { isSharedProject } from '../domain/taskRules';
import { selectUserId } from '../redux/selectors';
import type { Project } from '../services/generated';
import { useAppSelector } from './useAppSelector';

/** Returns "Shared with 2 people" for the owner, "Shared by Sam" for a member, and nothing for a private project. */
export function useSharingLabel(project: Project): string | undefined {
  const { t } = useTranslation();
  const userId = useAppSelector(selectUserId);
  const owner = project.members.find(member => member.role === 'owner');

  if (!owner || !isSharedProject(project)) {
    return undefined;
  }
  return owner.userId === userId
    ? t('projects.sharedWith', { count: project.members.length - 1 })
    : t('projects.sharedBy', { name: owner.displayName });
}
