import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ProjectRing } from '../../components/ProjectRing/ProjectRing';
import { Row } from '../../components/Row/Row';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSharingLabel } from '../../hooks/useSharingLabel';
import { selectProjectOpenCount } from '../../redux/selectors/projectCountSelectors';
import type { Project } from '../../services/generated';
import { sizes } from '../../theme';
import { TaskCount } from './TaskCount';

export function ProjectRow({ project }: { project: Project }): ReactNode {
  const navigation = useNavigation();
  const sharingLabel = useSharingLabel(project);
  const openCount = useAppSelector(state =>
    selectProjectOpenCount(state, project.id),
  );

  return (
    <Row
      leading={<ProjectRing projectId={project.id} size={sizes.tile} />}
      title={project.name}
      subtitle={sharingLabel}
      trailing={<TaskCount count={openCount} />}
      onPress={() => navigation.navigate('Project', { projectId: project.id })}
    />
  );
}
