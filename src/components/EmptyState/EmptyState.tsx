import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsShort } from '../../hooks/useIsShort';
import type { Tone } from '../../theme';
import { SunriseIllustration } from '../Sunrise/SunriseIllustration';
import { Text } from '../Text/Text';
import { useStyles } from './EmptyState.styles';
import { IconIllustration } from './IconIllustration';

type Props = {
  title: string;
  message?: string;
  /** Replaces the sunrise illustration. */
  icon?: LucideIcon;
  tone?: Tone;
  /** The next action. */
  children?: ReactNode;
};

export function EmptyState({
  title,
  message,
  icon,
  tone,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const isShort = useIsShort();

  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      {icon ? (
        <IconIllustration icon={icon} tone={tone} />
      ) : (
        <SunriseIllustration />
      )}
      <View style={styles.texts}>
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="onSurfaceVariant" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
