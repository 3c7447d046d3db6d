import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { spacing } from '../../theme';
import { StackHeader, type StackHeaderProps } from '../StackHeader/StackHeader';
import { useStyles } from './StackScreen.styles';

type Props = StackHeaderProps & {
  children: ReactNode;
  /** The screen's main action; it stays at the bottom and rises with the keyboard. */
  footer?: ReactNode;
};

/** A pushed screen: header, scrolling content that keeps the focused input visible, and a footer. */
export function StackScreen({
  children,
  footer,
  ...headerProps
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useScreenInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <StackHeader {...headerProps} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? spacing.lg : insets.bottom },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom - spacing.sm }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
