import { flushPromises } from '../../test/flushPromises';
import { createFakeServices } from '../../test/services/createFakeServices';
import { launchCoreRuntime, signInWithSeed } from '../../test/startCoreRuntime';
import { selectTasks } from '../redux/selectors';
import { startActionQueue } from './startActionQueue';

const buildAction = text => ({
  id: '7b0c1f0e-3d52-4c7e-9a41-5e2f8d6b9c10',
  type: 'addTask',
  text,
  createdAt: new Date(2027, 0, 13, 8, 50).toISOString(),
});

async function startDevice({ isSignedIn = true } = {}) {
  const services = createFakeServices();
  const { runtime, getState } = await launchCoreRuntime(services);
  const signIn = () => signInWithSeed(runtime, services.server);
  startActionQueue(runtime, services);
  if (isSignedIn) {
    await signIn();
  }
  return {
    services,
    signIn,
    getTasks: () => selectTasks(getState()),
    async enqueueText(text) {
      services.actionQueue.enqueueAction(buildAction(text));
      await flushPromises();
    },
  };
}

describe('a queued action', () => {
  it('becomes an inbox task and leaves the queue', async () => {
    const { services, enqueueText, getTasks } = await startDevice();

    await enqueueText('Oil the chain #Bike');

    expect(getTasks()).toMatchObject([
      { title: 'Oil the chain', status: 'inbox' },
    ]);
    expect(services.actionQueue.actions).toEqual([]);
  });

  it('stays queued until the first pull has finished', async () => {
    const { services, signIn, enqueueText } = await startDevice({
      isSignedIn: false,
    });
    services.network.setConnected(false);
    await signIn();

    await enqueueText('Buy milk #Family');

    expect(services.actionQueue.actions).toHaveLength(1);
  });

  it.each([
    [13, 1],
    [20_001, 2],
  ])(
    'of %d characters creates no more than %d when replayed',
    async (length, taskCount) => {
      const { enqueueText, getTasks } = await startDevice();
      await enqueueText('a'.repeat(length));

      await enqueueText('a'.repeat(length));

      expect(getTasks()).toHaveLength(taskCount);
    },
  );

  it('stays queued while storage fails', async () => {
    const { services, enqueueText } = await startDevice();
    services.storage.failsWrites = true;

    await enqueueText('Oil the chain');

    expect(services.actionQueue.actions).toHaveLength(1);
  });

  it('waits for sign-in', async () => {
    const { signIn, enqueueText, getTasks } = await startDevice({
      isSignedIn: false,
    });
    await enqueueText('Oil the chain');

    await signIn();

    expect(getTasks()).toMatchObject([{ title: 'Oil the chain' }]);
  });

  it('counts a delay from when it was queued', async () => {
    const { enqueueText, getTasks } = await startDevice();

    await enqueueText('Tea in 30 minutes');

    expect(getTasks()).toMatchObject([
      { reminderAt: new Date(2027, 0, 13, 9, 20).toISOString() },
    ]);
  });

  it('with only tokens keeps them as the title', async () => {
    const { enqueueText, getTasks } = await startDevice();

    await enqueueText('#Bike @shed');

    expect(getTasks()).toMatchObject([
      { title: '#Bike @shed', projectId: null },
    ]);
  });

  it('over the notes limit keeps all of its text', async () => {
    const { enqueueText, getTasks } = await startDevice();
    const parts = ['a'.repeat(20_000), 'b'.repeat(600)];

    await enqueueText(parts.join(''));

    expect(
      getTasks()
        .map(task => task.notes)
        .sort(),
    ).toEqual(parts);
  });
});
