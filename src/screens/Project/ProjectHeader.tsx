import { useNavigation } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { ListMenuButton } from '../../components/ListMenuButton/ListMenuButton';
import { StackHeader } from '../../components/StackHeader/StackHeader';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectUserId } from '../../redux/selectors';
import { deleteProject, renameProject } from '../../redux/thunks';
import type { Project } from '../../services/generated';

export function ProjectHeader({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOwner = useAppSelector(selectUserId) === project.ownerId;

  const deleteAndClose = () => {
    navigation.goBack();
    dispatch(deleteProject(project.id));
  };

  return (
    <StackHeader
      trailing={
        <>
          <Button
            variant="secondary"
            size="small"
            icon={isOwner ? UserRoundPlus : UsersRound}
            label={t(isOwner ? 'projects.share' : 'projects.members')}
            onPress={() =>
              navigation.navigate('ShareProject', { projectId: project.id })
            }
          />
          {isOwner && (
            <ListMenuButton
              kind="project"
              name={project.name}
              onRename={name => dispatch(renameProject(project.id, name))}
              onDelete={deleteAndClose}
            />
          )}
        </>
      }
    />
  );
}
