import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { KeyCap } from '../../components/KeyCap/KeyCap';
import { useIsWide } from '../../hooks/useIsWide';
import { useStyles } from './ReviewChoices.styles';

/** Shows a choice's key at the end of its button, in a desktop browser. */
export function ShortcutHint({ keyName }: { keyName: string }): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();

  if (!isWide || Platform.OS !== 'web') {
    return null;
  }
  return (
    <View aria-hidden style={styles.shortcutHint}>
      <KeyCap keyName={keyName} />
    </View>
  );
}
