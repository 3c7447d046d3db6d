import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Row } from '../../components/Row/Row';
import { useNotifierStatus } from '../../hooks/useNotifierStatus';

const DISTRIBUTORS_URL = 'https://unifiedpush.org/users/distributors/';

export function BackupRow(): ReactNode {
  const { t } = useTranslation();
  const pushStatus = useNotifierStatus('pushStatus');
  const title = t('reminders.check.backup');

  switch (pushStatus) {
    case 'ready':
      return (
        <Row
          icon={Check}
          tone="primary"
          title={title}
          value={t('reminders.check.backupReady')}
        />
      );
    case 'registering':
      return (
        <Row
          icon={RefreshCw}
          title={title}
          value={t('reminders.check.backupRegistering')}
        />
      );
    case 'noDistributor':
      return (
        <Row
          icon={CloudOff}
          title={title}
          subtitle={t('reminders.check.backupNoDistributor')}
          role="link"
          onPress={() => Linking.openURL(DISTRIBUTORS_URL)}
        />
      );
    case 'failed':
      return (
        <Row
          icon={CloudOff}
          title={title}
          subtitle={t('reminders.check.backupFailed')}
        />
      );
    case 'unavailable':
      return (
        <Row
          icon={CloudOff}
          title={title}
          subtitle={t('reminders.check.backupUnavailable')}
        />
      );
  }
}
