import {
  useNavigation,
  useRoute,
  useScrollToTop,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type FlatList } from 'react-native';
import Animated from 'react-native-reanimated';
import {
  CAPTURE_BAR_CLEARANCE,
  CaptureBar,
  type CaptureBarHandle,
} from '../../components/CaptureBar/CaptureBar';
import { useHeaderScroll } from '../../components/TabHeader/useHeaderScroll';
import { ROW_TRANSITION } from '../../components/TaskCard/rowTransition';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import type { TabParamList } from '../../navigation/routes';
import { selectInboxTasks } from '../../redux/selectors';
import type { Task } from '../../services/generated';
import { EmptyInbox } from './EmptyInbox';
import { InboxHeader } from './InboxHeader';
import { InboxRow } from './InboxRow';
import { useStyles } from './InboxScreen.styles';

/** In viewports. A save moves every mounted row, so this is far below the default of 21. */
const WINDOW_SIZE = 5;

const renderRow = ({ item }: { item: Task }) => <InboxRow task={item} />;

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabParamList, 'Inbox'>>();
  const { params } = useRoute<RouteProp<TabParamList, 'Inbox'>>();
  const styles = useStyles();
  const { aboveTabBar } = useScreenInsets();
  const { isCollapsed, onScroll } = useHeaderScroll();
  const tasks = useAppSelector(selectInboxTasks);
  const listRef = useRef<FlatList<Task>>(null);
  const captureBarRef = useRef<CaptureBarHandle>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    if (params?.capture) {
      captureBarRef.current?.focus();
      navigation.setParams({ capture: undefined });
    }
  }, [params?.capture, navigation]);

  return (
    <View style={styles.screen}>
      <InboxHeader isCollapsed={isCollapsed} />
      <Animated.FlatList
        ref={listRef}
        data={tasks}
        renderItem={renderRow}
        ListEmptyComponent={EmptyInbox}
        itemLayoutAnimation={ROW_TRANSITION}
        windowSize={WINDOW_SIZE}
        // A browser would also dismiss the keyboard on the scroll that follows a save.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        keyboardShouldPersistTaps="handled"
        onScroll={onScroll}
        contentContainerStyle={[
          styles.list,
          { paddingBottom: aboveTabBar + CAPTURE_BAR_CLEARANCE },
        ]}
      />
      <CaptureBar
        ref={captureBarRef}
        draftKey="inbox"
        placeholder={t('capture.placeholder')}
        bottomInset={aboveTabBar}
        onSaved={() => listRef.current?.scrollToOffset({ offset: 0 })}
      />
    </View>
  );
}
