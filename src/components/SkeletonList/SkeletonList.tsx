import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from './SkeletonList.styles';

const ROWS = [
  { width: '70%', opacity: 1 },
  { width: '85%', opacity: 0.75 },
  { width: '55%', opacity: 0.5 },
  { width: '75%', opacity: 0.25 },
] as const;

/** The outline of a task list, shown until the first pull has finished. */
export function SkeletonList(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {ROWS.map(({ width, opacity }) => (
        <View key={width} style={[styles.card, { opacity }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </View>
      ))}
    </View>
  );
}
