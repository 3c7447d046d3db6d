import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, useTheme, type Tone } from '../../theme';
import { Text } from '../Text/Text';
import { useStyles } from './Avatar.styles';

type Props = { name: string; tone?: Tone };

export function Avatar({ name, tone = 'primary' }: Props): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { container, content } = TONES[tone];
  const [initial = ''] = Array.from(name.trim());

  return (
    <View
      aria-hidden
      style={[styles.avatar, { backgroundColor: colors[container] }]}
    >
      <Text variant="button" color={content} allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
