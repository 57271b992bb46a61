import { createStore } from "zustand/vanilla";

import type { Services } from "@/services";

import type { CoreStores } from "./coreStores";
import type { ReadonlyStore } from "./store";

export interface SyncState {
  status: "off" | "idle" | "syncing" | "error";
  lastSyncAt: number | null;
  /** False from each unlock until sync is known to be inactive or a pull has completed. */
  canPurgeTrash: boolean;
}

export type SyncStore = ReadonlyStore<SyncState>;

export function createSyncStore(_services: Services, _stores: CoreStores): SyncStore {
  return createStore<SyncState>(() => ({ status: "off", lastSyncAt: null, canPurgeTrash: true }));
}
