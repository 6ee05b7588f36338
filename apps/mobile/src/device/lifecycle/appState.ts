import { AppState } from 'react-native';

import type { Subscribe } from '../../services/events';

/** Counts iOS's `inactive`, as under a system dialog, as the foreground. */
export function isForeground(): boolean {
  return AppState.currentState !== 'background';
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
