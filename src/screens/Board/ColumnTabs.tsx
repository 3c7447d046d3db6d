import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type HostInstance } from 'react-native';
import { Chip } from '../../components/Chip/Chip';
import { SCHEDULE_APPEARANCES } from '../../components/WhenSheet/scheduleAppearances';
import { COLUMN_IDS, type ColumnId } from '../../domain/boardColumns';
import { useWrapDetection } from '../../hooks/useWrapDetection';
import { useStyles } from './BoardScreen.styles';
import type { Pager } from './usePager';

type Props = {
  /** Receives the view whose children are the tabs. */
  ref: Ref<HostInstance>;
  pager: Pager;
  dropColumnId: ColumnId | null;
};

/** The tabs wrap instead of scrolling, because each is also a drop target. */
export function ColumnTabs({ ref, pager, dropColumnId }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWrapped, onItemLayout } = useWrapDetection();

  return (
    <View
      ref={ref}
      role="tablist"

      style={styles.tabs}
    >
      {COLUMN_IDS.map((columnId, index) => (
        <Chip
          key={columnId}
          role="tab"
          aria-selected={index === pager.pageIndex}
          label={t(SCHEDULE_APPEARANCES[columnId].titleKey)}
          tone={index === pager.pageIndex ? 'primary' : 'neutral'}
          isFilled={columnId === dropColumnId}
          style={[styles.tab, isWrapped && styles.wrappedTab]}
          onLayout={onItemLayout}
          onPress={() => pager.scrollToPage(index)}
        />
      ))}
    </View>
  );
}
