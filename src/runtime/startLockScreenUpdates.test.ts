import { buildFocusSession, buildTask } from '../../test/factories';
import { flushPromises } from '../../test/flushPromises';
import { createFakeServices } from '../../test/services/createFakeServices';
import { TEST_NOW } from '../../test/services/FakeClock';
import { signInWithSeed } from '../../test/startCoreRuntime';
import type { AppThunk } from '../redux/store';
import { completeTask, signOut, updateTask } from '../redux/thunks';
import { pauseTimer, stopTimer } from '../redux/thunks/focusThunks';
import type { ActivityTokenRequest } from '../services/generated';
import { startAppRuntime } from './startAppRuntime';

const START_EPOCH_SEC = TEST_NOW.getTime() / 1000;
const task = buildTask({ title: 'Write report' });
const session = buildFocusSession({ taskId: task.id, completedFocusCount: 1 });

async function startPhoneInBlock({ isForeground = true } = {}) {
  const services = createFakeServices();
  services.appState.setForeground(isForeground);
  const runtime = startAppRuntime(services);
  const user = await signInWithSeed(runtime, services.server, {
    tasks: [task],
    focusSessions: [session],
  });
  const dispatch = async (thunk: AppThunk<unknown>) => {
    await runtime.store.dispatch(thunk);
    await flushPromises();
  };
  const listSentTokens = () =>
    services.server.requests
      .filter(({ path }) => path.endsWith('/activity-token'))
      .map(({ body }) => (body as ActivityTokenRequest).activityPushToken);
  return { ...services, services, runtime, user, dispatch, listSentTokens };
}

describe('the Live Activity', () => {
  it('shows the stored time range of a running block', async () => {
    const { liveActivityModule } = await startPhoneInBlock();

    expect(liveActivityModule.activity).toEqual({
      taskTitle: 'Write report',
      pushToken: null,
      phase: 'focus',
      state: 'running',
      startEpochSec: START_EPOCH_SEC,
      endEpochSec: START_EPOCH_SEC + 1500,
      remainingSec: 1500,
      durationSec: 1500,
      blockNumber: 2,
    });
  });

  it('shows the remaining time of a paused block', async () => {
    const { liveActivityModule, clock, dispatch } = await startPhoneInBlock();
    clock.advanceBy(600_000);

    await dispatch(pauseTimer());

    expect(liveActivityModule.activity).toMatchObject({
      state: 'paused',
      remainingSec: 900,
    });
  });

  it('keeps the time range and number of a block that has ended', async () => {
    const { liveActivityModule, clock } = await startPhoneInBlock();

    clock.advanceBy(3_600_000);
    await flushPromises();

    expect(liveActivityModule.activity).toMatchObject({
      state: 'finished',
      startEpochSec: START_EPOCH_SEC,
      endEpochSec: START_EPOCH_SEC + 1500,
      blockNumber: 2,
    });
  });

  it('is not started for a block that has ended', async () => {
    const { liveActivityModule, clock, appState } = await startPhoneInBlock({
      isForeground: false,
    });
    clock.advanceBy(3_600_000);

    appState.setForeground(true);
    await flushPromises();

    expect(liveActivityModule.activity).toBeNull();
  });

  it('starts in the foreground after iOS refused it in the background', async () => {
    const { liveActivityModule, appState } = await startPhoneInBlock({
      isForeground: false,
    });

    appState.setForeground(true);
    await flushPromises();

    expect(liveActivityModule.activity?.state).toBe('running');
  });

  it('drops the title of a completed task', async () => {
    const { liveActivityModule, dispatch } = await startPhoneInBlock();

    await dispatch(completeTask(task.id));

    expect(liveActivityModule.activity).toMatchObject({
      taskTitle: null,
      state: 'running',
    });
  });

  it('is updated in the background even though its title is out of date', async () => {
    const { liveActivityModule, appState, dispatch } =
      await startPhoneInBlock();
    appState.setForeground(false);
    await dispatch(updateTask(task.id, { title: 'Send report' }));

    await dispatch(pauseTimer());

    expect(liveActivityModule.activity).toMatchObject({
      taskTitle: 'Write report',
      state: 'paused',
    });
  });

  it('ends when another device stops the timer', async () => {
    const { liveActivityModule, server, user } = await startPhoneInBlock();

    server.applyRemoteMutation(user, {
      type: 'focusSession.update',
      targetId: session.id,
      fields: { state: 'stopped', endsAt: null },
    });
    await flushPromises();

    expect(liveActivityModule.activity).toBeNull();
  });

  it('ends at sign-out', async () => {
    const { liveActivityModule, dispatch } = await startPhoneInBlock();

    await dispatch(signOut());

    expect(liveActivityModule.activity).toBeNull();
  });

  it('is not replaced by an app restart', async () => {
    const { liveActivityModule, runtime, services } = await startPhoneInBlock();
    runtime.stop();
    liveActivityModule.issuePushToken('a1b2');

    startAppRuntime(services);
    await flushPromises();

    expect(liveActivityModule.activity?.pushToken).toBe('a1b2');
  });
});

describe('the activity push token', () => {
  it('is sent to the server once', async () => {
    const { liveActivityModule, dispatch, listSentTokens } =
      await startPhoneInBlock();
    liveActivityModule.issuePushToken('a1b2');

    await dispatch(pauseTimer());

    expect(listSentTokens()).toEqual(['a1b2']);
  });

  it('is withdrawn when the activity ends', async () => {
    const { liveActivityModule, dispatch, listSentTokens } =
      await startPhoneInBlock();
    liveActivityModule.issuePushToken('a1b2');
    await flushPromises();

    await dispatch(stopTimer());

    expect(listSentTokens()).toEqual(['a1b2', null]);
  });

  it('is sent on reconnection if it was issued offline', async () => {
    const { liveActivityModule, network, listSentTokens } =
      await startPhoneInBlock();
    network.setConnected(false);
    liveActivityModule.issuePushToken('a1b2');
    await flushPromises();

    network.setConnected(true);
    await flushPromises();

    expect(listSentTokens()).toEqual(['a1b2']);
  });
});
