import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { sizes, TONES, useTheme, type Tone } from '../../theme';
import { Icon } from '../Icon/Icon';
import { useStyles } from './EmptyState.styles';

type Props = { icon: LucideIcon; tone?: Tone };

/** A large icon inside two concentric discs. */
export function IconIllustration({ icon, tone = 'primary' }: Props): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { container, content } = TONES[tone];
  const fill = { backgroundColor: colors[container] };

  return (
    <View style={styles.illustration}>
      <View style={[styles.outerDisc, fill]} />
      <View style={[styles.innerDisc, fill]}>
        <Icon icon={icon} color={content} size={sizes.tile} />
      </View>
    </View>
  );
}
