import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group/Group';
import { NameSheet } from '../../components/NameSheet/NameSheet';
import { Row } from '../../components/Row/Row';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectProjects } from '../../redux/selectors';
import { createProject } from '../../redux/thunks';
import { ProjectRow } from './ProjectRow';

export function ProjectGroup(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const projects = useAppSelector(selectProjects);
  const [isCreating, setIsCreating] = useState(false);

  return (
    <>
      <Group
        footnote={
          projects.length === 0 ? t('projects.firstProjectHint') : undefined
        }
      >
        {projects.map(project => (
          <ProjectRow key={project.id} project={project} />
        ))}
        <Row
          icon={Plus}
          tone="primary"
          title={t('projects.project.new')}
          hasChevron={false}
          onPress={() => setIsCreating(true)}
        />
      </Group>
      <NameSheet
        isVisible={isCreating}
        title={t('projects.project.new')}
        label={t('projects.project.nameLabel')}
        submitLabel={t('projects.create')}
        onSubmit={name => dispatch(createProject(name))}
        onClose={() => setIsCreating(false)}
      />
    </>
  );
}
