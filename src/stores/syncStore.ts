import { createStore } from "zustand/vanilla";

import type { Services } from "@/services";
import { deleteConflict, listConflictItemIds } from "@/storage/conflicts";

import type { CoreStores } from "./coreStores";
import type { ReadonlyStore } from "./store";

export interface SyncState {
  status: "off" | "idle" | "syncing" | "error";
  /** Sync is set up, but Premium has lapsed. `status` is then "off". */
  isPaused: boolean;
  lastSyncAt: number | null;
  /** False from each unlock until sync is known to be inactive or a pull has completed. */
  canPurgeTrash: boolean;
  /** The items that were changed on two phones. */
  conflictItemIds: string[];
}

export interface SyncStore extends ReadonlyStore<SyncState> {
  /** Call it when the item's history opens. It does nothing for an item without a conflict. */
  dismissConflict: (itemId: string) => Promise<void>;
}

export function createSyncStore(_services: Services, { session }: CoreStores): SyncStore {
  const store = createStore<SyncState>(() => ({
    status: "off",
    isPaused: false,
    lastSyncAt: null,
    canPurgeTrash: true,
    conflictItemIds: [],
  }));

  return {
    ...store,
    async dismissConflict(itemId) {
      if (!store.getState().conflictItemIds.includes(itemId)) return;
      const conflictItemIds = await session.getVault().runTransaction(async (transaction) => {
        await deleteConflict(transaction, itemId);
        return listConflictItemIds(transaction);
      });
      store.setState({ conflictItemIds });
    },
  };
}
