import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/TabHeader/TabHeader';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabHeader
      isTinted
      eyebrow={t('common.appName')}
      title={t('common.inbox')}
    />
  );
}
