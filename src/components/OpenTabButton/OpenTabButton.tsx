import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../../hooks/useOpenTab';
import { Button } from '../Button/Button';

type Props = { tabName: 'Inbox' | 'Today' | 'Projects' };

/** The way on from an empty list. */
export function OpenTabButton({ tabName }: Props): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();

  return (
    <Button
      variant="tonal"
      label={t(`common.goTo${tabName}`)}
      onPress={() => openTab(tabName)}
    />
  );
}
