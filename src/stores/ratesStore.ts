import type { Services } from "@/services";

import type { CoreStores } from "./coreStores";

export interface RatesStore {}

export function createRatesStore(_services: Services, _stores: CoreStores): RatesStore {
  return {};
}
