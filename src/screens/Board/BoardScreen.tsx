import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { TabHeader } from '../../components/TabHeader/TabHeader';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsWide } from '../../hooks/useIsWide';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import {
  selectHasFinishedFirstPull,
  selectIsOffline,
} from '../../redux/selectors';
import { selectScheduledTaskCount } from '../../redux/selectors/boardSelectors';
import { sizes } from '../../theme';
import { Board } from './Board';
import { useStyles } from './BoardScreen.styles';
import { EmptyBoard } from './EmptyBoard';

export function BoardScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { aboveTabBar } = useScreenInsets();
  const count = useAppSelector(selectScheduledTaskCount);
  const isLoading = useAppSelector(
    state => !selectHasFinishedFirstPull(state) && !selectIsOffline(state),
  );
  const sidebarWidth = useIsWide() ? sizes.sidebar : 0;
  const estimatedWidth = useWindowDimensions().width - sidebarWidth;
  const [width, setWidth] = useState(estimatedWidth);

  const updateWidth = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden screen has no width, and must keep its page.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  };

  return (
    <View
      style={[styles.fill, { paddingBottom: aboveTabBar }]}
      onLayout={updateWidth}
    >
      <TabHeader
        isFullWidth
        title={t('common.board')}
        eyebrow={
          count > 0
            ? t('board.plannedCount', { count })
            : t('board.noPlannedCount')
        }
      />
      {count > 0 || isLoading ? <Board width={width} /> : <EmptyBoard />}
    </View>
  );
}
