import { useNavigation } from '@react-navigation/native';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { FirstPullState } from '../../components/FirstPullState/FirstPullState';
import { OpenTabButton } from '../../components/OpenTabButton/OpenTabButton';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectHasFinishedFirstPull,
  selectInboxCount,
} from '../../redux/selectors';

export function EmptyToday(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasFinishedFirstPull = useAppSelector(selectHasFinishedFirstPull);
  const inboxCount = useAppSelector(selectInboxCount);

  if (!hasFinishedFirstPull) {
    return <FirstPullState />;
  }
  return (
    <EmptyState
      title={t('review.today.emptyTitle')}
      message={t('review.today.emptyMessage')}
    >
      {inboxCount > 0 ? (
        <Button
          icon={Sunrise}
          label={t('review.today.startReview', { count: inboxCount })}
          onPress={() => navigation.navigate('Review')}
        />
      ) : (
        <OpenTabButton tabName="Inbox" />
      )}
    </EmptyState>
  );
}
