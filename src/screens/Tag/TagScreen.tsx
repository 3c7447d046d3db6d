import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ListMenuButton } from '../../components/ListMenuButton/ListMenuButton';
import { MissingList } from '../../components/MissingList/MissingList';
import { OpenTabButton } from '../../components/OpenTabButton/OpenTabButton';
import { StackHeader } from '../../components/StackHeader/StackHeader';
import { ListTitle } from '../../components/TaskList/ListTitle';
import { TaskList } from '../../components/TaskList/TaskList';
import { isOpenTask } from '../../domain/taskRules';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { SignedInParamList } from '../../navigation/routes';
import { selectCanonicalId, selectTagById } from '../../redux/selectors';
import { selectTagTasks } from '../../redux/selectors/taskListSelectors';
import { deleteTag, renameTag } from '../../redux/thunks';

export function TagScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tagId } = useRoute<RouteProp<SignedInParamList, 'Tag'>>().params;
  const dispatch = useAppDispatch();
  const tag = useAppSelector(state => selectTagById(state, tagId));
  const tasks = useAppSelector(state =>
    selectTagTasks(state, selectCanonicalId(state, tagId)),
  );

  if (!tag) {
    return <MissingList kind="tag" />;
  }

  const deleteAndClose = () => {
    navigation.goBack();
    dispatch(deleteTag(tag.id));
  };

  return (
    <>
      <StackHeader
        trailing={
          <ListMenuButton
            kind="tag"
            name={tag.name}
            onRename={name => dispatch(renameTag(tag.id, name))}
            onDelete={deleteAndClose}
          />
        }
      />
      <TaskList
        tasks={tasks}
        header={
          <ListTitle
            title={`@${tag.name}`}
            subtitle={t('projects.openTaskCount', {
              count: tasks.filter(isOpenTask).length,
            })}
          />
        }
        emptyState={
          <EmptyState
            icon={AtSign}
            tone="info"
            title={t('projects.tag.emptyTitle')}
            message={t('projects.tag.emptyMessage', { name: tag.name })}
          >
            <OpenTabButton tabName="Inbox" />
          </EmptyState>
        }
      />
    </>
  );
}
