import type { Subscribe } from './events';

export interface LifecycleService {
  isForeground(): boolean;
  onForegroundChange: Subscribe<boolean>;
  /**
   * Sets the work that the system runs when it wakes the app. Call it while
   * the entry point loads, because a headless start mounts no UI.
   */
  defineBackgroundWork(work: () => Promise<void>): void;
  setBackgroundWorkScheduled(isScheduled: boolean): Promise<void>;
  hideSplashScreen(): void;
}
