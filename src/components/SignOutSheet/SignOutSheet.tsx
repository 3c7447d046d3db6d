import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRuntime } from '../../hooks/useRuntime';
import { selectUnsentCount } from '../../redux/selectors';
import { signOut } from '../../redux/thunks';
import { ConfirmSheet } from '../ConfirmSheet/ConfirmSheet';

type Props = {
  isVisible: boolean;
  onClose: () => void;
  /** The link to open after the next sign-in. */
  returnPath?: string;
};

export function SignOutSheet({ returnPath, ...sheetProps }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { links, services } = useRuntime();
  const unsentCount = useAppSelector(selectUnsentCount);

  const confirmSignOut = () => {
    if (returnPath) {
      links.deferPath(returnPath);
    }
    dispatch(signOut()).catch(error =>
      services.logError('Signing out failed', error),
    );
  };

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
      onConfirm={confirmSignOut}
      {...sheetProps}
    />
  );
}
