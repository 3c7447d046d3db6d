import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessageKey } from '../../services/api/getErrorMessageKey';
import { IconButton } from '../IconButton/IconButton';
import { Row } from '../Row/Row';

type Props = { errorCode: string; onRetry: () => void };

/** The row of a group whose list could not be loaded. */
export function QueryErrorRow({ errorCode, onRetry }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Row
      icon={CloudOff}
      title={t('accounts.loadFailed')}
      subtitle={t(getErrorMessageKey(errorCode))}
      trailing={
        <IconButton
          icon={RotateCw}
          label={t('common.tryAgain')}
          variant="tonal"
          onPress={onRetry}
        />
      }
    />
  );
}
