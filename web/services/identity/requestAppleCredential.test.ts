import { hashNonce } from './hashNonce';
import { requestAppleCredential } from './requestAppleCredential';

const auth = { init: jest.fn(), signIn: jest.fn() };

beforeEach(() => {
  Object.assign(window, {
    AppleID: { auth },
    location: { origin: 'https://sunup.example' },
  });
  auth.signIn.mockResolvedValue({
    authorization: { id_token: 'token', code: 'code' },
    user: { name: { firstName: 'Maya', lastName: 'Lind' } },
  });
});

it('returns the token, the code and the name', async () => {
  expect(await requestAppleCredential('service-id')).toMatchObject({
    identityToken: 'token',
    authorizationCode: 'code',
    displayName: 'Maya Lind',
  });
});

it('sends the hash of the nonce that it returns', async () => {
  const credential = await requestAppleCredential('service-id');

  expect(auth.init).toHaveBeenLastCalledWith(
    expect.objectContaining({ nonce: await hashNonce(credential!.nonce) }),
  );
});

it('returns null when the user closes the popup', async () => {
  auth.signIn.mockRejectedValue({ error: 'popup_closed_by_user' });

  expect(await requestAppleCredential('service-id')).toBeNull();
});

it('reports a blocked popup', async () => {
  auth.signIn.mockRejectedValue({ error: 'popup_blocked_by_browser' });

  await expect(requestAppleCredential('service-id')).rejects.toMatchObject({
    errorCode: 'popupBlocked',
  });
});
