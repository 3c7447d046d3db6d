import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '../SectionTitle/SectionTitle';
import { Text } from '../Text/Text';
import { useStyles } from './Group.styles';

type Props = { title?: string; footnote?: string; children: ReactNode };

/** A card of rows with dividers between them. */
export function Group({ title, footnote, children }: Props): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.section}>
      {title ? <SectionTitle title={title} /> : null}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote ? (
        <Text
          variant="caption"
          color="onSurfaceVariant"
          style={styles.footnote}
        >
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}
