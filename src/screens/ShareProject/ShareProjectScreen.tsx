import { useRoute, type RouteProp } from '@react-navigation/native';
import FolderX from 'lucide-react-native/icons/folder-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { SkeletonList } from '../../components/SkeletonList/SkeletonList';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useOpenTab } from '../../hooks/useOpenTab';
import type { SignedInParamList } from '../../navigation/routes';
import {
  selectHasFinishedFirstPull,
  selectProjectById,
  selectUserId,
} from '../../redux/selectors';
import { MemberView } from './MemberView';
import { OwnerView } from './OwnerView';

export function ShareProjectScreen(): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { params } = useRoute<RouteProp<SignedInParamList, 'ShareProject'>>();
  const project = useAppSelector(state =>
    selectProjectById(state, params.projectId),
  );
  const userId = useAppSelector(selectUserId);
  const hasFinishedFirstPull = useAppSelector(selectHasFinishedFirstPull);

  if (project && userId) {
    return project.ownerId === userId ? (
      <OwnerView key={project.id} project={project} />
    ) : (
      <MemberView project={project} userId={userId} />
    );
  }
  return (
    <StackScreen>
      {hasFinishedFirstPull ? (
        <EmptyState
          icon={FolderX}
          tone="neutral"
          title={t('projects.project.missingTitle')}
          message={t('errors.notFound')}
        >
          <Button
            label={t('common.goToProjects')}
            onPress={() => openTab('Projects')}
          />
        </EmptyState>
      ) : (
        <SkeletonList />
      )}
    </StackScreen>
  );
}
