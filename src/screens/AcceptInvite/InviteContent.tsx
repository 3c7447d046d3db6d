import { StackActions, useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Users from 'lucide-react-native/icons/users';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { useOnlineQuery } from '../../hooks/useOnlineQuery';
import type { ApiClient } from '../../services/api/createApiClient';
import { getErrorMessageKey } from '../../services/api/getErrorMessageKey';
import { previewInvite } from '../../services/api/sharingApi';
import { useTheme } from '../../theme';
import { useStyles } from './AcceptInviteScreen.styles';
import { PendingInvite } from './PendingInvite';
import { UnusableInvite } from './UnusableInvite';
import { WrongAccountInvite } from './WrongAccountInvite';

export function InviteContent({ token }: { token: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();
  const loadInvite = useCallback(
    (client: ApiClient) => previewInvite(client, { token }),
    [token],
  );
  const { data: invite, errorCode, reloadData } = useOnlineQuery(loadInvite);

  const openProject = (projectId: string | null) =>
    navigation.dispatch(StackActions.replace('Project', { projectId }));

  // A malformed token fails validation before the server looks it up.
  if (errorCode === 'notFound' || errorCode === 'invalidRequest') {
    return <UnusableInvite reason="notFound" />;
  }
  if (errorCode && !invite) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={t('accounts.accept.loadFailed')}
        message={t(getErrorMessageKey(errorCode))}
      >
        <Button label={t('common.tryAgain')} onPress={reloadData} />
      </EmptyState>
    );
  }
  if (!invite) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={styles.spinner}
      >
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      </View>
    );
  }
  switch (invite.state) {
    case 'pending':
      return (
        <PendingInvite token={token} invite={invite} onAccepted={openProject} />
      );
    case 'wrongAccount':
      return <WrongAccountInvite token={token} invite={invite} />;
    case 'joined':
      return (
        <EmptyState
          icon={Users}
          title={t('accounts.accept.joinedTitle')}
          message={t('accounts.accept.joinedMessage', {
            project: invite.projectName,
          })}
        >
          <Button
            label={t('accounts.accept.openProject')}
            onPress={() => openProject(invite.projectId)}
          />
        </EmptyState>
      );
    default:
      return (
        <UnusableInvite
          reason={invite.state}
          inviterName={invite.inviterName}
        />
      );
  }
}
