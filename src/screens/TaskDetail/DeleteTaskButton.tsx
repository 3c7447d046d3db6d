import CircleX from 'lucide-react-native/icons/circle-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group/Group';
import { IconButton } from '../../components/IconButton/IconButton';
import { Row } from '../../components/Row/Row';
import { Sheet } from '../../components/Sheet/Sheet';
import { showToast } from '../../components/Toast/showToast';
import { canDeleteTask, isSharedProject } from '../../domain/taskRules';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useTaskActions } from '../../hooks/useTaskActions';
import { selectProjectById, selectUserId } from '../../redux/selectors';
import { deleteTask } from '../../redux/thunks';
import type { Task } from '../../services/generated';
import { useActiveSheet } from './useActiveSheet';

type Props = {
  task: Task;
  /** Called after the task was dropped or deleted. */
  onDeleted: () => void;
};

/** Offers Drop, and a permanent delete to those who may delete the task. */
export function DeleteTaskButton({ task, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { dropTask } = useTaskActions();
  const { sheetName, openSheet, closeSheet } = useActiveSheet<'delete'>();
  const userId = useAppSelector(selectUserId);
  const project = useAppSelector(state =>
    selectProjectById(state, task.projectId),
  );
  const canDrop = task.status !== 'dropped';
  const canDelete = userId !== null && canDeleteTask(task, project, userId);

  const handleDrop = () => {
    closeSheet();
    dropTask(task.id);
    onDeleted();
  };

  const handleDelete = () => {
    dispatch(deleteTask(task.id));
    showToast({ message: t('review.toast.deleted') });
    onDeleted();
  };

  return (
    <>
      {(canDrop || canDelete) && (
        <IconButton
          icon={Trash2}
          variant="destructiveTonal"
          label={t('review.detail.delete')}
          onPress={() => openSheet('delete')}
        />
      )}
      <Sheet
        isVisible={sheetName === 'delete'}
        title={t('review.detail.deleteTitle')}
        onClose={closeSheet}
      >
        <Group
          footnote={canDelete ? undefined : t('review.detail.deleteLocked')}
        >
          {canDrop && (
            <Row
              icon={CircleX}
              tone="warning"
              title={t('review.card.drop')}
              subtitle={t('review.detail.dropHint')}
              hasChevron={false}
              onPress={handleDrop}
            />
          )}
          {canDelete && (
            <Row
              icon={Trash2}
              tone="error"
              title={t('review.detail.deletePermanently')}
              subtitle={
                isSharedProject(project)
                  ? t('review.detail.deleteSharedHint')
                  : t('review.detail.deleteHint')
              }
              hasChevron={false}
              onPress={handleDelete}
            />
          )}
        </Group>
      </Sheet>
    </>
  );
}
