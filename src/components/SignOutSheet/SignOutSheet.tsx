import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectUnsentCount } from '../../redux/selectors';
import { ConfirmSheet } from '../ConfirmSheet/ConfirmSheet';
import { useSignOut } from './useSignOut';

type Props = {
  isVisible: boolean;
  onClose: () => void;
  /** The link to open after the next sign-in. */
  returnPath?: string;
};

export function SignOutSheet({ returnPath, ...sheetProps }: Props): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut(returnPath);
  const unsentCount = useAppSelector(selectUnsentCount);

  return (
    <ConfirmSheet
      title={t('accounts.signOut.title')}
      message={
        unsentCount > 0
          ? t('accounts.signOut.unsent', { count: unsentCount })
          : t('accounts.signOut.message')
      }
      confirmLabel={t(
        unsentCount > 0
          ? 'accounts.signOut.discard'
          : 'accounts.signOut.action',
      )}
      isDestructive={unsentCount > 0}
      onConfirm={signOut}
      {...sheetProps}
    />
  );
}
