import { createStore } from 'zustand/vanilla';

import {
  presetSchema,
  type PresetFormValues,
  type ResizePreset,
} from '../models/preset';
import type { Runtime } from '../runtime/createRuntime';

export interface PresetState {
  presets: ResizePreset[];
  loadPresets(): Promise<void>;
  /** Creates a preset if `id` is null. */
  savePreset(
    id: string | null,
    values: PresetFormValues
  ): Promise<ResizePreset>;
  /** Tiles that use it ask for another size. Tasks keep their own copy. */
  deletePreset(id: string): Promise<void>;
}

export function createPresetStore({ database, services }: Runtime) {
  return createStore<PresetState>((set, get) => ({
    presets: [],

    async loadPresets() {
      set({ presets: await database.presets.listPresets() });
    },

    async savePreset(id, values) {
      const preset = {
        ...presetSchema.parse(values),
        id: id ?? services.generateUuid(),
      };
      await database.presets.savePreset(preset);
      await get().loadPresets();
      return preset;
    },

    async deletePreset(id) {
      await database.presets.deletePreset(id);
      await get().loadPresets();
    },
  }));
}
