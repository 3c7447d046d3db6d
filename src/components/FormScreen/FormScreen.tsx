import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StackScreen } from '../StackScreen/StackScreen';
import { Text } from '../Text/Text';
import { useStyles } from './FormScreen.styles';

type Props = { title: string; message: ReactNode; children: ReactNode };

/** A pushed screen with a large title above a short form. */
export function FormScreen({ title, message, children }: Props): ReactNode {
  const styles = useStyles();

  return (
    <StackScreen>
      <View style={styles.form}>
        <View style={styles.texts}>
          <Text role="heading" aria-level={1} variant="title">
            {title}
          </Text>
          <Text color="onSurfaceVariant">{message}</Text>
        </View>
        {children}
      </View>
    </StackScreen>
  );
}
