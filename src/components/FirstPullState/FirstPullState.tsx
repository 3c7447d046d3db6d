import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsOffline } from '../../redux/selectors';
import { syncNow } from '../../redux/thunks';
import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';
import { SkeletonList } from '../SkeletonList/SkeletonList';

/** Replaces a screen's tasks until the first pull: a skeleton, or an explanation while offline. */
export function FirstPullState(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);

  if (!isOffline) {
    return <SkeletonList />;
  }
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={t('review.firstPull.offlineTitle')}
      message={t('review.firstPull.offlineMessage')}
    >
      <Button
        label={t('common.tryAgain')}
        variant="secondary"
        onPress={() => dispatch(syncNow())}
      />
    </EmptyState>
  );
}
