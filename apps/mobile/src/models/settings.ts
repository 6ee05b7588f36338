import type { LinkFormat } from './link';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const PARALLEL_TASK_COUNTS = [1, 2, 3, 4] as const;

export type Appearance = (typeof APPEARANCES)[number];
export type Hint = 'notificationsDenied' | 'overlayPermission';

export interface Settings {
  defaultGridId: string;
  activeGridId: string;
  parallelTasks: number;
  appearance: Appearance;
  linkFormat: LinkFormat;
  isShelfFloating: boolean;
  seenHints: Hint[];
}

export function createDefaultSettings(gridId: string): Settings {
  return {
    defaultGridId: gridId,
    activeGridId: gridId,
    parallelTasks: 3,
    appearance: 'system',
    linkFormat: 'plain',
    isShelfFloating: false,
    seenHints: [],
  };
}
