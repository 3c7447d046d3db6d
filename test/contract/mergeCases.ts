import assert from 'node:assert/strict';

import { applyTaskMutation } from '../../src/domain/applyMutation';
import type { TaskFields } from '../../src/services/generated';
import {
  buildMutation,
  type ContractCases,
  type ContractTarget,
  createAccount,
  getTimestamp,
} from './ContractTarget';

async function createAccountWithTask(target: ContractTarget) {
  const account = await createAccount(target);
  const create = buildMutation('task.create', { title: 'Buy paint' });
  await account.push(create);
  return {
    account,
    create,
    buildUpdate: (fields: TaskFields, updatedAt: string) =>
      buildMutation('task.update', fields, create.targetId, updatedAt),
    fetchTask: async () => (await account.pull()).tasks[0],
  };
}

export const mergeCases: ContractCases = {
  'a created task equals the one that the app shows meanwhile':
    async target => {
      const { account, create, fetchTask } =
        await createAccountWithTask(target);

      assert.deepEqual(
        await fetchTask(),
        applyTaskMutation(undefined, create, account.user),
      );
    },

  'completedAt is the time of the completing edit': async target => {
    const { account, buildUpdate, fetchTask } =
      await createAccountWithTask(target);

    await account.push(buildUpdate({ status: 'done' }, getTimestamp(5)));

    assert.equal((await fetchTask())?.completedAt, getTimestamp(5));
  },

  'the latest edit wins per field, whatever the arrival order':
    async target => {
      const { account, buildUpdate, fetchTask } =
        await createAccountWithTask(target);

      await account.push(
        buildUpdate({ title: 'Later' }, getTimestamp(2)),
        buildUpdate({ title: 'Earlier', notes: 'Matte' }, getTimestamp(1)),
      );

      const task = await fetchTask();
      assert.deepEqual([task?.title, task?.notes], ['Later', 'Matte']);
    },

  'the later arrival wins a tie': async target => {
    const { account, buildUpdate, fetchTask } =
      await createAccountWithTask(target);

    await account.push(
      buildUpdate({ title: 'First' }, getTimestamp(1)),
      buildUpdate({ title: 'Second' }, getTimestamp(1)),
    );

    assert.equal((await fetchTask())?.title, 'Second');
  },

  'a future timestamp is clamped to the server time': async target => {
    const { account, buildUpdate } = await createAccountWithTask(target);

    await account.push(
      buildUpdate({ title: 'Ahead' }, '2999-01-01T00:00:00.000Z'),
    );

    const { tasks, serverTime } = await account.pull();
    assert.ok(tasks[0] && tasks[0].updatedAt <= serverTime);
  },

  'a repeated mutation is not applied again': async target => {
    const { account, create, fetchTask } = await createAccountWithTask(target);
    await account.push(buildMutation('task.delete', {}, create.targetId));

    const [result] = await account.push(create);

    assert.deepEqual(
      [result?.status, await fetchTask()],
      ['accepted', undefined],
    );
  },

  'an update of a deleted task is rejected': async target => {
    const { account, create, buildUpdate } =
      await createAccountWithTask(target);
    await account.push(buildMutation('task.delete', {}, create.targetId));

    const [result] = await account.push(
      buildUpdate({ title: 'Later' }, getTimestamp(9)),
    );

    assert.equal(result?.errorCode, 'notFound');
  },

  "an update of another user's task is rejected": async target => {
    const { buildUpdate } = await createAccountWithTask(target);
    const stranger = await createAccount(target);

    const [result] = await stranger.push(
      buildUpdate({ title: 'Mine' }, getTimestamp(1)),
    );

    assert.equal(result?.errorCode, 'notFound');
  },

  'each mutation of a request is accepted or rejected on its own':
    async target => {
      const account = await createAccount(target);

      const results = await account.push(
        buildMutation('task.create', { title: '' }),
        buildMutation('task.create', { title: 'a'.repeat(501) }),
        buildMutation('task.create', { title: '🌞'.repeat(500) }),
      );

      assert.deepEqual(
        results.map(result => result.errorCode),
        ['invalidRequest', 'textTooLong', null],
      );
    },
};
