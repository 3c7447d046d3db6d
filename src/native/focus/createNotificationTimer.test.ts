import notifee from 'react-native-notify-kit';
import { createFakeCoreServices } from '../../../test/services/createFakeCoreServices';
import type { LockScreenContent } from '../../domain/lockScreenContent';
import { createI18n } from '../../i18n/createI18n';
import { parseNotifeeNotification } from '../notifications/notifeeNotification';
import { createNotificationTimer } from './createNotificationTimer';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual('react-native-notify-kit/jest-mock'),
);

const { t } = createI18n(createFakeCoreServices().deviceLocale);

/** Returns the notification that was displayed, if any. */
async function showBlock(state: LockScreenContent['state']) {
  const content: LockScreenContent = {
    state,
    taskTitle: 'Write report',
    phase: 'focus',
    startEpochSec: 1_800_000_000,
    endEpochSec: 1_800_001_500,
    remainingSec: 1092,
    durationSec: 1500,
    blockNumber: 2,
  };
  await createNotificationTimer().showContent(content, t);
  return jest.mocked(notifee.displayNotification).mock.lastCall?.[0];
}

afterEach(() => jest.clearAllMocks());

it('shows a running block as an ongoing countdown that expires at its end', async () => {
  expect(await showBlock('running')).toMatchObject({
    title: 'Block 2 of 4',
    body: 'Write report',
    android: {
      ongoing: true,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: 1_800_001_500_000,
      timeoutAfter: 1_092_000,
    },
  });
});

it('shows the time of a paused block as text', async () => {
  const notification = await showBlock('paused');

  expect(notification?.title).toBe('Paused · 18:12 left');
  expect(notification?.android?.showChronometer).toBeUndefined();
});

it('removes the countdown of a finished block', async () => {
  await showBlock('finished');

  expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith(
    'focusCountdown',
  );
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

it('is not a notification that the reminder scheduler manages', async () => {
  expect(parseNotifeeNotification(await showBlock('running'))).toBeNull();
});
