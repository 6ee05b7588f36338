import { ThemeProvider } from '@shopify/restyle';
import type { ReactNode } from 'react';

import { OverlayProvider } from '../overlay/OverlayProvider';
import { darkTheme, lightTheme } from '../theme/theme';
import { ToastProvider } from '../toast/ToastProvider';
import { LabelsContext, type UiLabels } from './labels';

interface UiProviderProps {
  colorScheme: 'light' | 'dark';
  labels: UiLabels;
  children: ReactNode;
}

/** Supplies the theme, the built-in labels, and overlay and toast state. */
export function UiProvider({ colorScheme, labels, children }: UiProviderProps) {
  return (
    <ThemeProvider theme={colorScheme === 'dark' ? darkTheme : lightTheme}>
      <LabelsContext value={labels}>
        <ToastProvider>
          <OverlayProvider>{children}</OverlayProvider>
        </ToastProvider>
      </LabelsContext>
    </ThemeProvider>
  );
}
