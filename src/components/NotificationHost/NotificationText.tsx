import type { ReactNode } from 'react';
import { View } from 'react-native';
import { sizes } from '../../theme';
import { AppIcon } from '../Sunrise/AppIcon';
import { Text } from '../Text/Text';
import { useStyles } from './NotificationHost.styles';

type Props = { title: string; body: string };

/** The app icon beside a title and a body, as on the Lock Screen. */
export function NotificationText({ title, body }: Props): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.notification}>
      <AppIcon size={sizes.touchTarget} />
      <View style={styles.fill}>
        <Text variant="button" numberOfLines={2}>
          {title}
        </Text>
        {body ? (
          <Text variant="value" color="onSurfaceVariant" numberOfLines={2}>
            {body}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
