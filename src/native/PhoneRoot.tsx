import { useEffect, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { App } from '../../App';
import type { AppRuntime } from '../runtime/AppRuntime';

/** Mounts once for each Android activity or iOS scene, and opens the link that created it. The runtime outlives it. */
export function PhoneRoot({ runtime }: { runtime: AppRuntime }): ReactNode {
  useEffect(() => {
    Linking.getInitialURL().then(
      url => url && runtime.links.openUrl(url),
      error =>
        runtime.services.logError('Reading the initial URL failed', error),
    );
  }, [runtime]);

  return <App runtime={runtime} />;
}
