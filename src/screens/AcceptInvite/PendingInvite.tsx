import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ErrorText } from '../../components/ErrorText/ErrorText';
import { Notice } from '../../components/Notice/Notice';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useRuntime } from '../../hooks/useRuntime';
import { acceptInvite } from '../../services/api/sharingApi';
import type { InvitePreview } from '../../services/generated';
import { useStyles } from './AcceptInviteScreen.styles';

type Props = {
  token: string;
  invite: InvitePreview;
  onAccepted: (projectId: string) => void;
};

export function PendingInvite({ token, invite, onAccepted }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { apiClient, syncNow } = useRuntime();
  const { isPending, error, runAction } = useOnlineAction();

  const joinProject = () =>
    runAction(async () => {
      const { projectId } = await acceptInvite(apiClient, { token });
      await syncNow();
      if (navigation.isFocused()) {
        onAccepted(projectId);
      }
    });

  return (
    <EmptyState
      icon={Users}
      title={t('accounts.accept.pendingTitle', { project: invite.projectName })}
      message={t('accounts.accept.pendingMessage', {
        name: invite.inviterName,
      })}
    >
      <View style={styles.actions}>
        <Notice
          icon={Sparkles}
          tone="neutral"
          message={t('accounts.accept.assistantsNote')}
        />
        {error ? <ErrorText message={error} /> : null}
        <Button
          label={t('accounts.accept.join')}
          isLoading={isPending}
          onPress={joinProject}
        />
        <Button
          label={t('common.notNow')}
          variant="plain"
          size="small"
          onPress={navigation.goBack}
        />
      </View>
    </EmptyState>
  );
}
