import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Hash from 'lucide-react-native/icons/hash';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findProjectByName } from '../../domain/findByName';
import { isSharedProject } from '../../domain/taskRules';
import type { ValidationResult } from '../../domain/validation';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import {
  selectProjects,
  selectTaskById,
  selectUserId,
} from '../../redux/selectors';
import { createProject, setTaskProject } from '../../redux/thunks';
import { NamePicker } from '../NamePicker/NamePicker';
import { OptionRow } from '../OptionRow/OptionRow';
import { Sheet } from '../Sheet/Sheet';

type Props = {
  /** Null hides the sheet. */
  taskId: string | null;
  onClose: () => void;
};

/** Moves a task into a project or out of one. */
export function ProjectSheet({ taskId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { playHaptic } = useServices();
  const userId = useAppSelector(selectUserId);
  const projects = useAppSelector(selectProjects);
  const task = useAppSelector(state => selectTaskById(state, taskId));

  const chooseProject = (projectId: string | null) => {
    if (task && task.projectId !== projectId) {
      dispatch(setTaskProject(task.id, projectId));
      playHaptic('selection');
    }
    onClose();
  };

  const submitName = (name: string): ValidationResult => {
    const project = findProjectByName(projects, name, userId);
    if (project) {
      chooseProject(project.id);
      return { ok: true };
    }
    const result = dispatch(createProject(name));
    if (result.ok) {
      chooseProject(result.projectId);
    }
    return result;
  };

  return (
    <Sheet
      keepsHeight
      isVisible={task !== undefined}
      title={t('common.project')}
      onClose={onClose}
    >
      <NamePicker
        filterLabel={t('review.picker.projectFilter')}
        entities={projects}
        onSubmitName={submitName}
        defaultRow={
          <OptionRow
            icon={CircleSlash}
            title={t('review.picker.noProject')}
            isSelected={task?.projectId === null}
            onPress={() => chooseProject(null)}
          />
        }
        renderRow={project => (
          <OptionRow
            key={project.id}
            icon={isSharedProject(project) ? UsersRound : Hash}
            tone="primary"
            title={project.name}
            subtitle={
              isSharedProject(project)
                ? t('review.picker.sharedProject')
                : undefined
            }
            isSelected={task?.projectId === project.id}
            onPress={() => chooseProject(project.id)}
          />
        )}
      />
    </Sheet>
  );
}
