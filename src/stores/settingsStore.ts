import { createStore } from "zustand/vanilla";

import { createDefaultSettings, pickValidSettings, type Settings } from "@/domain/settings";
import type { Services } from "@/services";

import type { ReadonlyStore } from "./store";

const SETTINGS_KEY = "settings";

export interface SettingsStore extends ReadonlyStore<Settings> {
  loadSettings: () => Promise<void>;
  /** Takes effect at once. If the write fails, the change is reverted and the promise rejects. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export function createSettingsStore({ preferences, getDeviceLocales }: Services): SettingsStore {
  const store = createStore(() => createDefaultSettings(getDeviceLocales()[0]?.currencyCode));

  return {
    ...store,
    async loadSettings() {
      const json = await preferences.getItem(SETTINGS_KEY);
      if (json !== null) store.setState(pickValidSettings(JSON.parse(json) as Record<string, unknown>));
    },
    async updateSettings(changes) {
      const previousSettings = store.getState();
      store.setState(changes);
      try {
        await preferences.setItem(SETTINGS_KEY, JSON.stringify(store.getState()));
      } catch (error) {
        store.setState(previousSettings);
        throw error;
      }
    },
  };
}
