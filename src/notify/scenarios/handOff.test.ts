import {
  buildOtherUser,
  buildSharedProject,
  buildTask,
  buildUser,
  OTHER_USER_ID,
  TEST_USER_ID,
} from '../../../test/factories';
import { SimulatedPhone } from '../../../test/notify/SimulatedPhone';

const project = buildSharedProject(buildOtherUser(), [buildUser()]);
const handedTask = buildTask({
  title: 'Book the boiler service',
  ownerId: OTHER_USER_ID,
  projectId: project.id,
  assigneeId: TEST_USER_ID,
  assignedById: OTHER_USER_ID,
});

async function startAndroidPhone({ hasDistributor = false, tasks = [] } = {}) {
  const phone = new SimulatedPhone('android');
  if (!hasDistributor) {
    phone.services.pushClient.registration = { status: 'noDistributor' };
  }
  await phone.signIn({ users: [buildOtherUser()], projects: [project], tasks });
  return phone;
}

async function syncHandOffInBackground(phone) {
  phone.killApp();
  phone.services.server.seedEntities({ tasks: [handedTask] });
  await phone.receivePayload({ type: 'sync' });
}

it('alerts once for a hand-off that syncs to a phone without push', async () => {
  const phone = await startAndroidPhone();

  await syncHandOffInBackground(phone);
  await syncHandOffInBackground(phone);

  expect(phone.scheduler.alerts).toMatchObject([
    { title: 'Book the boiler service', body: 'Sam handed this to you' },
  ]);
});

it('leaves the alert to the server on a phone with push', async () => {
  const phone = await startAndroidPhone({ hasDistributor: true });

  await syncHandOffInBackground(phone);

  expect(phone.getAlertTitles()).toEqual([]);
});

it('does not alert for a hand-off from before sign-in', async () => {
  const phone = await startAndroidPhone({ tasks: [handedTask] });

  expect(phone.getAlertTitles()).toEqual([]);
});
