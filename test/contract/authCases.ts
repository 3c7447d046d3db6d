import assert from 'node:assert/strict';

import { assertError } from './assertError';
import {
  type ContractCases,
  createAccount,
  requestSignInCode,
  verifySignInCode,
} from './ContractTarget';

export const authCases: ContractCases = {
  'the first sign-in creates an inbox address': async target => {
    const { user } = await createAccount(target);

    assert.match(user.inboxAddress, /^\w{10}@/);
  },

  'a malformed address is refused': async target => {
    const response = await target.sendRequest({
      method: 'POST',
      path: '/auth/code',
      body: { email: 'maya.example.com' },
    });

    assertError(response, 422, 'invalidEmail');
  },

  'a wrong code is refused': async target => {
    const { email, code } = await requestSignInCode(target);
    const wrongCode = code === '000000' ? '000001' : '000000';

    const response = await verifySignInCode(target, { email, code: wrongCode });

    assertError(response, 400, 'wrongCode');
  },

  'a used code is refused': async target => {
    const credentials = await requestSignInCode(target);
    await verifySignInCode(target, credentials);

    assertError(await verifySignInCode(target, credentials), 400, 'wrongCode');
  },

  'a request without a token is unauthorised': async target => {
    const response = await target.sendRequest({ method: 'GET', path: '/sync' });

    assertError(response, 401, 'unauthorized');
  },

  'signing out revokes the token': async target => {
    const { token } = await createAccount(target);
    await target.sendRequest({
      method: 'DELETE',
      path: '/auth/session',
      token,
    });

    const response = await target.sendRequest({
      method: 'GET',
      path: '/sync',
      token,
    });

    assertError(response, 401, 'unauthorized');
  },
};
