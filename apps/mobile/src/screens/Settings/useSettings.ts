import { useSettingsStore } from '../../hooks/storeHooks';
import { useRunAction } from '../../hooks/useRunAction';
import type { Settings } from '../../models/settings';

/** Returns the settings, and a function that saves changes or shows a toast. */
export function useSettings() {
  const runAction = useRunAction();
  const settings = useSettingsStore((state) => state);
  const saveSettings = (changes: Partial<Settings>) =>
    void runAction(() => settings.updateSettings(changes));
  return [settings, saveSettings] as const;
}
