import * as fc from 'fast-check';

import { buildTask } from '../../../test/factories';
import { InMemoryStorage } from '../../../test/services/InMemoryStorage';
import { EMPTY_CONFIRMED_STATE } from '../../domain/confirmedState';
import type { Task } from '../../services/generated';
import {
  clearConfirmedState,
  ConfirmedStateStorage,
} from './ConfirmedStateStorage';

const buildTasks = (length: number, overrides?: Partial<Task>) =>
  Array.from({ length }, () => buildTask(overrides));

function createStorage() {
  const storage = new InMemoryStorage();
  const stateStorage = new ConfirmedStateStorage(storage);
  return {
    storage,
    saveTasks: (tasks: Task[]) =>
      stateStorage.saveState({ ...EMPTY_CONFIRMED_STATE, cursor: '1', tasks }),
    loadState: () => new ConfirmedStateStorage(storage).loadChangedState(),
  };
}

it.each([1_000, 10_000])(
  'writes two chunks and the manifest for one change among %i tasks',
  async taskCount => {
    const { storage, saveTasks } = createStorage();
    const tasks = buildTasks(taskCount);
    await saveTasks(tasks);
    const setMany = jest.spyOn(storage, 'setMany');

    await saveTasks([buildTask(), ...tasks.slice(1)]);

    expect(
      setMany.mock.calls.map(([entries]) => Object.keys(entries).length),
    ).toEqual([3]);
  },
);

it('writes nothing for an unchanged state', async () => {
  const { saveTasks } = createStorage();
  const tasks = buildTasks(150);
  await saveTasks(tasks);

  expect(await saveTasks(tasks)).toBe(false);
});

it('puts tasks that arrive one by one into the same chunk', async () => {
  const { storage, saveTasks } = createStorage();
  const tasks = buildTasks(20);

  for (let taskCount = 1; taskCount <= tasks.length; taskCount++) {
    await saveTasks(tasks.slice(0, taskCount));
  }

  expect(await storage.getAllKeys()).toEqual(['tasks:0', 'manifest']);
});

it('keeps every value under 1 MB with the longest notes', async () => {
  const { storage, saveTasks } = createStorage();

  await saveTasks(buildTasks(100, { notes: '日'.repeat(20_000) }));

  const byteCounts = [...storage.values.values()].map(value =>
    Buffer.byteLength(value),
  );
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

it('loads the last successful save after any sequence of saves', async () => {
  const save = fc.record({
    tasks: fc.subarray(buildTasks(350)),
    isFailing: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(save, { maxLength: 6 }), async saves => {
      const { storage, saveTasks, loadState } = createStorage();
      for (const { tasks, isFailing } of saves) {
        storage.failsWrites = isFailing;
        await Promise.allSettled([saveTasks(tasks)]);
      }

      const expectedTasks =
        saves.filter(({ isFailing }) => !isFailing).at(-1)?.tasks ?? [];
      const loadedTasks = (await loadState())?.tasks ?? [];
      expect(loadedTasks.map(({ id }) => id).sort()).toEqual(
        expectedTasks.map(({ id }) => id),
      );
    }),
    { seed: 1, numRuns: 50 },
  );
});

it('loads nothing after an interrupted clear', async () => {
  const { storage, saveTasks, loadState } = createStorage();
  await saveTasks(buildTasks(1));
  jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('Interrupted'));

  await Promise.allSettled([clearConfirmedState(storage)]);

  expect(await loadState()).toBeNull();
});
