import { buildErrorResponse } from '../../dev/InMemoryServer';
import { buildProject, buildTag } from '../../test/factories';
import { flushPromises } from '../../test/flushPromises';
import { loseMessage } from '../../test/services/FakeNetwork';
import {
  restartCoreRuntime,
  startCoreRuntime,
} from '../../test/startCoreRuntime';
import { listPushRequests, listServerTitles } from '../../test/syncQueries';
import type { TypedMutation } from '../domain/mutation';
import {
  selectProjectById,
  selectProjects,
  selectTasks,
} from '../redux/selectors';
import { createTask, enqueueMutations, updateTask } from '../redux/thunks';
import type { DeviceReport } from '../services/generated';

it('sends at most 500 mutations in a request', async () => {
  const { dispatch, server } = await startCoreRuntime();

  for (let index = 0; index < 501; index++) {
    dispatch(createTask({ title: `Task ${index}` }));
  }
  await flushPromises();

  expect(
    listPushRequests(server).map(({ mutations }) => mutations.length),
  ).toEqual([500, 1]);
});

it('sends at most 2 MiB in a request', async () => {
  const { dispatch, server } = await startCoreRuntime();

  for (let index = 0; index < 30; index++) {
    dispatch(
      createTask({ title: `Task ${index}`, notes: '🌞'.repeat(20_000) }),
    );
  }
  await flushPromises();

  const byteCounts = listPushRequests(server).map(body =>
    Buffer.byteLength(JSON.stringify(body)),
  );
  expect(Math.max(...byteCounts)).toBeLessThan(2 * 1024 * 1024);
  expect(server.database.tasks.size).toBe(30);
});

describe('when the server merges a project and a tag into existing ones', () => {
  const project = buildProject({ name: 'Home' });
  const tag = buildTag({ name: 'errand' });

  async function startWithAliases() {
    const device = await startCoreRuntime();
    device.server.database.upsertEntities({ projects: [project], tags: [tag] });
    device.dispatch(
      enqueueMutations([
        {
          type: 'project.create',
          targetId: 'projectAlias',
          fields: { name: 'home' },
        },
        {
          type: 'tag.create',
          targetId: 'tagAlias',
          fields: { name: 'Errand' },
        },
      ]),
    );
    await flushPromises();
    return device;
  }

  it('shows one project', async () => {
    const { getState } = await startWithAliases();

    expect(selectProjects(getState())).toEqual([project]);
  });

  it('finds the project by its alias, also after a restart', async () => {
    const { getState } = await restartCoreRuntime(await startWithAliases());

    expect(selectProjectById(getState(), 'projectAlias')).toEqual(project);
  });

  it('replaces the aliases in pending mutations', async () => {
    const { dispatch, getState } = await startWithAliases();

    dispatch(
      createTask({ id: 'task', title: 'Paint', projectId: 'projectAlias' }),
    );
    dispatch(updateTask('task', { tagIds: ['tagAlias'] }));

    expect(selectTasks(getState())).toMatchObject([
      { projectId: project.id, tagIds: [tag.id] },
    ]);
  });
});

describe('the device report', () => {
  const deviceReport: DeviceReport = {
    deviceId: 'device',
    platform: 'ios',
    notificationsAllowed: true,
    exactAlarmsAllowed: true,
    scheduledKeys: [],
    deliveredKeys: [],
  };

  async function startWithReport() {
    const device = await startCoreRuntime();
    device.runtime.setDeviceReportProvider(async () => deviceReport);
    return device;
  }

  it('is sent in the same request as an edit', async () => {
    const { dispatch, server } = await startWithReport();

    dispatch(createTask({ title: 'Paint' }));
    await flushPromises();

    expect(listPushRequests(server)).toMatchObject([
      { deviceReport, mutations: [{ type: 'task.create' }] },
    ]);
  });

  it('is sent once while it does not change', async () => {
    const { runtime, server } = await startWithReport();

    await runtime.syncNow();
    await runtime.syncNow();

    expect(listPushRequests(server)).toEqual([{ deviceReport, mutations: [] }]);
  });

  it('is sent again after a failed request', async () => {
    const { runtime, server, services } = await startWithReport();
    services.network.beforeRequest = loseMessage;
    await runtime.syncNow();

    services.network.beforeRequest = null;
    await runtime.syncNow();

    expect(listPushRequests(server)).toEqual([{ deviceReport, mutations: [] }]);
  });

  it('does not block edits when its provider fails', async () => {
    const { dispatch, runtime, server } = await startCoreRuntime();
    runtime.setDeviceReportProvider(() => Promise.reject(new Error('Failure')));

    dispatch(createTask({ title: 'Paint' }));
    await flushPromises();

    expect(listServerTitles(server)).toEqual(['Paint']);
  });

  it('does not block edits when the server refuses it', async () => {
    const { dispatch, server } = await startWithReport();
    server.addRoute<{ mutations: TypedMutation[]; deviceReport: unknown }>(
      'POST',
      '/sync',
      ({ user, body }) =>
        body.deviceReport
          ? buildErrorResponse(422, 'invalidRequest')
          : {
              status: 200,
              body: {
                results: server.sync.pushMutations(user, body.mutations),
              },
            },
    );

    dispatch(createTask({ title: 'Paint' }));
    await flushPromises();

    expect(listServerTitles(server)).toEqual(['Paint']);
  });
});
