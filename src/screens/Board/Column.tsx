import { memo, useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ListRenderItem } from 'react-native';
import Animated from 'react-native-reanimated';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle';
import { ROW_TRANSITION } from '../../components/TaskCard/rowTransition';
import { SCHEDULE_APPEARANCES } from '../../components/WhenSheet/scheduleAppearances';
import { isHeadingId, type ColumnId } from '../../domain/boardColumns';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectColumnRowKeys } from '../../redux/selectors/boardSelectors';
import { useStyles } from './Column.styles';
import { ColumnHeader } from './ColumnHeader';
import { DraggableCard } from './DraggableCard';
import { EmptyColumn } from './EmptyColumn';

/** Every mounted row below a change is animated, so a longer column would drop frames. */
const MAX_ANIMATED_ROW_COUNT = 20;
/** In viewports. Four lists are mounted at once. */
const WINDOW_SIZE = 5;

const getRowKey = (rowKey: string) => rowKey;

type Props = { columnId: ColumnId; width: number; isDropTarget: boolean };

export const Column = memo(function Column({
  columnId,
  width,
  isDropTarget,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const rowKeys = useAppSelector(state => selectColumnRowKeys(state, columnId));

  const renderRow = useCallback<ListRenderItem<string>>(
    ({ item: rowKey }) =>
      isHeadingId(rowKey) ? (
        <SectionTitle
          title={t(`board.heading.${rowKey}`)}
          style={styles.heading}
        />
      ) : (
        <DraggableCard taskId={rowKey} columnId={columnId} />
      ),
    [columnId, styles, t],
  );

  return (
    <View
      role="region"
      aria-label={t(SCHEDULE_APPEARANCES[columnId].titleKey)}
      style={[styles.column, { width }, isDropTarget && styles.dropTarget]}
    >
      <ColumnHeader columnId={columnId} />
      <Animated.FlatList
        data={rowKeys}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        itemLayoutAnimation={
          rowKeys.length <= MAX_ANIMATED_ROW_COUNT ? ROW_TRANSITION : undefined
        }
        windowSize={WINDOW_SIZE}
        // Android would detach a dragged card, and end its gesture, once its column is off screen.
        removeClippedSubviews={false}
        ListEmptyComponent={<EmptyColumn columnId={columnId} />}
        contentContainerStyle={styles.rows}
      />
    </View>
  );
});
