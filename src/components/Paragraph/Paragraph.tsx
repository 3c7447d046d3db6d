import type { ReactNode } from 'react';
import { Text } from '../Text/Text';
import { useStyles } from './Paragraph.styles';

/** Explanatory text, inset to line up with sheet and section titles. */
export function Paragraph({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();

  return (
    <Text color="onSurfaceVariant" style={styles.paragraph}>
      {children}
    </Text>
  );
}
