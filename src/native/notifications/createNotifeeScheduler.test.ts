import { Linking, Platform } from 'react-native';
import notifee, {
  EventType,
  TriggerType,
  type Notification,
} from 'react-native-notify-kit';
import { flushPromises } from '../../../test/flushPromises';
import type { NotificationContent } from '../../notify/Scheduler';
import { createNotifeeScheduler } from './createNotifeeScheduler';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual('react-native-notify-kit/jest-mock'),
);

const mockedNotifee = jest.mocked(notifee);
const FIRE_AT_MS = 1_900_000_000_000;
const content: NotificationContent = {
  kind: 'reminder',
  notificationId: 'task-1',
  occurrenceKey: 'task-1:1900000000',
  title: 'Fix <b> & <i>',
  body: 'Home',
  taskId: 'task-1',
};

async function createScheduler() {
  const scheduler = createNotifeeScheduler();
  await scheduler.setLabels({
    actions: { done: 'Done', snooze: 'In 10 min', tomorrow: 'Tomorrow' },
    channels: {
      reminders: 'Reminders',
      summary: 'Summary',
      focus: 'Focus',
      sharing: 'Sharing',
    },
  });
  return scheduler;
}

async function scheduleContent(): Promise<Notification> {
  await (
    await createScheduler()
  ).schedule({ ...content, fireAtMs: FIRE_AT_MS });
  return mockedNotifee.createTriggerNotification.mock.lastCall![0];
}

function subscribe() {
  const listener = { onDelivered: jest.fn(), onResponse: jest.fn() };
  createNotifeeScheduler().subscribe(listener);
  return {
    listener,
    emitEvent: mockedNotifee.onBackgroundEvent.mock.lastCall![0],
  };
}

beforeEach(() => jest.clearAllMocks());

it('schedules a timestamp trigger under the notification id', async () => {
  await scheduleContent();

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'task-1' }),
    expect.objectContaining({
      type: TriggerType.TIMESTAMP,
      timestamp: FIRE_AT_MS,
    }),
  );
});

it('sets the default sound on the notification and on its channel', async () => {
  const notification = await scheduleContent();

  expect(notification).toMatchObject({
    ios: { sound: 'default' },
    android: { channelId: 'reminders' },
  });
  expect(mockedNotifee.createChannels.mock.lastCall?.[0][0]).toMatchObject({
    id: 'reminders',
    sound: 'default',
  });
});

it('escapes HTML in the title only on Android', async () => {
  const { title } = await scheduleContent();

  expect(title).toBe(
    Platform.select({
      android: 'Fix &lt;b&gt; &amp; &lt;i&gt;',
      ios: 'Fix <b> & <i>',
    }),
  );
});

it('runs Android buttons headless and opens the app for iOS buttons', async () => {
  const notification = await scheduleContent();

  expect(notification.android?.actions?.[0]).toEqual({
    title: 'Done',
    pressAction: { id: 'done' },
  });
  expect(
    mockedNotifee.setNotificationCategories.mock.lastCall?.[0][0]?.actions?.[0],
  ).toEqual({ id: 'done', title: 'Done', foreground: true });
});

it('lists a scheduled notification with its original text', async () => {
  const notification = await scheduleContent();
  mockedNotifee.getTriggerNotifications.mockResolvedValueOnce([
    {
      notification,
      trigger: { type: TriggerType.TIMESTAMP, timestamp: FIRE_AT_MS },
    },
  ]);

  expect(await createNotifeeScheduler().listScheduled()).toEqual([
    { ...content, fireAtMs: FIRE_AT_MS },
  ]);
});

it('lists a decrypted APNs alert and leaves out the focus countdown', async () => {
  const { title, body, kind, occurrenceKey } = content;
  const trigger = {
    type: TriggerType.TIMESTAMP,
    timestamp: FIRE_AT_MS,
  } as const;
  mockedNotifee.getDisplayedNotifications.mockResolvedValueOnce([
    {
      trigger,
      notification: {
        id: 'task-1',
        title,
        body,
        data: { kind, occurrenceKey, taskId: 'task-1' },
      },
    },
    { trigger, notification: { id: 'focus-countdown', title: 'Focus' } },
  ]);

  expect(await createNotifeeScheduler().listDisplayed()).toEqual([content]);
});

it('reports a delivery', async () => {
  const { listener, emitEvent } = subscribe();

  await emitEvent({
    type: EventType.DELIVERED,
    detail: { notification: await scheduleContent() },
  });

  expect(listener.onDelivered.mock.calls).toEqual([[content]]);
});

it('reports a button press in the background', async () => {
  const { listener, emitEvent } = subscribe();
  const detail = {
    notification: await scheduleContent(),
    pressAction: { id: 'snooze' },
  };

  await emitEvent({ type: EventType.ACTION_PRESS, detail });

  expect(listener.onResponse.mock.calls).toEqual([
    [{ action: 'snooze', notification: content }],
  ]);
});

it('reports once a launch tap that is both an event and the initial notification', async () => {
  const detail = {
    notification: await scheduleContent(),
    pressAction: { id: 'default' },
  };
  mockedNotifee.getInitialNotification.mockResolvedValueOnce(detail);
  const { listener, emitEvent } = subscribe();

  await emitEvent({ type: EventType.PRESS, detail });
  await flushPromises();

  expect(listener.onResponse.mock.calls).toEqual([
    [{ action: 'open', notification: content }],
  ]);
});

it('opens the link of the tapped focus countdown', async () => {
  const notification = {
    id: 'focus-countdown',
    data: { url: 'sunup://focus' },
  };

  await subscribe().emitEvent({
    type: EventType.PRESS,
    detail: { notification },
  });

  expect(Linking.openURL).toHaveBeenCalledWith('sunup://focus');
});
