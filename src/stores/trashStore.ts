import type { CoreStores } from "./coreStores";
import type { SyncStore } from "./syncStore";

export interface TrashStore {}

export function createTrashStore(_stores: CoreStores, _sync: SyncStore): TrashStore {
  return {};
}
