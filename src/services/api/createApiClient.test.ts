import { buildErrorResponse } from '../../../dev/InMemoryServer';
import { createFakeCoreServices } from '../../../test/services/createFakeCoreServices';
import { createApiClient } from './createApiClient';

function createClient(token: string | null = 'current') {
  const services = createFakeCoreServices();
  const options = { getToken: jest.fn(() => token), onUnauthorized: jest.fn() };
  return {
    ...services,
    ...options,
    client: createApiClient(services, options),
  };
}

it('times out after 10 s', () => {
  expect(createClient().client.defaults.timeout).toBe(10_000);
});

it.each([
  [buildErrorResponse(429, 'rateLimited'), 'rateLimited'],
  [{ status: 502, body: '<html>Bad Gateway</html>' }, 'noConnection'],
  [{ status: 500 }, 'unknown'],
])(
  'turns the response %j into the error code %s',
  async (response, errorCode) => {
    const { client, server } = createClient();
    server.addPublicRoute('GET', '/failure', () => response);

    await expect(client.get('/failure')).rejects.toMatchObject({
      errorCode,
      status: response.status,
    });
  },
);

it('reports an unreachable server as noConnection', async () => {
  const { client, network } = createClient();
  network.setConnected(false);

  await expect(client.get('/sync')).rejects.toMatchObject({
    errorCode: 'noConnection',
    status: null,
  });
});

it('calls onUnauthorized when the current token is refused', async () => {
  const { client, onUnauthorized } = createClient();

  await Promise.allSettled([client.get('/sync')]);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it('ignores the refusal of a token that has been replaced', async () => {
  const { client, getToken, onUnauthorized } = createClient();
  getToken.mockReturnValueOnce('previous');

  await Promise.allSettled([client.get('/sync')]);

  expect(onUnauthorized).not.toHaveBeenCalled();
});
