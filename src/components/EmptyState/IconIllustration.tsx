import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsShort } from '../../hooks/useIsShort';
import { sizes, TONES, useTheme, type Tone } from '../../theme';
import { Icon } from '../Icon/Icon';
import { useStyles } from './EmptyState.styles';

type Props = { icon: LucideIcon; tone?: Tone };

/** A large icon inside two concentric discs. */
export function IconIllustration({ icon, tone = 'primary' }: Props): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const isShort = useIsShort();
  const { container, content } = TONES[tone];
  const fill = { backgroundColor: colors[container] };

  return (
    <View style={[styles.illustration, isShort && styles.shortDisc]}>
      <View style={[styles.outerDisc, fill]} />
      <View style={[styles.innerDisc, isShort && styles.shortDisc, fill]}>
        <Icon
          icon={icon}
          color={content}
          size={isShort ? sizes.iconLarge : sizes.tile}
        />
      </View>
    </View>
  );
}
