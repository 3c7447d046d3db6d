import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { FirstPullState } from '../../components/FirstPullState/FirstPullState';
import { IconButton } from '../../components/IconButton/IconButton';
import { Text } from '../../components/Text/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useCopyText } from '../../hooks/useCopyText';
import {
  selectCurrentUser,
  selectHasFinishedFirstPull,
} from '../../redux/selectors';
import { useStyles } from './InboxScreen.styles';

/** Says that nothing is waiting only once the first pull has confirmed it. */
export function EmptyInbox(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const copyText = useCopyText();
  const user = useAppSelector(selectCurrentUser);
  const hasFinishedFirstPull = useAppSelector(selectHasFinishedFirstPull);

  if (!hasFinishedFirstPull || !user) {
    return <FirstPullState />;
  }
  return (
    <EmptyState
      title={t('capture.inbox.emptyTitle')}
      message={t('capture.inbox.emptyMessage')}
    >
      <View style={styles.addressRow}>
        <View style={styles.address}>
          <Text
            selectable
            adjustsFontSizeToFit
            numberOfLines={1}
            variant="label"
            style={styles.addressText}
          >
            {user.inboxAddress}
          </Text>
          <IconButton
            variant="tonal"
            icon={Copy}
            label={t('capture.inbox.copyAddress')}
            onPress={() => copyText(user.inboxAddress)}
          />
        </View>
      </View>
    </EmptyState>
  );
}
