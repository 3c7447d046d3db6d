import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsWide } from '../hooks/useIsWide';
import { BoardScreen } from '../screens/Board/BoardScreen';
import { FocusScreen } from '../screens/Focus/FocusScreen';
import { InboxScreen } from '../screens/Inbox/InboxScreen';
import { ProjectsScreen } from '../screens/Projects/ProjectsScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import { renderListLayout } from './ListLayout/ListLayout';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar/TabBar';
import { TabStoreProvider } from './TabStoreProvider';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();

  return (
    <Tab.Navigator
      backBehavior="history"
      screenLayout={props => (
        <TabStoreProvider>{renderListLayout(props)}</TabStoreProvider>
      )}
      screenOptions={{ headerShown: false }}
      tabBar={props => !isWide && <TabBar {...props} />}
    >
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={{ title: t('common.inbox') }}
      />
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={{ title: t('common.today') }}
      />
      <Tab.Screen
        name="Board"
        component={BoardScreen}
        options={{ title: t('common.board') }}
      />
      <Tab.Screen
        name="Focus"
        component={FocusScreen}
        options={{ title: t('common.focus') }}
      />
      <Tab.Screen
        name="Projects"
        component={ProjectsScreen}
        options={{ title: t('common.projects') }}
      />
    </Tab.Navigator>
  );
}
