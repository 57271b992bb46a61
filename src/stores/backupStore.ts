import type { Services } from "@/services";

import type { CoreStores } from "./coreStores";
import type { SyncStore } from "./syncStore";

export interface BackupStore {}

export function createBackupStore(_services: Services, _stores: CoreStores, _sync: SyncStore): BackupStore {
  return {};
}
