import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar/Avatar';
import { Group } from '../../components/Group/Group';
import { NameSheet } from '../../components/NameSheet/NameSheet';
import { Row } from '../../components/Row/Row';
import { SignOutSheet } from '../../components/SignOutSheet/SignOutSheet';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { updateUser } from '../../redux/thunks';
import type { User } from '../../services/generated';

export function AccountSection({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [openSheet, setOpenSheet] = useState<'name' | 'signOut' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <Group title={t('accounts.account')}>
        <Row
          leading={<Avatar name={user.displayName} />}
          title={user.displayName}
          subtitle={user.email}
          accessibilityHint={t('accounts.name.hint')}
          onPress={() => setOpenSheet('name')}
        />
        <Row
          icon={KeyRound}
          title={t(
            user.hasPassword
              ? 'accounts.password.change'
              : 'accounts.password.create',
          )}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <Row
          icon={LogOut}
          title={t('accounts.signOut.action')}
          hasChevron={false}
          onPress={() => setOpenSheet('signOut')}
        />
      </Group>
      <Group>
        <Row
          icon={Trash}
          tone="error"
          title={t('accounts.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Group>
      <NameSheet
        isVisible={openSheet === 'name'}
        title={t('accounts.name.title')}
        message={t('accounts.name.message')}
        label={t('accounts.name.label')}
        initialName={user.displayName}
        autoComplete="name"
        autoCapitalize="words"
        submitLabel={t('common.save')}
        onSubmit={displayName => dispatch(updateUser({ displayName }))}
        onClose={closeSheet}
      />
      <SignOutSheet isVisible={openSheet === 'signOut'} onClose={closeSheet} />
    </>
  );
}
