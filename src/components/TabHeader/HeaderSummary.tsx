import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { Text } from '../Text/Text';
import { useStyles } from './TabHeader.styles';

type Props = { title: string; detail?: string | null };

/** The two lines of text in a tinted header's summary row. */
export function HeaderSummary({ title, detail }: Props): ReactNode {
  const styles = useStyles();
  const align = useIsWide() ? 'right' : undefined;

  return (
    <View style={styles.summaryTexts}>
      <Text variant="subheading" color="onPrimaryContainer" align={align}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="onPrimaryContainer" align={align}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
