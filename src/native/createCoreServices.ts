// Hermes has no `crypto.getRandomValues`, which uuid requires.
import 'react-native-get-random-values';

import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type {
  CoreServices,
  ForegroundState,
  NetworkStatus,
} from '../services/CoreServices';
import { createCommonServices } from '../services/createCommonServices';
import { createSingleTabCoordinator } from '../services/createSingleTabCoordinator';
import { Emitter } from '../services/Emitter';
import NativeSecureStorage from './specs/NativeSecureStorage';

function createNetworkStatus(): NetworkStatus {
  const changes = new Emitter<boolean>();
  let isConnected = true;
  // NetInfo's reachability probe would send requests to a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => {
    if (state.isConnected !== null && state.isConnected !== isConnected) {
      isConnected = state.isConnected;
      changes.emit(isConnected);
    }
  });
  return { isConnected: () => isConnected, subscribe: changes.subscribe };
}

function createForegroundState(): ForegroundState {
  return {
    isForeground: () => AppState.currentState === 'active',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', state =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}

export function createCoreServices(apiUrl: string): CoreServices {
  return {
    ...createCommonServices(),
    apiUrl,
    secureStorage: NativeSecureStorage,
    network: createNetworkStatus(),
    appState: createForegroundState(),
    tabs: createSingleTabCoordinator(),
  };
}
