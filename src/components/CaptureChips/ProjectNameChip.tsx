import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findProjectByName } from '../../domain/findByName';
import { isSharedProject } from '../../domain/taskRules';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectProjects, selectUserId } from '../../redux/selectors';
import { Chip } from '../Chip/Chip';
import { TOKEN_APPEARANCE } from './tokenAppearance';

type Props = { name: string; onPress?: () => void };

/** Shows the project that `name` selects, and whether other people will see the task. */
export function ProjectNameChip({ name, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const project = useAppSelector(state =>
    findProjectByName(selectProjects(state), name, selectUserId(state)),
  );

  return project && isSharedProject(project) ? (
    <Chip
      {...TOKEN_APPEARANCE.project}
      icon={Users}
      label={t('capture.sharedProject', { name: project.name })}
      onPress={onPress}
    />
  ) : (
    <Chip
      {...TOKEN_APPEARANCE.project}
      label={project?.name ?? name}
      onPress={onPress}
    />
  );
}
