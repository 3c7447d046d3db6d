import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { TaskList } from '../../components/TaskList/TaskList';
import { indexTasks, searchTasks } from '../../domain/searchTasks';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectSearchScope } from '../../redux/selectors/taskListSelectors';

export const SearchResults = memo(function SearchResults({
  query,
}: {
  query: string;
}): ReactNode {
  const { t } = useTranslation();
  const scope = useAppSelector(selectSearchScope);
  // Folds the text when the screen opens, so that the first letter does not wait for it.
  useEffect(() => indexTasks(scope.tasks), [scope.tasks]);
  const tasks = useMemo(() => searchTasks(scope, query), [scope, query]);
  useAnnouncement(
    query && t('projects.search.resultCount', { count: tasks.length }),
  );

  const emptyState = query ? (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('projects.search.emptyTitle')}
      message={t('projects.search.emptyMessage')}
    />
  ) : (
    <EmptyState
      icon={Search}
      title={t('projects.search.promptTitle')}
      message={t('projects.search.promptMessage')}
    />
  );

  return (
    <TaskList tasks={tasks} animatesRows={false} emptyState={emptyState} />
  );
});
