import {
  OverlayHost,
  ToastHost,
  UiProvider,
  type UiLabels,
} from '@tiledrop/ui';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

const labels: UiLabels = {
  back: 'Back',
  close: 'Close',
  clearSearch: 'Clear search',
  showSecret: 'Show',
  hideSecret: 'Hide',
};

export function GalleryProviders({ children }: { children: ReactNode }) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <UiProvider colorScheme={colorScheme} labels={labels}>
            <OverlayHost>{children}</OverlayHost>
            <ToastHost />
          </UiProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
