import type { Services } from "@/services";

import type { CoreStores } from "./coreStores";

export interface AuditStore {}

export function createAuditStore(_services: Services, _stores: CoreStores): AuditStore {
  return {};
}
