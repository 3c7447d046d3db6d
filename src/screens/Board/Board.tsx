import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './BoardScreen.styles';
import { CardDragContext } from './CardDragContext';
import { ColumnPager } from './ColumnPager';
import { ColumnTabs } from './ColumnTabs';
import { DragPreview } from './DragPreview';
import { useCardDrag } from './useCardDrag';
import { useDropColumn } from './useDropColumn';
import { useEdgePaging } from './useEdgePaging';
import { usePager } from './usePager';

export function Board({ width }: { width: number }): ReactNode {
  const styles = useStyles();
  const pager = usePager(width);
  const { drag, controller, boardRef, tabsRef, pagerRef } = useCardDrag(pager);
  const { pointer } = controller;
  const dropColumnId = useDropColumn(drag, pointer, pager);
  useEdgePaging(drag, pointer, pager);

  return (
    <View ref={boardRef} collapsable={false} style={styles.board}>
      {pager.layout.isPaged && (
        <ColumnTabs ref={tabsRef} pager={pager} dropColumnId={dropColumnId} />
      )}
      <View ref={pagerRef} collapsable={false} style={styles.fill}>
        <CardDragContext value={controller}>
          <ColumnPager pager={pager} dropColumnId={dropColumnId} />
        </CardDragContext>
      </View>
      {drag && (
        <DragPreview
          drag={drag}
          pointer={pointer}
          dropColumnId={dropColumnId}
        />
      )}
    </View>
  );
}
