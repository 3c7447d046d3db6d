import { useEffect, useState, type ReactNode } from 'react';
import {
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useIsWide } from '../../hooks/useIsWide';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { durationsMs } from '../../theme';
import { ModalQueue } from './ModalQueue';
import type { SheetProps } from './Sheet';
import { useStyles } from './Sheet.styles';
import { SheetHeader } from './SheetHeader';
import { useSheetMotion } from './useSheetMotion';

/** At font scale 1. In a shorter window a fixed footer could leave no room for the content. */
const MIN_HEIGHT_FOR_FIXED_FOOTER = 480;

type Props = SheetProps & { onHidden: () => void };

export function SheetModal(props: Props): ReactNode {
  const { isVisible, keepsHeight, onClose, onHidden } = props;
  const styles = useStyles();
  const insets = useScreenInsets();
  const isWide = useIsWide();
  const { backdropStyle, panelStyle, dragGesture } = useSheetMotion(
    isVisible,
    onClose,
  );

  // The owner usually clears the sheet's data as it closes, so the exit animation shows the last visible content.
  const [visibleProps, setVisibleProps] = useState(props);
  if (isVisible && visibleProps !== props) {
    setVisibleProps(props);
  }
  const { title, children, footer } = visibleProps;
  const [bodyHeight, setBodyHeight] = useState<number>();
  const { height, fontScale } = useWindowDimensions();
  const scrollsFooter = height < MIN_HEIGHT_FOR_FIXED_FOOTER * fontScale;

  useEffect(() => {
    if (isVisible) {
      return undefined;
    }
    const timeoutId = setTimeout(onHidden, durationsMs.medium);
    return () => clearTimeout(timeoutId);
  }, [isVisible, onHidden]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        style={[styles.fill, !isVisible && styles.closing]}
      >
        <Animated.View style={[styles.backdrop, backdropStyle]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.positioner,
            isWide && styles.centered,
            { paddingTop: insets.top },
          ]}
        >
          <Animated.View
            aria-hidden={!isVisible}
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              isWide && styles.dialog,
              { paddingBottom: insets.bottom },
              panelStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <SheetHeader
                  title={title}
                  hasHandle={!isWide}
                  onClose={onClose}
                />
              </View>
            </GestureDetector>
            <ModalQueue>
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                onContentSizeChange={
                  keepsHeight
                    ? (_width, contentHeight) =>
                        setBodyHeight(Math.max(bodyHeight ?? 0, contentHeight))
                    : undefined
                }
                style={[styles.body, { height: bodyHeight }]}
                contentContainerStyle={styles.content}
              >
                {children}
                {scrollsFooter && footer}
              </ScrollView>
              {footer && !scrollsFooter ? (
                <View style={styles.footer}>{footer}</View>
              ) : null}
            </ModalQueue>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
