import { useRoute, type RouteProp } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CAPTURE_BAR_CLEARANCE,
  CaptureBar,
} from '../../components/CaptureBar/CaptureBar';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { MissingList } from '../../components/MissingList/MissingList';
import { OfflinePill } from '../../components/OfflinePill/OfflinePill';
import { TaskList } from '../../components/TaskList/TaskList';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import type { SignedInParamList } from '../../navigation/routes';
import { selectCanonicalId, selectProjectById } from '../../redux/selectors';
import { selectProjectTasks } from '../../redux/selectors/taskListSelectors';
import { ProjectHeader } from './ProjectHeader';
import { ProjectTitle } from './ProjectTitle';

export function ProjectScreen(): ReactNode {
  const { t } = useTranslation();
  const { projectId } =
    useRoute<RouteProp<SignedInParamList, 'Project'>>().params;
  const insets = useScreenInsets();
  const project = useAppSelector(state => selectProjectById(state, projectId));
  const tasks = useAppSelector(state =>
    selectProjectTasks(state, selectCanonicalId(state, projectId)),
  );

  if (!project) {
    return <MissingList kind="project" />;
  }
  return (
    // The sidebar switches projects by changing the route's parameter.
    <Fragment key={projectId}>
      <ProjectHeader project={project} />
      <OfflinePill />
      <TaskList
        tasks={tasks}
        hidesProject
        bottomClearance={CAPTURE_BAR_CLEARANCE}
        header={<ProjectTitle project={project} />}
        emptyState={
          <EmptyState
            title={t('projects.project.emptyTitle')}
            message={t('projects.project.emptyMessage')}
          />
        }
      />
      <CaptureBar
        // All projects share one draft, so it stays reachable when its project is deleted.
        draftKey="project"
        placeholder={t('projects.project.capturePlaceholder')}
        bottomInset={insets.bottom}
        projectId={project.id}
      />
    </Fragment>
  );
}
