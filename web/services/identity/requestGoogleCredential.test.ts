import { hashNonce } from './hashNonce';
import { requestGoogleCredential } from './requestGoogleCredential';

const ORIGIN = 'https://sunup.example';

/** Starts a request in a fake browser and resolves when it has opened its popup. */
async function startRequest() {
  jest.useFakeTimers();
  const events = new EventTarget();
  const popup = { closed: false, close: jest.fn() };
  const openedUrl = new Promise<string>(resolve =>
    Object.assign(window, {
      location: { origin: ORIGIN },
      addEventListener: events.addEventListener.bind(events),
      removeEventListener: events.removeEventListener.bind(events),
      open: (url: string) => {
        resolve(url);
        return popup;
      },
    }),
  );
  const result = requestGoogleCredential('client-id');
  const query = new URL(await openedUrl).searchParams;
  const postMessage = (data: string, origin = ORIGIN) =>
    events.dispatchEvent(
      Object.assign(new Event('message'), { data, origin, source: popup }),
    );
  return { result, query, popup, postMessage };
}

it('sends the hash of the nonce that it returns', async () => {
  const { result, query, postMessage } = await startRequest();

  postMessage('id_token=token');

  expect(query.get('nonce')).toBe(await hashNonce((await result)!.nonce!));
});

it('accepts a token only from the app’s origin', async () => {
  const { result, postMessage } = await startRequest();

  postMessage('id_token=other-token', 'https://other.example');
  postMessage('id_token=token');

  expect(await result).toMatchObject({ identityToken: 'token' });
});

it('returns null when the user denies access', async () => {
  const { result, postMessage } = await startRequest();

  postMessage('error=access_denied');

  expect(await result).toBeNull();
});

it('returns null when the user closes the popup', async () => {
  const { result, popup } = await startRequest();

  popup.closed = true;
  jest.runOnlyPendingTimers();

  expect(await result).toBeNull();
});

it('reports a blocked popup', async () => {
  Object.assign(window, { location: { origin: ORIGIN }, open: () => null });

  await expect(requestGoogleCredential('client-id')).rejects.toMatchObject({
    errorCode: 'popupBlocked',
  });
});
