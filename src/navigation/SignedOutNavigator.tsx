import type { ReactNode } from 'react';
import { LaunchScreen } from '../screens/Launch/LaunchScreen';

export function SignedOutNavigator(): ReactNode {
  return <LaunchScreen />;
}
