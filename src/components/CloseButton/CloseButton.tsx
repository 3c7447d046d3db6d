import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton/IconButton';

type Props = { onPress: () => void };

/** Replaces the back button in a `StackHeader`. */
export function CloseButton({ onPress }: Props): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon={X} label={t('common.close')} onPress={onPress} />;
}
