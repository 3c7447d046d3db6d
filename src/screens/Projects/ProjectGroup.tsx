import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Group } from '../../components/Group/Group';
import { NameSheet } from '../../components/NameSheet/NameSheet';
import { Row } from '../../components/Row/Row';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectProjects } from '../../redux/selectors';
import { createProject } from '../../redux/thunks';
import { ProjectRow } from './ProjectRow';
import { useStyles } from './ProjectsScreen.styles';

export function ProjectGroup(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const projects = useAppSelector(selectProjects);
  const [isCreating, setIsCreating] = useState(false);

  return (
    <>
      {projects.length === 0 ? (
        <View style={styles.emptyCard}>
          <EmptyState
            icon={FolderPlus}
            title={t('projects.emptyTitle')}
            message={t('projects.firstProjectHint')}
          >
            <Button
              icon={Plus}
              label={t('projects.project.new')}
              onPress={() => setIsCreating(true)}
            />
          </EmptyState>
        </View>
      ) : (
        <Group>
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
      )}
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
