import { fontAssets } from '@tiledrop/ui';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';

import { useStartupStore } from '../hooks/storeHooks';
import { FailureScreen } from './Failure.screen';

/** Renders `children` once the fonts and the first screen's data are loaded. */
export function StartupGate({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { status, problem, start } = useStartupStore((state) => state);

  // After `fontError`, text falls back to the system's typeface.
  if (!areFontsLoaded && !fontError) return null;
  if (status === 'ready') return children;
  return (
    problem && (
      <FailureScreen
        problem={problem}
        isRetrying={status === 'loading'}
        onRetry={start}
      />
    )
  );
}
