import { InMemoryServer, SIGN_IN_CODE } from '../../dev/InMemoryServer';
import { createTestId } from '../createTestId';
import { FakeClock } from '../services/FakeClock';
import { contractCases } from './contractCases';

it.each(contractCases)('%s', async (_name, runCase) => {
  const server = new InMemoryServer(new FakeClock(), createTestId);

  await runCase({
    sendRequest: async ({ method, path, query = {}, token = null, body }) =>
      server.handleRequest({ method, path, query, token, body }),
    waitForCode: (_email, action) => action().then(() => SIGN_IN_CODE),
  });
});
