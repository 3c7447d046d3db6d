import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { FirstPullState } from '../../components/FirstPullState/FirstPullState';
import { OpenTabButton } from '../../components/OpenTabButton/OpenTabButton';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectHasFinishedFirstPull } from '../../redux/selectors';
import { useStyles } from './BoardScreen.styles';

export function EmptyBoard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasFinishedFirstPull = useAppSelector(selectHasFinishedFirstPull);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.empty}
    >
      {hasFinishedFirstPull ? (
        <EmptyState
          icon={Columns3}
          title={t('board.emptyTitle')}
          message={t('board.emptyMessage')}
        >
          <OpenTabButton tabName="Inbox" />
        </EmptyState>
      ) : (
        <FirstPullState />
      )}
    </ScrollView>
  );
}
