import type { Services } from "@/services";

import type { CoreStores } from "./coreStores";

export interface SiteIconStore {}

export function createSiteIconStore(_services: Services, _stores: CoreStores): SiteIconStore {
  return {};
}
