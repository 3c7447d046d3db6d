import SearchX from 'lucide-react-native/icons/search-x';
import Timer from 'lucide-react-native/icons/timer';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { FirstPullState } from '../../components/FirstPullState/FirstPullState';
import { Group } from '../../components/Group/Group';
import { TextField } from '../../components/TextField/TextField';
import { searchTasks } from '../../domain/searchTasks';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectHasFinishedFirstPull,
  selectProjects,
  selectTags,
} from '../../redux/selectors';
import { selectLinkableTasks } from '../../redux/selectors/focusSelectors';
import { TaskPickerRow } from './TaskPickerRow';

const MAX_ROW_COUNT = 30;

type Props = { onSelect: (taskId: string) => void };

export function TaskPicker({ onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const hasFinishedFirstPull = useAppSelector(selectHasFinishedFirstPull);
  const tasks = useAppSelector(selectLinkableTasks);
  const projects = useAppSelector(selectProjects);
  const tags = useAppSelector(selectTags);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const matches = useMemo(
    () =>
      deferredQuery
        ? searchTasks({ tasks, projects, tags }, deferredQuery)
        : tasks,
    [deferredQuery, projects, tags, tasks],
  );
  const hiddenCount = matches.length - MAX_ROW_COUNT;

  if (tasks.length === 0) {
    return hasFinishedFirstPull ? (
      <EmptyState
        icon={Timer}
        title={t('focus.picker.emptyTitle')}
        message={t('focus.picker.emptyMessage')}
      />
    ) : (
      <FirstPullState />
    );
  }
  return (
    <>
      <TextField
        label={t('focus.picker.filter')}
        value={query}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setQuery}
      />
      {matches.length === 0 ? (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('focus.picker.noMatchTitle')}
          message={t('focus.picker.noMatchMessage')}
        />
      ) : (
        <Group
          footnote={
            hiddenCount > 0
              ? t('review.picker.hiddenCount', { count: hiddenCount })
              : undefined
          }
        >
          {matches.slice(0, MAX_ROW_COUNT).map(task => (
            <TaskPickerRow key={task.id} task={task} onSelect={onSelect} />
          ))}
        </Group>
      )}
    </>
  );
}
