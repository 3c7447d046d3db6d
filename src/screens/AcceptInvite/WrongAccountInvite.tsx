import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Group } from '../../components/Group/Group';
import { Row } from '../../components/Row/Row';
import { SignOutSheet } from '../../components/SignOutSheet/SignOutSheet';
import { useSignOut } from '../../components/SignOutSheet/useSignOut';
import { useSignOutWarning } from '../../components/SignOutSheet/useSignOutWarning';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCurrentUser } from '../../redux/selectors';
import type { InvitePreview } from '../../services/generated';
import { useStyles } from './AcceptInviteScreen.styles';

type Props = { token: string; invite: InvitePreview };

export function WrongAccountInvite({ token, invite }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useAppSelector(selectCurrentUser);
  const needsConfirmation = useSignOutWarning() !== null;
  const [isSheetVisible, setSheetVisible] = useState(false);
  const returnPath = `invite/${token}`;
  const signOut = useSignOut(returnPath);

  return (
    <EmptyState
      icon={UserRoundX}
      tone="warning"
      title={t('errors.wrongAccount')}
      message={t('accounts.accept.wrongAccountMessage')}
    >
      <View style={styles.actions}>
        <Group>
          <Row
            icon={Mail}
            tone="info"
            title={t('accounts.accept.invitedAddress')}
            subtitle={invite.email}
          />
          <Row
            icon={UserRound}
            title={t('accounts.accept.currentAddress')}
            subtitle={user?.email}
          />
        </Group>
        <Button
          label={t('accounts.accept.switchAccount')}
          onPress={needsConfirmation ? () => setSheetVisible(true) : signOut}
        />
      </View>
      <SignOutSheet
        isVisible={isSheetVisible}
        returnPath={returnPath}
        onClose={() => setSheetVisible(false)}
      />
    </EmptyState>
  );
}
