import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProjectRing } from '../../components/ProjectRing/ProjectRing';
import { ListTitle } from '../../components/TaskList/ListTitle';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSharingLabel } from '../../hooks/useSharingLabel';
import { selectProjectOpenCount } from '../../redux/selectors/projectCountSelectors';
import type { Project } from '../../services/generated';
import { sizes } from '../../theme';

export function ProjectTitle({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const sharingLabel = useSharingLabel(project);
  const openCount = useAppSelector(state =>
    selectProjectOpenCount(state, project.id),
  );
  const countLabel = t('projects.openTaskCount', { count: openCount });

  return (
    <ListTitle
      title={project.name}
      subtitle={sharingLabel ? `${countLabel} · ${sharingLabel}` : countLabel}
      trailing={<ProjectRing projectId={project.id} size={sizes.tile} />}
    />
  );
}
