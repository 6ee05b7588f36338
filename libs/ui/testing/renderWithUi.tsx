import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayHost, ToastHost, UiProvider } from '../src';

const labels = {
  back: 'Go back',
  close: 'Dismiss',
  clearSearch: 'Clear',
  showSecret: 'Reveal',
  hideSecret: 'Mask',
};

function Providers({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <UiProvider colorScheme="light" labels={labels}>
        <OverlayHost>{children}</OverlayHost>
        <ToastHost />
      </UiProvider>
    </GestureHandlerRootView>
  );
}

/** Renders `element` inside the providers that the components require. */
export function renderWithUi(element: ReactElement) {
  return render(element, { wrapper: Providers });
}
