import type { LinkingOptions } from '@react-navigation/native';
import type { SignedOutParamList } from './signedOutRoutes';

/**
 * Gives each signed-out screen a browser history entry, so that Back returns to the previous
 * screen. Every entry keeps the requested URL, which opens after sign-in.
 */
export function createSignedOutLinking(): LinkingOptions<SignedOutParamList> {
  let requestedPath = '/';
  return {
    prefixes: [],
    // On a phone, links arrive through LinkQueue.
    getInitialURL: () => null,
    subscribe: () => undefined,
    getStateFromPath: path => {
      requestedPath = path;
      return { routes: [{ name: 'SignIn' }] };
    },
    getPathFromState: () => requestedPath,
  };
}
