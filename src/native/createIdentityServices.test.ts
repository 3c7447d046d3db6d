import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { createIdentityServices } from './createIdentityServices';
import type { AppConfig } from './specs/NativeAppConfig';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    performRequest: jest.fn(),
    Operation: {},
    Scope: {},
    Error: { CANCELED: '1001' },
  },
  appleAuthAndroid: {
    configure: jest.fn(),
    signIn: jest.fn(),
    ResponseType: {},
    Scope: {},
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const CONFIG: AppConfig = {
  apiUrl: 'https://api.sunup.example',
  webOrigin: 'https://sunup.example',
  googleWebClientId: 'web-client',
  googleIosClientId: 'ios-client',
  appleServiceId: 'app.sunup.web',
  appleRedirectUri: 'https://sunup.example',
};

const apple =
  Platform.OS === 'ios'
    ? {
        signIn: appleAuth.performRequest as jest.Mock,
        cancellationCode: '1001',
        response: {
          identityToken: 'token',
          authorizationCode: 'code',
          nonce: 'nonce',
          fullName: { givenName: 'Maya', familyName: 'Lind' },
        },
      }
    : {
        signIn: appleAuthAndroid.signIn as jest.Mock,
        cancellationCode: 'E_SIGNIN_CANCELLED_ERROR',
        response: {
          id_token: 'token',
          code: 'code',
          nonce: 'nonce',
          user: { name: { firstName: 'Maya', lastName: 'Lind' } },
        },
      };
const googleSignIn = GoogleSignin.signIn as jest.Mock;
const services = createIdentityServices(CONFIG);

const createNativeError = (code: string) =>
  Object.assign(new Error(code), { code });

describe('Apple', () => {
  it('returns the token, the code, the raw nonce and the name', async () => {
    apple.signIn.mockResolvedValue(apple.response);

    expect(await services.requestAppleCredential!()).toEqual({
      identityToken: 'token',
      authorizationCode: 'code',
      nonce: 'nonce',
      displayName: 'Maya Lind',
    });
  });

  it('returns null when the user cancels', async () => {
    apple.signIn.mockRejectedValue(createNativeError(apple.cancellationCode));

    expect(await services.requestAppleCredential!()).toBeNull();
  });

  it('rejects on any other error', async () => {
    apple.signIn.mockRejectedValue(createNativeError('1004'));

    await expect(services.requestAppleCredential!()).rejects.toThrow('1004');
  });

  it('needs a service id only on Android', () => {
    const { requestAppleCredential } = createIdentityServices({
      ...CONFIG,
      appleServiceId: '',
    });

    expect(requestAppleCredential === null).toBe(Platform.OS === 'android');
  });
});

describe('Google', () => {
  it('returns the token', async () => {
    googleSignIn.mockResolvedValue({
      type: 'success',
      data: { idToken: 'token' },
    });

    expect(await services.requestGoogleCredential!()).toEqual({
      identityToken: 'token',
    });
  });

  it('returns null when the user cancels', async () => {
    googleSignIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await services.requestGoogleCredential!()).toBeNull();
  });

  it('is unavailable without a web client id', () => {
    expect(
      createIdentityServices({ ...CONFIG, googleWebClientId: '' })
        .requestGoogleCredential,
    ).toBeNull();
  });
});
