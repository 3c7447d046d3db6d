import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, useTheme, type Tone } from '../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './Notice.styles';

type Props = {
  icon: LucideIcon;
  message: string;
  title?: string;
  tone?: Tone;
  /** An action below the text. */
  children?: ReactNode;
};

export function Notice({
  icon,
  title,
  message,
  tone = 'warning',
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { container, content } = TONES[tone];

  return (
    <View style={[styles.notice, { backgroundColor: colors[container] }]}>
      <View style={styles.row}>
        <Icon icon={icon} color={content} />
        <View style={styles.texts}>
          {title ? (
            <Text variant="button" color={content}>
              {title}
            </Text>
          ) : null}
          <Text variant="value" color={content}>
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
