import { useShowToast, type Option } from '@tiledrop/ui';
import type { ReactNode } from 'react';

export interface PageProps {
  header: ReactNode;
}

/** Returns a press handler for examples that have no behaviour of their own. */
export function useSamplePress() {
  const showToast = useShowToast();
  return () => showToast({ message: 'Pressed' });
}

export function createOptions(labels: string[]): Option<string>[] {
  return labels.map((label) => ({ label, value: label }));
}
