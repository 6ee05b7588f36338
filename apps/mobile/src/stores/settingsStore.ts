import { createStore } from 'zustand/vanilla';

import {
  createDefaultSettings,
  type Hint,
  type Settings,
} from '../models/settings';
import type { Runtime } from '../runtime/createRuntime';
import { logUnexpectedError } from '../services/failures';

export interface SettingsState extends Settings {
  /** Reads the settings and activates the default grid, as on every launch. */
  loadSettings(): Promise<void>;
  updateSettings(
    changes: Partial<Omit<Settings, 'activeGridId'>>
  ): Promise<void>;
  selectGrid(gridId: string): void;
  markHintSeen(hint: Hint): Promise<void>;
}

export function createSettingsStore({ database, queue }: Runtime) {
  const saveChanges = (changes: Partial<Settings>) =>
    database.runTransaction(async ({ settings }) =>
      settings.saveSettings({ ...(await settings.getSettings()), ...changes })
    );

  return createStore<SettingsState>((set, get) => ({
    ...createDefaultSettings(''),

    async loadSettings() {
      set(await database.settings.getSettings());
      get().selectGrid(get().defaultGridId);
    },

    async updateSettings(changes) {
      await saveChanges(changes);
      set(changes);
      if (changes.parallelTasks) queue.setParallelTasks(changes.parallelTasks);
    },

    selectGrid(activeGridId) {
      if (activeGridId === get().activeGridId) return;
      // The store goes first here: a swipe cannot wait for, or fail on, a write.
      set({ activeGridId });
      saveChanges({ activeGridId }).catch(logUnexpectedError);
    },

    markHintSeen: (hint) =>
      get().updateSettings({
        seenHints: [...new Set([...get().seenHints, hint])],
      }),
  }));
}

export type SettingsStore = ReturnType<typeof createSettingsStore>;
