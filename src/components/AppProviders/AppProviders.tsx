import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { RuntimeContext } from '../../hooks/useRuntime';
import type { AppRuntime } from '../../runtime/AppRuntime';
import { ModalQueue } from '../Sheet/ModalQueue';
import { DateFormatProvider } from './DateFormatProvider';
import { ThemeProvider } from './ThemeProvider';

type Props = { runtime: AppRuntime; children: ReactNode };

export function AppProviders({ runtime, children }: Props): ReactNode {
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <I18nextProvider i18n={runtime.i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <ThemeProvider>
                  <DateFormatProvider>
                    <ModalQueue>{children}</ModalQueue>
                  </DateFormatProvider>
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
