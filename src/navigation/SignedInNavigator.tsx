import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AcceptInviteScreen } from '../screens/AcceptInvite/AcceptInviteScreen';
import { ChangePasswordScreen } from '../screens/ChangePassword/ChangePasswordScreen';
import { ConnectAssistantScreen } from '../screens/ConnectAssistant/ConnectAssistantScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { ProjectScreen } from '../screens/Project/ProjectScreen';
import { ReminderCheckScreen } from '../screens/ReminderCheck/ReminderCheckScreen';
import { ReviewScreen } from '../screens/Review/ReviewScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { ShareProjectScreen } from '../screens/ShareProject/ShareProjectScreen';
import { StatusListScreen } from '../screens/StatusList/StatusListScreen';
import { TagScreen } from '../screens/Tag/TagScreen';
import { TaskDetailScreen } from '../screens/TaskDetail/TaskDetailScreen';
import { renderListLayout } from './ListLayout/ListLayout';
import type { SignedInParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<SignedInParamList>();

export const SignedInNavigator = memo(function SignedInNavigator(): ReactNode {
  const { t } = useTranslation();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {/* Not a native modal, which would cover toasts and block sheets. The edge swipe would compete with the card swipe. */}
      <Stack.Screen
        name="Review"
        component={ReviewScreen}
        options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
      />
      <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
      <Stack.Group screenLayout={renderListLayout}>
        <Stack.Screen
          name="Search"
          component={SearchScreen}
          options={{ title: t('common.search') }}
        />
        <Stack.Screen name="Project" component={ProjectScreen} />
        <Stack.Screen name="Tag" component={TagScreen} />
        <Stack.Screen name="Done" component={StatusListScreen} />
        <Stack.Screen name="Dropped" component={StatusListScreen} />
        <Stack.Screen name="HandedOff" component={StatusListScreen} />
      </Stack.Group>
      <Stack.Screen name="ShareProject" component={ShareProjectScreen} />
      <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
      <Stack.Group screenOptions={{ title: t('common.settings') }}>
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="ReminderCheck" component={ReminderCheckScreen} />
        <Stack.Screen
          name="ConnectAssistant"
          component={ConnectAssistantScreen}
        />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
});
