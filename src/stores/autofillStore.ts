import type { Services } from "@/services";

import type { CoreStores } from "./coreStores";

export interface AutofillStore {}

export function createAutofillStore(_services: Services, _stores: CoreStores): AutofillStore {
  return {};
}
