import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { COLUMN_IDS, type ColumnId } from '../../domain/boardColumns';
import { useStyles } from './BoardScreen.styles';
import { Column } from './Column';
import type { Pager } from './usePager';

type Props = { pager: Pager; dropColumnId: ColumnId | null };

export function ColumnPager({ pager, dropColumnId }: Props): ReactNode {
  const styles = useStyles();
  const { isPaged, columnWidth, pageOffsets } = pager.layout;

  // Phones snap to `snapToOffsets`. A browser has only `pagingEnabled`, which snaps to the start of
  // each child, so a spacer starts at each offset and a negative margin puts the columns over them.
  const spacerWidths = pageOffsets
    .slice(1)
    .map((offset, index) => offset - (pageOffsets[index] ?? 0));
  const marginLeft = -Math.max(...pageOffsets);

  return (
    <Animated.ScrollView
      ref={pager.scrollRef}
      tabIndex={isPaged ? 0 : undefined}
      horizontal
      pagingEnabled
      snapToOffsets={pageOffsets}
      decelerationRate="fast"
      disableIntervalMomentum
      alwaysBounceHorizontal={false}
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      onScroll={pager.onScroll}
    >
      {spacerWidths.map((width, index) => (
        <View key={index} style={{ width }} />
      ))}
      <View style={[styles.columns, { marginLeft }]}>
        {COLUMN_IDS.map(columnId => (
          <Column
            key={columnId}
            columnId={columnId}
            width={columnWidth}
            isDropTarget={columnId === dropColumnId}
          />
        ))}
      </View>
    </Animated.ScrollView>
  );
}
