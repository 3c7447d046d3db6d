import './polyfillPluralRules';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { startAppRuntime } from '../runtime/startAppRuntime';
import type { PlatformServices } from '../services/PlatformServices';
import { PhoneRoot } from './PhoneRoot';

/** The runtime starts outside React, because a background launch mounts no component. */
export function registerApp(services: PlatformServices): void {
  const runtime = startAppRuntime(services);
  AppRegistry.registerComponent(appName, () => () => (
    <PhoneRoot runtime={runtime} />
  ));
}
