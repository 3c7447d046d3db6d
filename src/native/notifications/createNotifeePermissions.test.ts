import { Platform } from 'react-native';
import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { createNotifeePermissions } from './createNotifeePermissions';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual('react-native-notify-kit/jest-mock'),
);

async function getStateWith(overrides: Partial<NotificationSettings>) {
  const settings = await notifee.getNotificationSettings();
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValueOnce({ ...settings, ...overrides });
  return createNotifeePermissions().getState();
}

it.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
])(
  'maps authorization status %s to %s',
  async (authorizationStatus, expected) => {
    expect((await getStateWith({ authorizationStatus })).notifications).toBe(
      expected,
    );
  },
);

it('reports denied exact alarms only on Android', async () => {
  const { DISABLED } = AndroidNotificationSetting;

  const state = await getStateWith({
    android: { alarm: DISABLED, fullScreenIntent: DISABLED },
  });

  expect(state.areExactAlarmsAllowed).toBe(
    Platform.OS === 'android' ? false : null,
  );
});
