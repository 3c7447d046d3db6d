import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ConfirmSheet/ConfirmSheet';
import { useSignOut } from './useSignOut';
import { useSignOutWarning } from './useSignOutWarning';

type Props = {
  isVisible: boolean;
  onClose: () => void;
  /** The link to open after the next sign-in. */
  returnPath?: string;
};

export function SignOutSheet({ returnPath, ...sheetProps }: Props): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut(returnPath);
  const warning = useSignOutWarning();

  return (
    <ConfirmSheet
      title={t('accounts.signOut.title')}
      message={warning ?? t('accounts.signOut.message')}
      confirmLabel={t(
        warning ? 'accounts.signOut.discard' : 'accounts.signOut.action',
      )}
      isDestructive={warning !== null}
      onConfirm={signOut}
      {...sheetProps}
    />
  );
}
