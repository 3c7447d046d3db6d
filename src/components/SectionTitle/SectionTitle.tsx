import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { Text } from '../Text/Text';
import { useStyles } from './SectionTitle.styles';

type Props = { title: string; style?: StyleProp<TextStyle> };

export function SectionTitle({ title, style }: Props): ReactNode {
  const styles = useStyles();

  return (
    <Text
      role="heading"
      aria-level={2}
      variant="captionBold"
      color="onSurfaceVariant"
      style={[styles.title, style]}
    >
      {title}
    </Text>
  );
}
