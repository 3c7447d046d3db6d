import type { NavigatorScreenParams } from '@react-navigation/native';

/** On a wide screen, `taskId` names the task that is open in the pane beside a list. */
export type ListParams = { taskId?: string };

export type TabParamList = {
  /** `capture` asks the capture bar to take keyboard focus. */
  Inbox: (ListParams & { capture?: string }) | undefined;
  Today: ListParams | undefined;
  Board: ListParams | undefined;
  Focus: ListParams | undefined;
  Projects: undefined;
};

export type SignedInParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Review: undefined;
  TaskDetail: { taskId: string };
  Search: ListParams | undefined;
  Project: ListParams & { projectId: string };
  Tag: ListParams & { tagId: string };
  Done: ListParams | undefined;
  Dropped: ListParams | undefined;
  HandedOff: ListParams | undefined;
  ShareProject: { projectId: string };
  AcceptInvite: { token: string };
  Settings: undefined;
  ReminderCheck: undefined;
  ConnectAssistant: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};
