import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useServices } from '../../hooks/useServices';
import { ACTION_WIDTH, useStyles } from './SwipeableRow.styles';
import { SwipeActionButton, type SwipeAction } from './SwipeActionButton';

type Props = {
  actions: readonly SwipeAction[];
  /** The row closes when this becomes false. */
  canStayOpen: boolean;
  onSwipeStart: () => void;
  /** `isRevealed` is true while any part of the actions shows. */
  children: (isRevealed: boolean) => ReactNode;
};

/** Reveals `actions` on a left swipe. A tap on the open row closes it. */
export function SwipeableRow({
  actions,
  canStayOpen,
  onSwipeStart,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { claimPointer } = useServices();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // Covered buttons are not mounted: the keyboard and screen readers would reach them.
  const [areActionsMounted, setAreActionsMounted] = useState(false);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (isOpen && !canStayOpen) {
      swipeableRef.current?.close();
    }
  }, [isOpen, canStayOpen]);

  const renderActions = () => (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {areActionsMounted &&
        actions.map(action => (
          <SwipeActionButton
            key={action.name}
            {...action}
            onPress={() => {
              swipeableRef.current?.close();
              action.onPress();
            }}
          />
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={8}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => {
        claimPointer();
        setAreActionsMounted(true);
        onSwipeStart();
      }}
      onSwipeableCloseStartDrag={claimPointer}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableClose={() => {
        setIsOpen(false);
        setAreActionsMounted(false);
      }}
      containerStyle={styles.container}
    >
      {children(areActionsMounted)}
      {/* In a browser, Swipeable lets the closing tap through to the row. */}
      {isOpen && <View style={StyleSheet.absoluteFill} />}
    </Swipeable>
  );
}
