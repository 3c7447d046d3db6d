import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { sizes } from '../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './ErrorText.styles';

type Props = { message: string };

export function ErrorText({ message }: Props): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <View accessible role="alert" style={styles.row}>
      <Icon icon={CircleAlert} color="error" size={sizes.iconMedium} />
      <Text variant="eyebrow" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}
