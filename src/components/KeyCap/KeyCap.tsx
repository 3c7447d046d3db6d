import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text/Text';
import { useStyles } from './KeyCap.styles';

export function KeyCap({ keyName }: { keyName: string }): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.keyCap}>
      <Text variant="captionBold" color="onSurfaceVariant">
        {keyName}
      </Text>
    </View>
  );
}
