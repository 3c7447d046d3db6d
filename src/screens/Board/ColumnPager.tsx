import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { COLUMN_IDS, type ColumnId } from '../../domain/boardColumns';
import { useStyles } from './BoardScreen.styles';
import { Column } from './Column';
import { BOARD_MARGIN, COLUMN_GAP } from './getBoardLayout';
import type { Pager } from './usePager';

type Props = { pager: Pager; dropColumnId: ColumnId | null };

export function ColumnPager({ pager, dropColumnId }: Props): ReactNode {
  const styles = useStyles();
  const { columnWidth, centerInset, pageOffsets } = pager.layout;

  // Phones snap to `snapToOffsets`. A browser has only `pagingEnabled`, which snaps to where each
  // child is laid out, so there the columns are laid out further left and drawn shifted back.
  const snapInset = Platform.OS === 'web' ? centerInset : 0;
  const pageFrame = { left: snapInset, width: columnWidth };
  const contentInsets = {
    marginLeft: -snapInset,
    paddingLeft: BOARD_MARGIN,
    paddingRight: BOARD_MARGIN - COLUMN_GAP + snapInset,
  };

  return (
    <Animated.ScrollView
      ref={pager.scrollRef}
      horizontal
      pagingEnabled
      snapToOffsets={pageOffsets}
      decelerationRate="fast"
      disableIntervalMomentum
      alwaysBounceHorizontal={false}
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      onScroll={pager.onScroll}
      contentContainerStyle={contentInsets}
    >
      {COLUMN_IDS.map(columnId => (
        <View key={columnId} style={[styles.page, pageFrame]}>
          <Column
            columnId={columnId}
            isDropTarget={columnId === dropColumnId}
          />
        </View>
      ))}
    </Animated.ScrollView>
  );
}
