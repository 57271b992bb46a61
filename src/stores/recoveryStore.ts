import { createStore } from "zustand/vanilla";

import type { Services } from "@/services";
import { readKeySlot } from "@/storage/keySlots";

import type { CoreStores } from "./coreStores";
import { ignoreError, type ReadonlyStore } from "./store";
import type { SyncStore } from "./syncStore";

interface RecoveryState {
  /** Also known while the vault is locked. */
  hasRecoveryKey: boolean;
}

export type RecoveryStore = ReadonlyStore<RecoveryState>;

export function createRecoveryStore(
  _services: Services,
  { database, session }: CoreStores,
  _sync: SyncStore,
): RecoveryStore {
  const store = createStore<RecoveryState>(() => ({ hasRecoveryKey: false }));

  async function loadState(): Promise<void> {
    const slot = await database.runTransaction((sql) => readKeySlot(sql, "recovery"));
    store.setState({ hasRecoveryKey: slot !== null });
  }

  session.subscribe(({ status }, previous) => {
    if (status !== previous.status) loadState().catch(ignoreError);
  });
  return store;
}
