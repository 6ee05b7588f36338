import { AppState } from 'react-native';

import type { Subscribe } from '../../services/events';

let isSystemDialogOpen = false;

/**
 * Counts the time under a system dialog as the foreground. iOS reports it as
 * `inactive`, and Android as `background`.
 */
export function isForeground(): boolean {
  return isSystemDialogOpen || AppState.currentState !== 'background';
}

/** Runs `openDialog`, which resolves when the user has answered the dialog. */
export async function showSystemDialog<Answer>(
  openDialog: () => Promise<Answer>
): Promise<Answer> {
  isSystemDialogOpen = true;
  try {
    return await openDialog();
  } finally {
    isSystemDialogOpen = false;
  }
}

export const onForegroundChange: Subscribe<boolean> = (listener) => {
  let wasForeground = isForeground();
  const subscription = AppState.addEventListener('change', () => {
    if (isForeground() !== wasForeground) {
      wasForeground = isForeground();
      listener(wasForeground);
    }
  });
  return () => subscription.remove();
};
