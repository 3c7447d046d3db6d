import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsOffline } from '../../redux/selectors';
import { syncNow } from '../../redux/thunks';
import { SkeletonList } from '../../components/SkeletonList/SkeletonList';

type Props = { onClose: () => void };

/** Syncs before it reports the task as gone: a notification can name a task that has not been pulled yet. */
export function MissingTask({ onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [isSyncing, setIsSyncing] = useState(true);

  useEffect(() => {
    dispatch(syncNow()).then(() => setIsSyncing(false));
  }, [dispatch]);

  if (isSyncing && !isOffline) {
    return <SkeletonList />;
  }
  const reason = isOffline ? 'offline' : 'missing';
  return (
    <EmptyState
      icon={isOffline ? CloudOff : SearchX}
      tone={isOffline ? 'warning' : 'neutral'}
      title={t(`review.detail.${reason}Title`)}
      message={t(`review.detail.${reason}Message`)}
    >
      <Button
        variant="tonal"
        label={t('review.detail.missingAction')}
        onPress={onClose}
      />
    </EmptyState>
  );
}
