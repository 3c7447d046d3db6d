import { createLiveActivityTimer } from '../../src/native/focus/createLiveActivityTimer';
import type { CoreServices } from '../../src/services/CoreServices';
import { FakeLiveActivityModule } from './FakeLiveActivityModule';

/** The real iOS adapter over a fake native module. */
export function createFakeFocusServices({ appState }: CoreServices) {
  const liveActivityModule = new FakeLiveActivityModule(() =>
    appState.isForeground(),
  );
  return {
    liveActivityModule,
    lockScreenTimer: createLiveActivityTimer(liveActivityModule),
  };
}
