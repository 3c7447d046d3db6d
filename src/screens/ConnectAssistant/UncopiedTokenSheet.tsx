import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet/ConfirmSheet';

/** Asks before a button, Android back or the edge swipe discards a token that was never copied. */
export function UncopiedTokenSheet({
  isTokenCopied,
}: {
  isTokenCopied: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(!isTokenCopied, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={t('accounts.connect.leaveTitle')}
      message={t('accounts.connect.leaveMessage')}
      confirmLabel={t('accounts.connect.leaveConfirm')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
