import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group/Group';
import { Row } from '../../components/Row/Row';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectDroppedTasks,
  selectHandedOffTasks,
} from '../../redux/selectors/taskListSelectors';
import { TaskCount } from './TaskCount';

export function StatusListGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const handedOffCount = useAppSelector(selectHandedOffTasks).length;
  const droppedCount = useAppSelector(selectDroppedTasks).length;

  return (
    <Group>
      <Row
        icon={UserRoundPlus}
        title={t('projects.handedOff.title')}
        trailing={<TaskCount count={handedOffCount} />}
        onPress={() => navigation.navigate('HandedOff')}
      />
      <Row
        icon={CircleCheck}
        title={t('projects.done.title')}
        onPress={() => navigation.navigate('Done')}
      />
      <Row
        icon={CircleX}
        title={t('projects.dropped.title')}
        subtitle={t('projects.dropped.subtitle')}
        trailing={<TaskCount count={droppedCount} />}
        onPress={() => navigation.navigate('Dropped')}
      />
    </Group>
  );
}
