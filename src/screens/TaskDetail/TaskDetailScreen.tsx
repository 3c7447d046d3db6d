import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { SignedInParamList } from '../../navigation/routes';
import { TaskDetail } from './TaskDetail';

export function TaskDetailScreen(): ReactNode {
  const navigation = useNavigation();
  const { taskId } =
    useRoute<RouteProp<SignedInParamList, 'TaskDetail'>>().params;

  return (
    <TaskDetail key={taskId} taskId={taskId} onClose={navigation.goBack} />
  );
}
