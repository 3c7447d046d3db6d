import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useComposedEventHandler,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
} from 'react-native-reanimated';
import { useServices } from '../../hooks/useServices';
import { ReorderableCell } from './ReorderableCell';
import { useStyles } from './ReorderableList.styles';
import { ReorderContext, type ReorderState } from './ReorderContext';
import { useAutoScroll, WINDOW_SIZE } from './useAutoScroll';
import { useDragValues } from './useDragValues';

// Animated.FlatList does not accept a CellRendererComponent.
const AnimatedFlatList = Animated.createAnimatedComponent(FlatList<string>);

const getRowKey = (rowKey: string) => rowKey;

type Rows = {
  rowKeys: readonly string[];
  /** Only the rows before this index can be dragged or passed. */
  reorderableCount: number;
};

type Props = Rows &
  Omit<FlatListProps<string>, 'data' | 'onScroll'> & {
    listRef: AnimatedRef<FlatList<string>>;
    /** The height of the bars that cover the bottom of the list. */
    bottomInset: number;
    /** Not called during a drag: a header that collapsed would move the list under the pointer. */
    onScroll: ScrollHandlerProcessed;
    onMove: (rowKey: string, toIndex: number) => void;
  };

/** A virtualised list whose rows, of any height, are reordered by a long press and a drag. */
export function ReorderableList({
  rowKeys,
  reorderableCount,
  listRef,
  bottomInset,
  contentContainerStyle,
  onScroll,
  onMove,
  ...listProps
}: Props): ReactNode {
  const styles = useStyles();
  const { claimPointer, playHaptic } = useServices();
  const [dropCount, setDropCount] = useState(0);
  // A drag refers to rows by index, so a change from another device waits until the drop.
  const [frozenRows, setFrozenRows] = useState<Rows | null>(null);
  const isDragging = frozenRows !== null;
  const rows = useMemo(
    () => frozenRows ?? { rowKeys, reorderableCount },
    [frozenRows, rowKeys, reorderableCount],
  );

  const scrollOffset = useSharedValue(0);
  const trackScrollOffset = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
  });
  const trackAndForwardScroll = useComposedEventHandler([
    trackScrollOffset,
    onScroll,
  ]);

  const dragValues = useDragValues(scrollOffset, rows.reorderableCount);
  const { viewportRef, onContentSizeChange } = useAutoScroll({
    listRef,
    dragValues,
    isDragging,
    bottomInset,
  });

  const reorderState = useMemo<ReorderState>(
    () => ({
      ...dragValues,
      dropCount,
      reorderableCount: rows.reorderableCount,
      onDragStart: () => {
        claimPointer();
        playHaptic('impact');
        setFrozenRows(rows);
      },
      onDrop: (fromIndex, toIndex) => {
        const rowKey = rows.rowKeys[fromIndex];
        setFrozenRows(null);
        setDropCount(dropCount + 1);
        if (rowKey !== undefined && toIndex !== fromIndex) {
          onMove(rowKey, toIndex);
        }
      },
    }),
    [claimPointer, dragValues, dropCount, onMove, playHaptic, rows],
  );

  return (
    <ReorderContext value={reorderState}>
      <Animated.View
        ref={viewportRef}
        collapsable={false}
        style={styles.viewport}
      >
        <AnimatedFlatList
          {...listProps}
          ref={listRef}
          data={rows.rowKeys}
          keyExtractor={getRowKey}
          CellRendererComponent={ReorderableCell}
          windowSize={WINDOW_SIZE}
          // Android would clip a dragged row once its original frame has scrolled out of view.
          removeClippedSubviews={false}
          scrollEventThrottle={1}
          onScroll={isDragging ? trackScrollOffset : trackAndForwardScroll}
          onContentSizeChange={onContentSizeChange}
          contentContainerStyle={[
            contentContainerStyle,
            { paddingBottom: bottomInset },
          ]}
        />
      </Animated.View>
    </ReorderContext>
  );
}
