import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { useStyles } from './Sheet.styles';

type Props = { title: string; hasHandle: boolean; onClose: () => void };

export function SheetHeader({ title, hasHandle, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.header}>
      {hasHandle && <View style={styles.handle} />}
      <View style={styles.titleRow}>
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          numberOfLines={3}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton
          icon={X}
          label={t('common.close')}
          variant="plain"
          onPress={onClose}
        />
      </View>
    </View>
  );
}
