import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import type { SignedInParamList } from '../../navigation/routes';
import { InviteContent } from './InviteContent';

export function AcceptInviteScreen(): ReactNode {
  const { t } = useTranslation();
  const { token } =
    useRoute<RouteProp<SignedInParamList, 'AcceptInvite'>>().params;

  return (
    <StackScreen title={t('accounts.accept.title')}>
      <InviteContent key={token} token={token} />
    </StackScreen>
  );
}
