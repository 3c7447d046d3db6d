import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MissingList } from '../../components/MissingList/MissingList';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { SignedInParamList } from '../../navigation/routes';
import { selectProjectById, selectUserId } from '../../redux/selectors';
import { MemberView } from './MemberView';
import { OwnerView } from './OwnerView';

export function ShareProjectScreen(): ReactNode {
  const { params } = useRoute<RouteProp<SignedInParamList, 'ShareProject'>>();
  const project = useAppSelector(state =>
    selectProjectById(state, params.projectId),
  );
  const userId = useAppSelector(selectUserId);

  if (!project || !userId) {
    return <MissingList kind="project" />;
  }
  return project.ownerId === userId ? (
    <OwnerView key={project.id} project={project} />
  ) : (
    <MemberView project={project} userId={userId} />
  );
}
