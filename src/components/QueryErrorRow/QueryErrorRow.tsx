import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessageKey } from '../../services/api/getErrorMessageKey';
import { ActionRow } from '../ActionRow/ActionRow';
import { Button } from '../Button/Button';

type Props = { errorCode: string; onRetry: () => void };

/** The row of a group whose list could not be loaded. */
export function QueryErrorRow({ errorCode, onRetry }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <ActionRow
      icon={CloudOff}
      title={t('accounts.loadFailed')}
      subtitle={t(getErrorMessageKey(errorCode))}
      trailing={
        <Button
          label={t('common.tryAgain')}
          variant="text"
          size="inline"
          onPress={onRetry}
        />
      }
    />
  );
}
