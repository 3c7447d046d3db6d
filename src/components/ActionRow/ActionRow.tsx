import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row, type RowProps } from '../Row/Row';
import { useStyles } from './ActionRow.styles';

/** Above this scale, trailing text leaves the title too little width. */
const MAX_INLINE_FONT_SCALE = 1.3;

/** A row whose `trailing` is a text button or label, which moves below the title at large text sizes. */
export function ActionRow({
  trailing,
  ...rowProps
}: Omit<RowProps, 'onPress'>): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  if (fontScale <= MAX_INLINE_FONT_SCALE) {
    return <Row {...rowProps} trailing={trailing} />;
  }
  return (
    <View>
      <Row {...rowProps} />
      <View style={styles.actionBelow}>{trailing}</View>
    </View>
  );
}
