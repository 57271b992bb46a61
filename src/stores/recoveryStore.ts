import type { Services } from "@/services";

import type { CoreStores } from "./coreStores";
import type { SyncStore } from "./syncStore";

export interface RecoveryStore {}

export function createRecoveryStore(
  _services: Services,
  _stores: CoreStores,
  _sync: SyncStore,
): RecoveryStore {
  return {};
}
