import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { RuntimeContext } from '../hooks/useRuntime';
import { i18n } from '../i18n';
import type { Runtime } from '../runtime/createRuntime';
import type { Stores } from '../stores/createStores';
import { AppearanceProvider } from './AppearanceProvider';
import { AppShell } from './AppShell';
import { ErrorBoundary } from './ErrorBoundary';
import { NoticeToasts } from './NoticeToasts';
import { StartupGate } from './StartupGate';

interface AppProps {
  runtime: Runtime;
  stores: Stores;
}

export function App({ runtime, stores }: AppProps) {
  const context = useMemo(() => ({ runtime, stores }), [runtime, stores]);
  return (
    <RuntimeContext value={context}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <AppearanceProvider>
                <StartupGate>
                  <ErrorBoundary>
                    <AppShell />
                  </ErrorBoundary>
                </StartupGate>
                <NoticeToasts />
              </AppearanceProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </RuntimeContext>
  );
}
