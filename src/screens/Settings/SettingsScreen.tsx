import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/StackScreen/StackScreen';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCurrentUser } from '../../redux/selectors';
import { AccountSection } from './AccountSection';
import { AppSection } from './AppSection';
import { AssistantsSection } from './AssistantsSection';
import { InboxAddressSection } from './InboxAddressSection';
import { RemindersSection } from './RemindersSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useAppSelector(selectCurrentUser);

  return (
    <StackScreen title={t('common.settings')}>
      <RemindersSection />
      {user && <InboxAddressSection address={user.inboxAddress} />}
      <AssistantsSection />
      <AppSection />
      {user && <AccountSection user={user} />}
    </StackScreen>
  );
}
