import type { LinkingOptions } from '@react-navigation/native';
import type { SignedInParamList } from './routes';

export const linking = {
  prefixes: [],
  // On a phone, links arrive through LinkQueue, which also holds them until the user has signed in.
  getInitialURL: () => null,
  subscribe: () => undefined,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Inbox: 'inbox',
          Today: 'today',
          Board: 'board',
          Focus: 'focus',
          Projects: 'projects',
        },
      },
      Review: 'review',
      TaskDetail: 'tasks/:taskId',
      Search: 'search',
      Project: 'projects/:projectId',
      Tag: 'tags/:tagId',
      Done: 'done',
      Dropped: 'dropped',
      HandedOff: 'handed-off',
      ShareProject: 'projects/:projectId/share',
      AcceptInvite: 'invite/:token',
      Settings: 'settings',
      ReminderCheck: 'settings/reminders',
      ConnectAssistant: 'settings/assistants/new',
      ChangePassword: 'settings/password',
      DeleteAccount: 'settings/delete-account',
    },
  },
} satisfies LinkingOptions<SignedInParamList>;
