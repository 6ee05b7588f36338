import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

/** Holds the screen-reader labels of controls that are built into components. */
export interface UiLabels {
  back: string;
  close: string;
  clearSearch: string;
  showSecret: string;
  hideSecret: string;
}

export const LabelsContext = createContext<UiLabels | null>(null);

export function useLabels(): UiLabels {
  return useRequiredContext(LabelsContext);
}
