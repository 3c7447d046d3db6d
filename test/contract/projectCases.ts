import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { applyProjectMutation } from '../../src/domain/applyMutation';
import {
  buildMutation,
  type ContractCases,
  type ContractTarget,
  createAccount,
} from './ContractTarget';

async function createAccountWithProject(target: ContractTarget) {
  const account = await createAccount(target);
  const create = buildMutation('project.create', { name: 'Home' });
  await account.push(create);
  return { account, create, projectId: create.targetId };
}

export const projectCases: ContractCases = {
  'a created project has the owner that the app shows meanwhile':
    async target => {
      const { account, create } = await createAccountWithProject(target);
      const expected = applyProjectMutation(undefined, create, account.user);

      const [project] = (await account.pull()).projects;

      assert.deepEqual(
        project?.members.map(({ joinedAt, ...member }) => member),
        expected?.members.map(({ joinedAt, ...member }) => member),
      );
    },

  'a second project of the same name becomes an alias': async target => {
    const { account, projectId } = await createAccountWithProject(target);

    const [result] = await account.push(
      buildMutation('project.create', { name: 'HOME' }),
    );

    assert.equal(result?.canonicalId, projectId);
  },

  'a second tag of the same name becomes an alias': async target => {
    const account = await createAccount(target);
    const create = buildMutation('tag.create', { name: 'straße' });

    const results = await account.push(
      create,
      buildMutation('tag.create', { name: 'STRASSE' }),
    );

    assert.equal(results[1]?.canonicalId, create.targetId);
  },

  'a task that names an alias is filed in the canonical project':
    async target => {
      const { account, projectId } = await createAccountWithProject(target);
      const alias = buildMutation('project.create', { name: 'home' });

      await account.push(
        alias,
        buildMutation('task.create', {
          title: 'Paint',
          projectId: alias.targetId,
        }),
      );

      assert.equal((await account.pull()).tasks[0]?.projectId, projectId);
    },

  'a delete through an alias is rejected': async target => {
    const { account } = await createAccountWithProject(target);
    const alias = buildMutation('project.create', { name: 'home' });

    const results = await account.push(
      alias,
      buildMutation('project.delete', {}, alias.targetId),
    );

    assert.equal(results[1]?.status, 'rejected');
  },

  'a rename through an alias keeps the name of the canonical project':
    async target => {
      const { account } = await createAccountWithProject(target);
      const alias = buildMutation('project.create', { name: 'home' });

      await account.push(
        alias,
        buildMutation('project.update', { name: 'Garden' }, alias.targetId),
      );

      assert.equal((await account.pull()).projects[0]?.name, 'Home');
    },

  'renaming to the name of another project is rejected': async target => {
    const { account, projectId } = await createAccountWithProject(target);
    await account.push(buildMutation('project.create', { name: 'Work' }));

    const [result] = await account.push(
      buildMutation('project.update', { name: 'work' }, projectId),
    );

    assert.equal(result?.errorCode, 'duplicateName');
  },

  'deleting a project keeps its tasks': async target => {
    const { account, projectId } = await createAccountWithProject(target);
    await account.push(
      buildMutation('task.create', { title: 'Paint', projectId }),
    );

    await account.push(buildMutation('project.delete', {}, projectId));

    assert.equal((await account.pull()).tasks[0]?.projectId, null);
  },

  'a task created in an inaccessible project is saved to the Inbox':
    async target => {
      const account = await createAccount(target);

      await account.push(
        buildMutation('task.create', {
          title: 'Paint',
          projectId: randomUUID(),
          status: 'scheduled',
        }),
      );

      const [task] = (await account.pull()).tasks;
      assert.deepEqual([task?.projectId, task?.status], [null, 'inbox']);
    },
};
