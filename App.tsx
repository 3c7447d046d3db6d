import type { ReactNode } from 'react';
import { AppProviders } from './src/components/AppProviders/AppProviders';
import { ErrorBoundary } from './src/components/ErrorBoundary/ErrorBoundary';
import { SyncProblemSheet } from './src/components/SyncProblemSheet/SyncProblemSheet';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { AppRuntime } from './src/runtime/AppRuntime';

export function App({ runtime }: { runtime: AppRuntime }): ReactNode {
  return (
    <AppProviders runtime={runtime}>
      <ErrorBoundary logError={runtime.services.logError}>
        <RootNavigator />
        <SyncProblemSheet />
      </ErrorBoundary>
    </AppProviders>
  );
}
