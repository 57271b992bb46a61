import { createStore } from "zustand/vanilla";

import {
  DEFAULT_GENERATOR_SETTINGS,
  type GeneratorSettings,
  parseGeneratorSettings,
} from "@/domain/generator/generatorSettings";
import type { Services } from "@/services";

import { ignoreError, type ReadonlyStore } from "./store";

const GENERATOR_SETTINGS_KEY = "generatorSettings";

/** The settings that the generator opens with. */
export interface GeneratorStore extends ReadonlyStore<GeneratorSettings> {
  /** If the write fails, `settings` last until the app closes. */
  saveSettings: (settings: GeneratorSettings) => void;
}

export function createGeneratorStore({ preferences }: Services): GeneratorStore {
  const store = createStore(() => DEFAULT_GENERATOR_SETTINGS);

  async function loadSettings(): Promise<void> {
    const json = await preferences.getItem(GENERATOR_SETTINGS_KEY);
    if (json !== null) store.setState(parseGeneratorSettings(json));
  }

  // Unreadable or invalid settings leave the defaults.
  loadSettings().catch(ignoreError);

  return {
    ...store,
    saveSettings(settings) {
      store.setState(settings);
      preferences.setItem(GENERATOR_SETTINGS_KEY, JSON.stringify(settings)).catch(ignoreError);
    },
  };
}
