import assert from 'node:assert/strict';

import { assertError } from './assertError';
import {
  buildMutation,
  type ContractCases,
  createAccount,
} from './ContractTarget';

export const pullCases: ContractCases = {
  'a pull from zero returns the user': async target => {
    const account = await createAccount(target);

    assert.deepEqual((await account.pull()).user, account.user);
  },

  'a pull returns only the changes after its cursor': async target => {
    const account = await createAccount(target);
    await account.push(buildMutation('task.create', { title: 'Earlier' }));
    const { cursor } = await account.pull();
    await account.push(buildMutation('task.create', { title: 'Later' }));

    const { user, tasks } = await account.pull(cursor);

    assert.deepEqual([user, tasks.map(task => task.title)], [null, ['Later']]);
  },

  'a pull without changes returns the same cursor': async target => {
    const account = await createAccount(target);
    const { cursor } = await account.pull();

    assert.equal((await account.pull(cursor)).cursor, cursor);
  },

  'a deleted task is listed as removed': async target => {
    const account = await createAccount(target);
    const create = buildMutation('task.create', { title: 'Buy paint' });
    await account.push(create);
    const { cursor } = await account.pull();
    await account.push(buildMutation('task.delete', {}, create.targetId));

    const { removedEntities } = await account.pull(cursor);

    assert.deepEqual(removedEntities, [{ type: 'task', id: create.targetId }]);
  },

  'a pull omits the tasks of other users': async target => {
    const owner = await createAccount(target);
    const stranger = await createAccount(target);
    await owner.push(buildMutation('task.create', { title: 'Private' }));

    assert.equal((await stranger.pull()).tasks.length, 0);
  },

  'an unusable cursor is refused': async target => {
    const { token } = await createAccount(target);

    const response = await target.sendRequest({
      method: 'GET',
      path: '/sync',
      query: { since: 'unusable' },
      token,
    });

    assertError(response, 410, 'cursorExpired');
  },
};
