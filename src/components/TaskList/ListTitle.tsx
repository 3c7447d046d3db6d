import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text/Text';
import { useStyles } from './TaskList.styles';

type Props = { title: string; subtitle?: string; trailing?: ReactNode };

/** The large title above a `TaskList`. It also names the browser tab. */
export function ListTitle({ title, subtitle, trailing }: Props): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          aria-level={1}
          variant="title"
          style={styles.title}
        >
          {title}
        </Text>
        {trailing}
      </View>
      {subtitle ? (
        <Text variant="eyebrow" color="onSurfaceVariant">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
