import { createStore } from "zustand/vanilla";

import type { Services } from "@/services";

import type { CoreStores } from "./coreStores";
import { ignoreError, type ReadonlyStore } from "./store";

const COLLECTION = "dismissedSuggestions";

interface SuggestionState {
  /** Null while locked and until the names are read. */
  dismissedServiceNames: string[] | null;
}

/** Dismissals reveal which services the user has logins for, so they are encrypted device-local data. */
export interface SuggestionStore extends ReadonlyStore<SuggestionState> {
  dismissSuggestion: (serviceName: string) => Promise<void>;
  restoreSuggestion: (serviceName: string) => Promise<void>;
}

export function createSuggestionStore(_services: Services, { session }: CoreStores): SuggestionStore {
  const store = createStore<SuggestionState>(() => ({ dismissedServiceNames: null }));

  async function loadDismissals(vault = session.getVault()): Promise<void> {
    const names = await vault.runTransaction(({ localData }) => localData.listValues<string>(COLLECTION));
    if (session.getState().status === "unlocked") store.setState({ dismissedServiceNames: names });
  }

  session.addUnlockedEffect((vault) => {
    loadDismissals(vault).catch(ignoreError);
    return () => store.setState({ dismissedServiceNames: null });
  });

  return {
    ...store,
    async dismissSuggestion(serviceName) {
      await session
        .getVault()
        .runTransaction(({ localData }) => localData.setValue(COLLECTION, serviceName, serviceName));
      await loadDismissals();
    },
    async restoreSuggestion(serviceName) {
      await session
        .getVault()
        .runTransaction(({ localData }) => localData.deleteValue(COLLECTION, serviceName));
      await loadDismissals();
    },
  };
}
