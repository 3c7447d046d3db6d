import * as fc from 'fast-check';

import { TEST_USER_ID } from '../../test/factories';
import { flushPromises } from '../../test/flushPromises';
import { createFakeCoreServices } from '../../test/services/createFakeCoreServices';
import { FakeClock, TEST_NOW, TEST_TODAY } from '../../test/services/FakeClock';
import { loseMessage } from '../../test/services/FakeNetwork';
import {
  restartCoreRuntime,
  startCoreRuntime,
  type TestDevice,
} from '../../test/startCoreRuntime';
import { compareStrings } from '../domain/taskOrder';
import {
  selectProjects,
  selectTags,
  selectTasks,
  selectUnsentCount,
} from '../redux/selectors';
import {
  completeTask,
  createTask,
  deleteProject,
  deleteTask,
  renameProject,
  scheduleTask,
  updateTask,
} from '../redux/thunks';

const DEVICE_COUNT = 3;
const HOUR_MS = 3_600_000;
const NETWORK_STATES = [
  'online',
  'offline',
  'losesResponses',
  'losesPulls',
] as const;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  network: fc.constantFrom(...NETWORK_STATES),
  edit: fc.constantFrom(
    'capture',
    'capture',
    'rename',
    'schedule',
    'complete',
    'delete',
    'renameProject',
    'deleteProject',
  ),
  targetIndex: fc.nat(5),
  name: fc.constantFrom('Home', 'home', 'Work'),
  restartsAfterwards: fc.boolean(),
  durationMs: fc.nat(5_000),
});
type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const clockSkewsArbitrary = fc.array(
  fc.integer({ min: -HOUR_MS, max: HOUR_MS }),
  {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  },
);

function setNetworkState(
  { services: { network } }: TestDevice,
  state: Step['network'],
) {
  network.beforeResponse = ({ method }) => {
    if (
      state === 'losesResponses' ||
      (state === 'losesPulls' && method === 'GET')
    ) {
      loseMessage();
    }
  };
  network.setConnected(state !== 'offline');
}

/** `expectedTaskIds` tracks the tasks that were captured and not deleted. */
function applyEdit(
  { dispatch, getState, services }: TestDevice,
  { edit, name, targetIndex }: Step,
  expectedTaskIds: Set<string>,
) {
  const pickId = (entities: { id: string }[]) =>
    entities[targetIndex % entities.length]?.id;
  const taskId = pickId(selectTasks(getState()));
  const projectId = pickId(selectProjects(getState()));

  if (edit === 'capture') {
    const id = services.createId();
    dispatch(
      createTask({ id, title: name, projectName: name, tagNames: [name] }),
    );
    expectedTaskIds.add(id);
  } else if (edit === 'rename' && taskId) {
    dispatch(updateTask(taskId, { title: `${name} ${targetIndex}` }));
  } else if (edit === 'schedule' && taskId) {
    dispatch(scheduleTask(taskId, TEST_TODAY));
  } else if (edit === 'complete' && taskId) {
    dispatch(completeTask(taskId));
  } else if (edit === 'delete' && taskId) {
    dispatch(deleteTask(taskId));
    expectedTaskIds.delete(taskId);
  } else if (edit === 'renameProject' && projectId) {
    dispatch(renameProject(projectId, name));
  } else if (edit === 'deleteProject' && projectId) {
    dispatch(deleteProject(projectId));
  }
}

async function runSimulation(clockSkewsMs: number[], steps: Step[]) {
  const { server, clock: serverClock } = createFakeCoreServices();
  const clocks = clockSkewsMs.map(
    skewMs => new FakeClock(TEST_NOW.getTime() + skewMs),
  );
  const devices: TestDevice[] = await Promise.all(
    clocks.map(clock =>
      startCoreRuntime({}, createFakeCoreServices({ server, clock })),
    ),
  );
  const expectedTaskIds = new Set<string>();

  for (const step of steps) {
    const device = devices[step.deviceIndex]!;
    setNetworkState(device, step.network);
    applyEdit(device, step, expectedTaskIds);
    [serverClock, ...clocks].forEach(clock => clock.advanceBy(step.durationMs));
    await flushPromises();
    if (step.restartsAfterwards) {
      devices[step.deviceIndex] = await restartCoreRuntime(device);
    }
  }

  devices.forEach(device => setNetworkState(device, 'online'));
  await flushPromises();
  return { server, devices, expectedTaskIds };
}

const sortById = <Entity extends { id: string }>(entities: Entity[]) =>
  [...entities].sort((left, right) => compareStrings(left.id, right.id));

it('devices converge on the server state and lose no capture', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {
    maxLength: 30,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(
      clockSkewsArbitrary,
      stepsArbitrary,
      async (clockSkewsMs, steps) => {
        const { server, devices, expectedTaskIds } = await runSimulation(
          clockSkewsMs,
          steps,
        );

        const { tasks, projects, tags } =
          server.database.listVisibleEntities(TEST_USER_ID);
        expect(new Set(tasks.map(task => task.id))).toEqual(expectedTaskIds);
        for (const { getState, services } of devices) {
          const state = getState();
          expect(sortById(selectTasks(state))).toEqual(sortById(tasks));
          expect(sortById(selectProjects(state))).toEqual(sortById(projects));
          expect(sortById(selectTags(state))).toEqual(sortById(tags));
          expect(selectUnsentCount(state)).toBe(0);
          expect(services.loggedErrors).toEqual([]);
        }
      },
    ),
    { seed: 20270113, numRuns: 100 },
  );
});
