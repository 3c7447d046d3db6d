import type { ReactNode } from 'react';
import { useAppSelector } from '../hooks/useAppSelector';
import { selectSessionStatus, selectUserId } from '../redux/selectors';
import { LaunchScreen } from '../screens/Launch/LaunchScreen';
import { SignedInRoot } from './SignedInRoot';
import { SignedOutRoot } from './SignedOutRoot';

export function RootNavigator(): ReactNode {
  const sessionStatus = useAppSelector(selectSessionStatus);
  const userId = useAppSelector(selectUserId);

  switch (sessionStatus) {
    case 'loading':
      return <LaunchScreen />;
    case 'signedIn':
      return <SignedInRoot key={userId} />;
    case 'signedOut':
      return <SignedOutRoot />;
  }
}
