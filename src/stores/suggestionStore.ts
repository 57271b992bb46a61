import type { Services } from "@/services";

import type { CoreStores } from "./coreStores";

export interface SuggestionStore {}

export function createSuggestionStore(_services: Services, _stores: CoreStores): SuggestionStore {
  return {};
}
