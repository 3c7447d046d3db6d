import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, useTheme, type Tone } from '../../theme';
import { Icon } from '../Icon/Icon';
import { useStyles } from './IconTile.styles';

type Props = { icon: LucideIcon; tone?: Tone };

export function IconTile({ icon, tone = 'neutral' }: Props): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { container, content } = TONES[tone];

  return (
    <View style={[styles.tile, { backgroundColor: colors[container] }]}>
      <Icon icon={icon} color={content} />
    </View>
  );
}
