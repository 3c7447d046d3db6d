import { useNavigation } from '@react-navigation/native';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectProjectOpenCount } from '../../redux/selectors/projectCountSelectors';
import type { Project } from '../../services/generated';
import { SidebarItem } from './SidebarItem';

type Props = { project: Project; isSelected: boolean };

export function SidebarProjectItem({ project, isSelected }: Props): ReactNode {
  const navigation = useNavigation();
  const openCount = useAppSelector(state =>
    selectProjectOpenCount(state, project.id),
  );

  return (
    <SidebarItem
      icon={Hash}
      label={project.name}
      count={openCount}
      color="onSurfaceVariant"
      isSelected={isSelected}
      onPress={() =>
        navigation.navigate('Project', { projectId: project.id }, { pop: true })
      }
    />
  );
}
