import { millisecondsInWeek } from "date-fns/constants";
import { createStore } from "zustand/vanilla";

import {
  DEFAULT_GENERATOR_SETTINGS,
  type GeneratorSettings,
  parseGeneratorSettings,
} from "@/domain/generator/generatorSettings";
import type { Services } from "@/services";
import { deleteLocalCollection } from "@/storage/localData";
import type { VaultTransaction } from "@/storage/vaultTransaction";

import type { CoreStores } from "./coreStores";
import { ignoreError, type ReadonlyStore } from "./store";

const GENERATOR_SETTINGS_KEY = "generatorSettings";
const COLLECTION = "generator";
const KEY = "lastCopied";

interface CopiedSecret {
  secret: string;
  copiedAt: number;
}

interface GeneratorState {
  /** The settings that the generator opens with. */
  settings: GeneratorSettings;
  /** Kept encrypted for a week, since the vault can lock between setting it on a site and saving it. */
  lastCopiedSecret: string | null;
}

export interface GeneratorStore extends ReadonlyStore<GeneratorState> {
  /** If the write fails, `settings` last until the app closes. */
  saveSettings: (settings: GeneratorSettings) => void;
  saveCopiedSecret: (secret: string) => void;
}

async function readCopiedSecret({ localData, sql }: VaultTransaction): Promise<string | null> {
  const copied = await localData.getValue<CopiedSecret>(COLLECTION, KEY);
  if (!copied) return null;
  if (Date.now() - copied.copiedAt < millisecondsInWeek) return copied.secret;
  await deleteLocalCollection(sql, COLLECTION);
  return null;
}

export function createGeneratorStore({ preferences }: Services, { session }: CoreStores): GeneratorStore {
  const store = createStore<GeneratorState>(() => ({
    settings: DEFAULT_GENERATOR_SETTINGS,
    lastCopiedSecret: null,
  }));

  async function loadSettings(): Promise<void> {
    const json = await preferences.getItem(GENERATOR_SETTINGS_KEY);
    if (json !== null) store.setState({ settings: parseGeneratorSettings(json) });
  }

  // Unreadable or invalid settings leave the defaults.
  loadSettings().catch(ignoreError);

  session.addUnlockedEffect((vault) => {
    let isLocked = false;
    vault.runTransaction(readCopiedSecret).then((lastCopiedSecret) => {
      if (!isLocked) store.setState({ lastCopiedSecret });
    }, ignoreError);
    return () => {
      isLocked = true;
      store.setState({ lastCopiedSecret: null });
    };
  });

  return {
    ...store,
    saveSettings(settings) {
      store.setState({ settings });
      preferences.setItem(GENERATOR_SETTINGS_KEY, JSON.stringify(settings)).catch(ignoreError);
    },
    saveCopiedSecret(secret) {
      const copied: CopiedSecret = { secret, copiedAt: Date.now() };
      session
        .getVault()
        .runTransaction(({ localData }) => localData.setValue(COLLECTION, KEY, copied))
        .catch(ignoreError);
      store.setState({ lastCopiedSecret: secret });
    },
  };
}
